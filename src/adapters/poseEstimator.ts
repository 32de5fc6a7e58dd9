import NativeVideoPose from '../../modules/video-pose/src/NativeVideoPose';
import { FULL_FRAME, toFrameCoordinates } from '../analysis/cropCoordinates';
import { selectFrameTimestamps } from '../analysis/frameSelection';
import type { PoseEstimator } from '../platform/PoseEstimator';
import { videoDecoder } from './videoDecoder';

let lastJobId = 0;

export const poseEstimator: PoseEstimator = {
  async run(video, onProgress, signal) {
    const { frameTimestampsMs } = await videoDecoder.probeVideo(video.path);
    if (signal.aborted) throw new Error('Pose estimation was cancelled.');
    const timestampsMs = selectFrameTimestamps(frameTimestampsMs, video);
    if (timestampsMs.length === 0) return [];

    const jobId = ++lastJobId;
    const crop = video.crop ?? FULL_FRAME;
    const cancelJob = (): void => NativeVideoPose.cancelEstimation(jobId);
    const subscription = NativeVideoPose.onEstimationProgress(progress => {
      if (progress.jobId === jobId) onProgress(progress.frameCount / timestampsMs.length);
    });
    signal.addEventListener('abort', cancelJob);
    try {
      const poses = await NativeVideoPose.estimatePoses(jobId, video.path, timestampsMs, crop);
      return poses.map(pose => ({
        t: pose.timeMs,
        landmarks: pose.landmarks.map(landmark => toFrameCoordinates(landmark, crop)),
      }));
    } finally {
      signal.removeEventListener('abort', cancelJob);
      subscription.remove();
    }
  },
};
