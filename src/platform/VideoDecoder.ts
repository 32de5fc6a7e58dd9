/** A rectangle in the upright frame, normalised to 0–1 on each axis. */
export type CropRectangle = { x: number; y: number; width: number; height: number };

export type VideoInfo = {
  durationMs: number;
  /** Pixel size after the rotation metadata is applied. */
  width: number;
  height: number;
  /** Presentation time of every frame, ascending, on the timeline that a player seeks on. */
  frameTimestampsMs: number[];
  /** The recording frame rate where metadata states it (Android), otherwise `null`. */
  captureFrameRate: number | null;
  /** True when metadata marks the clip as slow motion without stating a rate (iOS). */
  hasSlowMotionHint: boolean;
};

export type FrameRequest = {
  videoPath: string;
  /** The frame whose timestamp is nearest to `timeMs` is extracted. */
  timeMs: number;
  crop: CropRectangle | null;
  /** The longer side of the image is scaled down to at most this many pixels. */
  maxDimension: number;
  outputPath: string;
};

export type VideoDecoder = {
  /** Rejects when the file holds no decodable video track. */
  probeVideo(videoPath: string): Promise<VideoInfo>;
  /** Writes one upright frame as a JPEG. */
  extractFrame(request: FrameRequest): Promise<void>;
};
