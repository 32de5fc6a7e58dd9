import RNFS from 'react-native-fs';

import type { RangeDownloader } from '../platform/RangeDownloader';

const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;

/** Header names keep the server's case, and iOS can report `null` for the whole set. */
function findContentRange(headers: Record<string, string> | null): string | null {
  const entries = Object.entries(headers ?? {});
  return entries.find(([name]) => name.toLowerCase() === 'content-range')?.[1] ?? null;
}

export const rangeDownloader: RangeDownloader = {
  downloadRange: ({ url, firstByte, lastByte, destinationPath, onHeaders, signal }) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new Error('signal was aborted before the request.'));
      const { jobId, promise } = RNFS.downloadFile({
        fromUrl: url,
        toFile: destinationPath,
        // Byte offsets must refer to the file itself, not to a compressed form of it.
        headers: { Range: `bytes=${firstByte}-${lastByte}`, 'Accept-Encoding': 'identity' },
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        readTimeout: READ_TIMEOUT_MS,
        begin: ({ statusCode, headers }) =>
          onHeaders({ statusCode, contentRange: findContentRange(headers) }),
        // When iOS has resume data for a failed request, it calls this and never settles `promise`.
        resumable: () => reject(new Error(`Download job ${jobId} was interrupted.`)),
      });
      signal.addEventListener('abort', () => {
        RNFS.stopDownload(jobId);
        // After a stop, Android settles `promise` only at its next read, and iOS may never do so.
        reject(new Error(`Download job ${jobId} was aborted.`));
      });
      promise.then(({ statusCode }) => resolve(statusCode), reject);
    }),
};
