import type { VideoSegment } from '../../src/platform/PoseEstimator';

/** Absorbs the rounding of timestamps to a container's time base. */
const TIMESTAMP_TOLERANCE_MS = 1;

export function buildFrameTimestamps(durationMs: number, frameRate: number): number[] {
  const frameCount = Math.round((durationMs * frameRate) / 1000);
  return Array.from({ length: frameCount }, (_, index) => (index * 1000) / frameRate);
}

/** Returns the ascending `timestampsMs` that lie in the segment's range, thinned to its frame rate. */
export function selectFrameTimestamps(
  timestampsMs: readonly number[],
  { startMs, endMs, maxFrameRate }: VideoSegment,
): number[] {
  const inRange = timestampsMs.filter(timeMs => timeMs >= startMs && timeMs <= endMs);
  if (maxFrameRate === null) return inRange;
  const intervalIndexes = inRange.map(timeMs =>
    Math.floor(((timeMs - (inRange[0] ?? 0) + TIMESTAMP_TOLERANCE_MS) * maxFrameRate) / 1000),
  );
  return inRange.filter((_, index) => intervalIndexes[index] !== intervalIndexes[index - 1]);
}
