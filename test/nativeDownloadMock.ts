import fs from 'node:fs';
import http from 'node:http';

const isSuccess = (statusCode: number) => statusCode >= 200 && statusCode < 300;

/**
 * `downloadFile` and `stopDownload` of react-native-fs 2.20 over Node's HTTP client, with the
 * behaviour of the library's native code on `platform`.
 */
export function createNativeDownloadMock(platform: 'android' | 'ios') {
  const stopCallbacks: (() => void)[] = [];

  function downloadFile({ fromUrl, toFile, headers, begin, resumable }) {
    const jobId = stopCallbacks.length;
    const promise = new Promise((resolve, reject) => {
      const parts: Buffer[] = [];
      let request: http.ClientRequest;
      let isStopped = false;
      // With resume data, which exists once bytes have arrived, iOS never settles the promise.
      const failJob = error =>
        platform === 'ios' && parts.length > 0 ? resumable() : reject(error);

      function readResponse(response: http.IncomingMessage) {
        const { statusCode } = response;
        const isStreamedToFile = platform === 'android' && isSuccess(statusCode);
        const responseHeaders = { 'Content-Range': response.headers['content-range'] };
        const reportBegin = () => begin({ jobId, statusCode, headers: responseHeaders });
        if (isStreamedToFile) {
          reportBegin();
          fs.writeFileSync(toFile, '');
        }
        response.on('error', failJob);
        response.on('data', part => {
          // Android notices a stop only after a read.
          if (isStopped) return request.destroy(new Error('Download has been aborted'));
          parts.push(part);
          if (isStreamedToFile) fs.appendFileSync(toFile, part);
          if (platform === 'ios' && parts.length === 1) reportBegin();
        });
        response.on('end', () => {
          if (isStopped) return;
          if (isSuccess(statusCode)) fs.writeFileSync(toFile, Buffer.concat(parts));
          resolve({ jobId, statusCode });
        });
      }

      function sendRequest(url: URL) {
        request = http.get(url, { headers, agent: false }, response => {
          if (!response.headers.location) return readResponse(response);
          response.resume();
          sendRequest(new URL(response.headers.location, url));
        });
        request.on('error', failJob);
      }

      stopCallbacks.push(() => {
        isStopped = true;
        if (platform === 'ios') request.destroy(new Error('Download has been aborted'));
      });
      sendRequest(new URL(fromUrl));
    });
    return { jobId, promise };
  }

  return { downloadFile, stopDownload: (jobId: number) => stopCallbacks[jobId]() };
}
