import { buildFrameTimestamps } from '../dev/pose/frameTimestamps';
import type { FileSystem } from '../src/platform/FileSystem';
import type { FrameRequest, VideoDecoder, VideoInfo } from '../src/platform/VideoDecoder';
import { PORTRAIT_SIZE } from './skeletonBuilders';

export type FakeVideoDecoder = VideoDecoder & {
  /** Every `extractFrame` request so far. */
  frameRequests: FrameRequest[];
  setVideoInfo(videoInfo: VideoInfo): void;
  /** The method rejects with `error` until it is set to `null`. */
  setProbeError(error: Error | null): void;
  setExtractionError(error: Error | null): void;
};

/** Describes a clip with evenly spaced frames: by default 5 s at 30 fps, in portrait. */
export function buildVideoInfo({
  durationMs = 5000,
  frameRate = 30,
  ...overrides
}: Partial<VideoInfo> & { frameRate?: number } = {}): VideoInfo {
  return {
    ...PORTRAIT_SIZE,
    durationMs,
    frameTimestampsMs: buildFrameTimestamps(durationMs, frameRate),
    captureFrameRate: null,
    hasSlowMotionHint: false,
    ...overrides,
  };
}

/** Reports the same `VideoInfo` for any path. An extracted frame holds the text "frame <index>". */
export function createFakeVideoDecoder(fileSystem: FileSystem): FakeVideoDecoder {
  const frameRequests: FrameRequest[] = [];
  let videoInfo = buildVideoInfo();
  let probeError: Error | null = null;
  let extractionError: Error | null = null;

  return {
    frameRequests,
    async probeVideo() {
      if (probeError) throw probeError;
      return videoInfo;
    },
    async extractFrame(request) {
      frameRequests.push(request);
      if (extractionError) throw extractionError;
      const offsetsMs = videoInfo.frameTimestampsMs.map(t => Math.abs(t - request.timeMs));
      const frameIndex = offsetsMs.indexOf(Math.min(...offsetsMs));
      await fileSystem.writeBase64(request.outputPath, btoa(`frame ${frameIndex}`));
    },
    setVideoInfo(nextVideoInfo) {
      videoInfo = nextVideoInfo;
    },
    setProbeError(error) {
      probeError = error;
    },
    setExtractionError(error) {
      extractionError = error;
    },
  };
}
