import type { CropRectangle } from './VideoDecoder';

/** `x` and `y` are normalised to the whole upright frame, and can lie outside 0–1. */
export type Landmark = { x: number; y: number; score: number };

/** `t` is the frame's timestamp in the file, in ms. `landmarks` has 33 entries, or none without a pose. */
export type PoseFrame = { t: number; landmarks: Landmark[] };

export type VideoSegment = {
  path: string;
  /** Inclusive bounds in file time. */
  startMs: number;
  endMs: number;
  /** Frames per second of file time to estimate at most. `null` estimates every frame. */
  maxFrameRate: number | null;
  /** Only this part of each frame is shown to the model. */
  crop: CropRectangle | null;
};

export type PoseEstimator = {
  /** Reports progress from 0 to 1. Rejects promptly once `signal` is aborted. */
  run(
    video: VideoSegment,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<PoseFrame[]>;
};
