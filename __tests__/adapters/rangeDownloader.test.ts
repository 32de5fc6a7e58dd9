import RNFS from 'react-native-fs';

import { rangeDownloader } from '../../src/adapters/rangeDownloader';

jest.mock('react-native-fs', () => ({
  downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => {}) })),
  stopDownload: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function startRequest(controller = new AbortController()) {
  const onHeaders = jest.fn();
  const result = rangeDownloader.downloadRange({
    url: 'https://model.invalid/gemma.gguf',
    firstByte: 0,
    lastByte: 9,
    destinationPath: '/documents/chunk',
    onHeaders,
    signal: controller.signal,
  });
  return { result, onHeaders, controller, options: RNFS.downloadFile.mock.lastCall?.[0] };
}

it.each([
  [{ 'content-range': 'bytes 0-9/20' }, 'bytes 0-9/20'],
  [{ 'Content-Range': 'bytes 0-9/20' }, 'bytes 0-9/20'],
  [null, null],
])('reads the content range from the headers %j', (headers, contentRange) => {
  const { options, onHeaders } = startRequest();
  options.begin({ statusCode: 206, headers });
  expect(onHeaders).toHaveBeenCalledWith({ statusCode: 206, contentRange });
});

it('rejects when iOS reports a resumable job instead of settling', async () => {
  const { options, result } = startRequest();
  options.resumable();
  await expect(result).rejects.toThrow('interrupted');
});

it('stops the job and rejects on abort, although the job never settles', async () => {
  const { controller, result } = startRequest();
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});

it('sends no request with an aborted signal', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(startRequest(controller).result).rejects.toThrow('aborted');
  expect(RNFS.downloadFile).not.toHaveBeenCalled();
});
