import NativeVideoPose from '../../modules/video-pose/src/NativeVideoPose';
import { FULL_FRAME } from '../analysis/cropCoordinates';
import type { VideoDecoder } from '../platform/VideoDecoder';

export const videoDecoder: VideoDecoder = {
  async probeVideo(videoPath) {
    const { sampleTimestampsMs, captureFrameRate, ...info } =
      await NativeVideoPose.probeVideo(videoPath);
    // A trimmed clip keeps samples outside its duration, which no player shows.
    const frameTimestampsMs = [...new Set(sampleTimestampsMs)]
      .filter(timeMs => timeMs >= 0 && timeMs < info.durationMs)
      .sort((first, second) => first - second);
    if (frameTimestampsMs.length === 0) throw new Error(`"${videoPath}" has no video frame.`);
    return { ...info, frameTimestampsMs, captureFrameRate: captureFrameRate ?? null };
  },
  extractFrame: ({ videoPath, timeMs, crop, maxDimension, outputPath }) =>
    NativeVideoPose.extractFrame(videoPath, timeMs, crop ?? FULL_FRAME, maxDimension, outputPath),
};
