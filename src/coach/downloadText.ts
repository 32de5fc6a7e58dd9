import { formatCount } from '../text/textFormat';
import type { DownloadFailure } from './downloadStatus';

/** The Gemma Terms of Use require this sentence verbatim. */
export const GEMMA_NOTICE =
  'Gemma is provided under and subject to the Gemma Terms of Use found at ai.google.dev/gemma/terms.';

const BYTES_PER_MB = 1024 ** 2;
const BYTES_PER_GB = 1024 ** 3;
const MS_PER_MINUTE = 60_000;
const MAX_MINUTE_COUNT = 90;

/** "320 MB", "1.5 GB" */
export function formatByteSize(byteCount: number): string {
  const megabytes = Math.round(byteCount / BYTES_PER_MB);
  return megabytes < 1000 ? `${megabytes} MB` : `${(byteCount / BYTES_PER_GB).toFixed(1)} GB`;
}

/** Rounds up in decimal gigabytes, the unit of a phone's storage settings, so that the figure suffices. */
function formatRequiredSpace(byteCount: number): string {
  return `${Math.ceil(byteCount / 1e8) / 10}\u00A0GB`;
}

export function formatTimeLeft(remainingMs: number): string {
  if (remainingMs < MS_PER_MINUTE) return 'Under a minute left';
  const minuteCount = Math.round(remainingMs / MS_PER_MINUTE);
  return minuteCount <= MAX_MINUTE_COUNT
    ? `About ${formatCount(minuteCount, 'minute')} left`
    : `About ${formatCount(Math.round(minuteCount / 60), 'hour')} left`;
}

/** `failure` is `null` after a restart, since only the error state is stored. */
export function describeDownloadFailure(failure: DownloadFailure | null): string {
  switch (failure?.reason) {
    case 'storageFull':
      return `Not enough storage. The coach needs ${formatRequiredSpace(failure.requiredBytes)} free to finish. Free some space, then try again.`;
    case 'httpError':
      return `The server refused the download (error ${failure.statusCode}). Your progress is kept, so try again later.`;
    case 'rangeMismatch':
      return 'The server didn’t send the right part of the file. Try again later, or on another network.';
    case 'digestMismatch':
      return 'The file arrived damaged, so it was removed. Try again to download a fresh copy.';
    case 'fileError':
      return 'Your phone couldn’t save the download. Try again.';
    case undefined:
      return 'The download stopped before it finished. Try again to carry on.';
  }
}
