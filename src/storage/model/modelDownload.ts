import {
  estimateRemainingMs,
  type DownloadFailure,
  type DownloadStatus,
  type ProgressSample,
} from '../../coach/downloadStatus';
import type { AppDependencies } from '../../dependencies';
import { isStorageFullError } from '../storageErrors';
import { downloadChunk } from './chunkDownload';
import { DownloadError } from './downloadError';
import { getModelPaths, getSizeOrZero, prepareModelDirectory } from './modelFiles';

type DownloadOptions = {
  onStatus(status: DownloadStatus): void;
  onProgress(downloadedBytes: number): Promise<void>;
  signal: AbortSignal;
};

/** Left free for the range in transit and for the user's records. */
const STORAGE_MARGIN_BYTES = 200_000_000;

/** Makes each chunk's name unique, since an aborted native request can still write to its file. */
let chunkCount = 0;

/** Resolves after the backoff delay, on a return to the foreground, or on abort. */
function waitBeforeRetry(
  { appLifecycle, downloadPolicy }: AppDependencies,
  retryIndex: number,
  signal: AbortSignal,
): Promise<void> {
  const { firstRetryDelayMs, maxRetryDelayMs } = downloadPolicy;
  const delayMs = Math.min(firstRetryDelayMs * 2 ** retryIndex, maxRetryDelayMs);
  return new Promise(resolve => {
    const timer = setTimeout(endWait, delayMs);
    const unsubscribe = appLifecycle.subscribe(isForeground => {
      if (isForeground) endWait();
    });
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}

/** The partial file's size is the offset: an append that was cut short still left a valid prefix. */
function getDownloadedBytes({ fileSystem, modelSource }: AppDependencies): Promise<number> {
  return getSizeOrZero(fileSystem, getModelPaths(fileSystem, modelSource).partialPath);
}

async function getRequiredBytes(dependencies: AppDependencies): Promise<number> {
  const remainingBytes =
    dependencies.modelSource.sizeBytes - (await getDownloadedBytes(dependencies));
  return remainingBytes + STORAGE_MARGIN_BYTES;
}

async function checkRemainderFits(dependencies: AppDependencies): Promise<void> {
  const requiredBytes = await getRequiredBytes(dependencies);
  if ((await dependencies.fileSystem.getFreeBytes()) < requiredBytes) {
    throw new DownloadError({ reason: 'storageFull', requiredBytes });
  }
}

async function transferRanges(
  dependencies: AppDependencies,
  { onStatus, onProgress, signal }: DownloadOptions,
): Promise<void> {
  const { fileSystem, modelSource, clock } = dependencies;
  const { partialPath, chunkDirectory } = getModelPaths(fileSystem, modelSource);
  let downloadedBytes = await getDownloadedBytes(dependencies);
  let retryIndex = 0;
  const takeSample = (): ProgressSample => ({ timeMs: clock.now().getTime(), downloadedBytes });
  let samples = [takeSample()];
  const reportTransfer = (): void =>
    onStatus({
      phase: 'transferring',
      remainingMs: estimateRemainingMs(samples, modelSource.sizeBytes),
    });

  while (downloadedBytes < modelSource.sizeBytes && !signal.aborted) {
    await checkRemainderFits(dependencies);
    const chunkPath = `${chunkDirectory}/${chunkCount++}`;
    const request = { firstByte: downloadedBytes, chunkPath, onStart: reportTransfer, signal };
    const isComplete = await downloadChunk(dependencies, request);
    if (isComplete) await fileSystem.appendFile(chunkPath, partialPath);
    await fileSystem.remove(chunkPath);

    if (isComplete) {
      downloadedBytes = await getDownloadedBytes(dependencies);
      retryIndex = 0;
      samples.push(takeSample());
      await onProgress(downloadedBytes);
      reportTransfer();
    } else if (!signal.aborted) {
      onStatus({ phase: 'offline' });
      await waitBeforeRetry(dependencies, retryIndex++, signal);
      samples = [takeSample()];
    }
  }
}

async function installModel(
  dependencies: AppDependencies,
  options: DownloadOptions,
): Promise<void> {
  const { fileSystem, fileHasher, modelSource } = dependencies;
  const paths = getModelPaths(fileSystem, modelSource);
  await prepareModelDirectory(fileSystem, modelSource);
  await options.onProgress(await getDownloadedBytes(dependencies));
  await transferRanges(dependencies, options);
  if (options.signal.aborted) return;

  options.onStatus({ phase: 'verifying' });
  const isIntact =
    (await getDownloadedBytes(dependencies)) === modelSource.sizeBytes &&
    (await fileHasher.computeSha256(paths.partialPath)) === modelSource.sha256;
  if (!isIntact) {
    await fileSystem.remove(paths.partialPath);
    await options.onProgress(0);
    throw new DownloadError({ reason: 'digestMismatch' });
  }
  await fileSystem.remove(paths.modelPath);
  await fileSystem.move(paths.partialPath, paths.modelPath);
}

/**
 * Downloads the rest of the model and verifies it, retrying network failures without limit.
 * Resolves with the failure that stopped it, or with `null` when it has finished or was aborted.
 */
export async function downloadModel(
  dependencies: AppDependencies,
  options: DownloadOptions,
): Promise<DownloadFailure | null> {
  try {
    await installModel(dependencies, options);
    return null;
  } catch (error) {
    if (error instanceof DownloadError) return error.failure;
    const requiredBytes = await getRequiredBytes(dependencies);
    // An append that fails on iOS does not name its cause, so the free space is checked as well.
    const isStorageFull =
      isStorageFullError(error) || (await dependencies.fileSystem.getFreeBytes()) < requiredBytes;
    return isStorageFull ? { reason: 'storageFull', requiredBytes } : { reason: 'fileError' };
  }
}
