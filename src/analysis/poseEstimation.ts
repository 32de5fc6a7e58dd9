import type { PoseEstimator, PoseFrame } from '../platform/PoseEstimator';
import type { VideoInfo } from '../platform/VideoDecoder';
import { getMidHip, getTorsoLength, toBodyFrames, type PoseClip } from './bodyFrames';
import { computeFormMetrics } from './formMetrics';
import { selectFrameTimestamps } from './frameSelection';
import { getDistance } from './geometry';
import { findNeighbors, sliceByTime } from './timeSeries';
import type { AnalysisOptions, TimeRange } from './types';

export type PoseEstimationRequest = {
  path: string;
  videoInfo: VideoInfo;
  options: AnalysisOptions;
  /** Receives non-decreasing fractions from 0 to 1 across both passes. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
};

// All rates and durations are real time.
const COARSE_FRAME_RATE = 30;
const DENSE_BEFORE_PEAK_MS = 600;
const DENSE_AFTER_PEAK_MS = 400;
/** A new landmarker needs several frames to settle, so the dense pass discards this lead-in. */
const WARM_UP_MS = 100;

const MIN_MATCHING_FRAME_FRACTION = 0.6;

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Four decimals resolve less than a pixel of a 4K frame, and keep stored poses small. */
function roundPose({ t, landmarks }: PoseFrame): PoseFrame {
  return {
    t,
    landmarks: landmarks.map(({ x, y, score }) => ({
      x: roundToDecimals(x, 4),
      y: roundToDecimals(y, 4),
      score: roundToDecimals(score, 2),
    })),
  };
}

/** Returns the expected number of frames of each pass, and of a single pass over every frame. */
function estimateFrameCounts(
  videoInfo: VideoInfo,
  range: TimeRange,
  slowMotionFactor: number,
): { total: number; coarse: number; dense: number } {
  const total = selectFrameTimestamps(videoInfo.frameTimestampsMs, {
    ...range,
    maxFrameRate: null,
  }).length;
  const durationMs = Math.max(1, range.endMs - range.startMs) / slowMotionFactor;
  return {
    total,
    coarse: (durationMs / 1000) * COARSE_FRAME_RATE,
    dense: (total * (WARM_UP_MS + DENSE_BEFORE_PEAK_MS + DENSE_AFTER_PEAK_MS)) / durationMs,
  };
}

/** Each pass detects a person anew, so the dense pass can follow someone else, or no one. */
function isSamePerson(coarseClip: PoseClip, denseClip: PoseClip): boolean {
  const denseFrames = toBodyFrames(denseClip, 1);
  const coarseFrames = toBodyFrames(coarseClip, 1);
  const matchingFrames = coarseFrames.filter(frame => {
    const denseFrame = findNeighbors(denseFrames, frame.t)?.previous;
    return (
      denseFrame && getDistance(getMidHip(frame), getMidHip(denseFrame)) < getTorsoLength(frame) / 2
    );
  });
  return matchingFrames.length >= coarseFrames.length * MIN_MATCHING_FRAME_FRACTION;
}

/**
 * Estimates the poses of a clip, ascending by time. Where that saves work, a coarse pass locates
 * the motion and a dense pass then estimates every frame around it. Rejects once `signal` aborts.
 */
export async function estimatePoses(
  poseEstimator: PoseEstimator,
  { path, videoInfo, options, onProgress, signal }: PoseEstimationRequest,
): Promise<PoseFrame[]> {
  const { crop, slowMotionFactor } = options;
  const range = options.range ?? { startMs: 0, endMs: videoInfo.durationMs };
  const toClip = (frames: PoseFrame[]): PoseClip => ({ ...videoInfo, frames });

  let progress = 0;
  const reportProgress = (fraction: number): void => {
    progress = Math.max(progress, Math.min(fraction, 1));
    onProgress(progress);
  };
  const runPass = async (
    bounds: TimeRange,
    maxFrameRate: number | null,
    endProgress: number,
  ): Promise<PoseFrame[]> => {
    const startProgress = progress;
    const poses = await poseEstimator.run(
      { path, ...bounds, maxFrameRate, crop },
      fraction => reportProgress(startProgress + fraction * (endProgress - startProgress)),
      signal,
    );
    reportProgress(endProgress);
    return poses.map(roundPose);
  };

  const frameCounts = estimateFrameCounts(videoInfo, range, slowMotionFactor);
  const twoPassFrameCount = frameCounts.coarse + frameCounts.dense;
  if (frameCounts.total <= twoPassFrameCount) return runPass(range, null, 1);

  const coarsePoses = await runPass(
    range,
    COARSE_FRAME_RATE / slowMotionFactor,
    frameCounts.coarse / twoPassFrameCount,
  );
  const metrics = computeFormMetrics(toClip(coarsePoses), options);
  const peakPose = metrics && coarsePoses[metrics.peakFrame];
  if (!peakPose) {
    reportProgress(1);
    return coarsePoses;
  }

  const startMs = Math.max(range.startMs, peakPose.t - DENSE_BEFORE_PEAK_MS * slowMotionFactor);
  const endMs = Math.min(range.endMs, peakPose.t + DENSE_AFTER_PEAK_MS * slowMotionFactor);
  const warmUpStartMs = Math.max(range.startMs, startMs - WARM_UP_MS * slowMotionFactor);
  const densePassPoses = await runPass({ startMs: warmUpStartMs, endMs }, null, 1);
  const densePoses = sliceByTime(densePassPoses, startMs, endMs);
  const replacedPoses = sliceByTime(coarsePoses, startMs, endMs);
  if (!isSamePerson(toClip(replacedPoses), toClip(densePoses))) return coarsePoses;
  return [
    ...coarsePoses.filter(pose => pose.t < startMs),
    ...densePoses,
    ...coarsePoses.filter(pose => pose.t > endMs),
  ];
}
