import type { PoseFrame } from '../platform/PoseEstimator';
import type { CropRectangle } from '../platform/VideoDecoder';
import type { ProfileRecord } from '../profiles/types';

export const ANALYSIS_KINDS = ['swing', 'pitch'] as const;
export const ANALYSIS_STATUSES = ['queued', 'running', 'done', 'failed', 'cancelled'] as const;
export const FAILURE_REASONS = ['bodyNotVisible', 'interrupted', 'estimationFailed'] as const;
export const WRIST_SIDES = ['left', 'right'] as const;
export const SLOW_MOTION_FACTORS = [1, 4, 8] as const;

export type AnalysisKind = (typeof ANALYSIS_KINDS)[number];
export type AnalysisStatus = (typeof ANALYSIS_STATUSES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type WristSide = (typeof WRIST_SIDES)[number];
export type SlowMotionFactor = (typeof SLOW_MOTION_FACTORS)[number];

/** Inclusive bounds in file time. */
export type TimeRange = { startMs: number; endMs: number };

export type FormMetrics = {
  maxTrunkTiltDeg: number;
  /** `null` when the shoulder or hip line is too foreshortened in every frame. */
  maxHipShoulderSepDeg: number | null;
  /** `null` for a pitch. */
  swingSpeedKmh: number | null;
  /** Index into the analysis's `poses`. */
  peakFrame: number;
};

export type AnalysisOptions = {
  kind: AnalysisKind;
  /** The player's height when the clip was added. */
  heightCm: number;
  /** The lead wrist of a swing, or the throwing wrist of a pitch. */
  wristSide: WristSide;
  /** Real time is file time divided by this factor. */
  slowMotionFactor: SlowMotionFactor;
  /** The part of the clip to analyse. `null` is the whole clip. */
  range: TimeRange | null;
  crop: CropRectangle | null;
};

/** A row of the Form tab. The per-frame data is in its `PoseTrack`. */
export type FormAnalysis = ProfileRecord &
  AnalysisOptions & {
    /** The three `*Uri` fields are file names inside the media directory. */
    videoUri: string | null;
    thumbnailUri: string | null;
    sequenceUri: string | null;
    /** Upright pixel size of the video. */
    width: number;
    height: number;
    fps: number;
    frameCount: number;
    status: AnalysisStatus;
    failureReason: FailureReason | null;
    metrics: FormMetrics | null;
  };

export type PoseTrack = {
  /** Ascending by `t`, and unevenly spaced: a subset of the video's frames. */
  poses: PoseFrame[];
  /** Timestamp of every frame of the video. */
  frameTimestampsMs: number[];
};
