import type { VideoSegment } from '../platform/PoseEstimator';
import { TIMESTAMP_TOLERANCE_MS } from './timeSeries';

/** Returns the ascending `timestampsMs` that lie in the segment's range, thinned to its frame rate. */
export function selectFrameTimestamps(
  timestampsMs: readonly number[],
  { startMs, endMs, maxFrameRate }: Pick<VideoSegment, 'startMs' | 'endMs' | 'maxFrameRate'>,
): number[] {
  const inRange = timestampsMs.filter(timeMs => timeMs >= startMs && timeMs <= endMs);
  if (maxFrameRate === null) return inRange;
  const intervalIndexes = inRange.map(timeMs =>
    Math.floor(((timeMs - (inRange[0] ?? 0) + TIMESTAMP_TOLERANCE_MS) * maxFrameRate) / 1000),
  );
  return inRange.filter((_, index) => intervalIndexes[index] !== intervalIndexes[index - 1]);
}
