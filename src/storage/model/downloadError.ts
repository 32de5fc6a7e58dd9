import type { DownloadFailure } from '../../coach/downloadStatus';

/** A failure that waiting does not fix, so the download stops until the user retries. */
export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure) {
    super(`Model download failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
