import type { DownloadFailure } from '../../coach/downloadStatus';

/** A failure that is not retried automatically: the download stops until the user retries. */
export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure) {
    super(`Model download failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
