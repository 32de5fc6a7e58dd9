import type { AppDependencies } from '../../dependencies';
import type { RangeHeaders } from '../../platform/RangeDownloader';
import { isStorageFullError } from '../storageErrors';
import { DownloadError } from './downloadError';
import { getSizeOrZero } from './modelFiles';

type ChunkRequest = {
  firstByte: number;
  chunkPath: string;
  /** Called when the server starts to send the requested range. */
  onStart(): void;
  signal: AbortSignal;
};

const HTTP_PARTIAL_CONTENT = 206;
const FIRST_HTTP_ERROR_STATUS = 400;

function createResponseError(statusCode: number): DownloadError {
  return new DownloadError(
    statusCode >= FIRST_HTTP_ERROR_STATUS
      ? { reason: 'httpError', statusCode }
      : { reason: 'rangeMismatch' },
  );
}

/**
 * Downloads one range of the model into `chunkPath`. Resolves with false after a network failure, a
 * timeout or an abort. Rejects if the server sends anything but that range, or the disk is full.
 */
export async function downloadChunk(
  { rangeDownloader, fileSystem, modelSource, downloadPolicy }: AppDependencies,
  { firstByte, chunkPath, onStart, signal }: ChunkRequest,
): Promise<boolean> {
  if (signal.aborted) return false;
  const byteCount = Math.min(downloadPolicy.rangeBytes, modelSource.sizeBytes - firstByte);
  const lastByte = firstByte + byteCount - 1;
  const expectedContentRange = `bytes ${firstByte}-${lastByte}/${modelSource.sizeBytes}`;
  const requestController = new AbortController();
  const abortRequest = (): void => requestController.abort();
  let responseError: DownloadError | undefined;

  function checkHeaders({ statusCode, contentRange }: RangeHeaders): void {
    if (requestController.signal.aborted) return;
    if (statusCode === HTTP_PARTIAL_CONTENT && contentRange === expectedContentRange) {
      return onStart();
    }
    // A server that ignores `Range` would otherwise send the whole model.
    responseError = createResponseError(statusCode);
    abortRequest();
  }

  const timeoutTimer = setTimeout(abortRequest, downloadPolicy.rangeTimeoutMs);
  signal.addEventListener('abort', abortRequest);
  let statusCode: number;
  try {
    statusCode = await rangeDownloader.downloadRange({
      url: modelSource.url,
      firstByte,
      lastByte,
      destinationPath: chunkPath,
      onHeaders: checkHeaders,
      signal: requestController.signal,
    });
  } catch (error) {
    if (responseError) throw responseError;
    if (isStorageFullError(error)) throw error;
    return false;
  } finally {
    clearTimeout(timeoutTimer);
    signal.removeEventListener('abort', abortRequest);
  }
  if (statusCode !== HTTP_PARTIAL_CONTENT) throw createResponseError(statusCode);
  // iOS also resolves when it fails to move the body to `chunkPath`.
  return (await getSizeOrZero(fileSystem, chunkPath)) === byteCount;
}
