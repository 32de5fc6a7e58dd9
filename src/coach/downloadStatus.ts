export type DownloadFailure =
  /** `requiredBytes` is the free space that the rest of the download needs. */
  | { reason: 'storageFull'; requiredBytes: number }
  | { reason: 'httpError'; statusCode: number }
  /** The response was not the requested range of the expected file. */
  | { reason: 'rangeMismatch' }
  | { reason: 'digestMismatch' }
  | { reason: 'fileError' };

export type DownloadStatus =
  | { phase: 'idle' }
  /** `remainingMs` is `null` until the transfer rate is known. */
  | { phase: 'transferring'; remainingMs: number | null }
  | { phase: 'offline' }
  | { phase: 'verifying' }
  | { phase: 'failed'; failure: DownloadFailure };

export type ProgressSample = { timeMs: number; downloadedBytes: number };

const RATE_SAMPLE_COUNT = 10;

/** Extrapolates the rate over the latest `samples`, which are ordered oldest first. */
export function estimateRemainingMs(samples: ProgressSample[], totalBytes: number): number | null {
  const first = samples.slice(-RATE_SAMPLE_COUNT)[0];
  const last = samples.at(-1);
  if (!first || !last || last.timeMs <= first.timeMs) return null;
  const bytesPerMs = (last.downloadedBytes - first.downloadedBytes) / (last.timeMs - first.timeMs);
  return (totalBytes - last.downloadedBytes) / bytesPerMs;
}
