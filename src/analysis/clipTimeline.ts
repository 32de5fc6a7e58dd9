import type { PoseFrame } from '../platform/PoseEstimator';
import type { FinishedAnalysis } from './analysisStatus';
import { measureForm, type WristSample } from './formMetrics';
import type { MetricKey } from './metricDisplay';
import type { Size } from './playerLayout';
import { findMaximum, sliceByTime, TIMESTAMP_TOLERANCE_MS } from './timeSeries';
import type { PoseTrack, TimeRange } from './types';

/** What a player shows of an analysis. Every time is in ms of file time. */
export type ClipTimeline = {
  videoSize: Size;
  slowMotionFactor: number;
  /** The playable frames, at least one. A frame index refers to this array, not to `poses`. */
  timestampsMs: number[];
  poses: PoseFrame[];
  wristSamples: WristSample[];
  peakMs: number;
  /** When each metric has its maximum, or `null` where that is unknown. */
  metricTimesMs: Record<MetricKey, number | null>;
};

const SEQUENCE_FRAME_COUNT = 6;

/** In ms of real time. */
type PeakWindow = { beforeMs: number; afterMs: number };

export const SEQUENCE_WINDOW: PeakWindow = { beforeMs: 500, afterMs: 300 };

function filterTimestamps(timestampsMs: number[], { startMs, endMs }: TimeRange): number[] {
  return timestampsMs.filter(
    timeMs =>
      timeMs >= startMs - TIMESTAMP_TOLERANCE_MS && timeMs <= endMs + TIMESTAMP_TOLERANCE_MS,
  );
}

/** Returns `null` if `track` has no pose at the peak, as in an import without poses. */
export function createClipTimeline(
  analysis: FinishedAnalysis,
  track: PoseTrack | null,
): ClipTimeline | null {
  const peakPose = track?.poses[analysis.metrics.peakFrame];
  if (!track || !peakPose) return null;
  const { poses } = track;
  const videoSize = { width: analysis.width, height: analysis.height };
  const measurement = measureForm({ ...videoSize, frames: poses }, analysis);
  const getPoseTime = (index?: number | null): number | null => poses[index ?? -1]?.t ?? null;
  const range = analysis.range ?? { startMs: 0, endMs: Infinity };
  const frameTimestampsMs = filterTimestamps(track.frameTimestampsMs, range);
  return {
    videoSize,
    slowMotionFactor: analysis.slowMotionFactor,
    timestampsMs: frameTimestampsMs.length > 0 ? frameTimestampsMs : poses.map(pose => pose.t),
    poses,
    wristSamples: measurement?.wristSamples ?? [],
    peakMs: peakPose.t,
    metricTimesMs: {
      maxTrunkTiltDeg: getPoseTime(measurement?.maxTiltPoseIndex),
      maxHipShoulderSepDeg: getPoseTime(measurement?.maxSeparationPoseIndex),
      swingSpeedKmh: peakPose.t,
    },
  };
}

export function findNearestFrameIndex(timestampsMs: readonly number[], timeMs: number): number {
  const nearestMs = findMaximum(timestampsMs, timestampMs => -Math.abs(timestampMs - timeMs));
  return timestampsMs.indexOf(nearestMs ?? NaN);
}

/** Returns the index of the frame that a player shows at `timeMs`. */
export function findDisplayedFrameIndex(timestampsMs: readonly number[], timeMs: number): number {
  const nextIndex = timestampsMs.findIndex(t => t > timeMs + TIMESTAMP_TOLERANCE_MS);
  return Math.max(0, (nextIndex === -1 ? timestampsMs.length : nextIndex) - 1);
}

export function getFrameTime({ timestampsMs }: ClipTimeline, frameIndex: number): number {
  return timestampsMs[frameIndex] ?? 0;
}

export function getPeakFrameIndex({ timestampsMs, peakMs }: ClipTimeline): number {
  return findNearestFrameIndex(timestampsMs, peakMs);
}

/** Returns the ms of real time from the peak to the frame: negative before the peak. */
export function getPeakOffset(timeline: ClipTimeline, frameIndex: number): number {
  return (getFrameTime(timeline, frameIndex) - timeline.peakMs) / timeline.slowMotionFactor;
}

export function toFileTime(
  { peakMs, slowMotionFactor }: ClipTimeline,
  peakOffsetMs: number,
): number {
  return peakMs + peakOffsetMs * slowMotionFactor;
}

export function findFrameAtPeakOffset(timeline: ClipTimeline, peakOffsetMs: number): number {
  return findNearestFrameIndex(timeline.timestampsMs, toFileTime(timeline, peakOffsetMs));
}

export function getPosesAroundPeak(
  timeline: ClipTimeline,
  { beforeMs, afterMs }: PeakWindow,
): PoseFrame[] {
  return sliceByTime(
    timeline.poses,
    toFileTime(timeline, -beforeMs),
    toFileTime(timeline, afterMs),
  );
}

/** Returns evenly spaced frame indexes over the motion. Near an end of the clip the window shrinks. */
export function selectSequenceFrames(timeline: ClipTimeline): number[] {
  const lastIndex = timeline.timestampsMs.length - 1;
  const startMs = Math.max(-SEQUENCE_WINDOW.beforeMs, getPeakOffset(timeline, 0));
  const endMs = Math.min(SEQUENCE_WINDOW.afterMs, getPeakOffset(timeline, lastIndex));
  const intervalMs = (endMs - startMs) / (SEQUENCE_FRAME_COUNT - 1);
  return Array.from({ length: SEQUENCE_FRAME_COUNT }, (_, index) =>
    findFrameAtPeakOffset(timeline, startMs + index * intervalMs),
  );
}

/** Trims `timeline` to the real time around its peak that `other` also covers. */
export function trimToOverlap(timeline: ClipTimeline, other: ClipTimeline): ClipTimeline {
  const timestampsMs = filterTimestamps(timeline.timestampsMs, {
    startMs: toFileTime(timeline, getPeakOffset(other, 0)),
    endMs: toFileTime(timeline, getPeakOffset(other, other.timestampsMs.length - 1)),
  });
  return { ...timeline, timestampsMs: timestampsMs.length > 0 ? timestampsMs : [timeline.peakMs] };
}
