import { buildFrameTimestamps } from '../dev/pose/frameTimestamps';
import { selectFrameTimestamps } from '../src/analysis/frameSelection';
import type { PoseEstimator, VideoSegment } from '../src/platform/PoseEstimator';
import { buildLandmarks, getSwingPosture, SWING } from './skeletonBuilders';

/** The defaults match the default clip of the fake video decoder. */
type FakeClip = {
  durationMs: number;
  frameRate: number;
  /** File time of the swing's peak. */
  peakMs: number;
  slowMotionFactor: number;
  /** The body is visible for this fraction of the clip, from its start. Under 0.6 fails an analysis. */
  validFraction: number;
};

export type FakePoseEstimator = PoseEstimator & {
  /** The segment of every run so far. */
  requests: VideoSegment[];
  setClip(changes: Partial<FakeClip>): void;
  /** Runs reject with `error` until it is set to `null`. */
  setError(error: Error | null): void;
  /** Runs stop at a progress of 0.5 until `resume` is called or their signal aborts. */
  pause(): void;
  resume(): void;
};

/** Returns the synthetic swing of `getSwingPosture` in a portrait frame, for any path. */
export function createFakePoseEstimator(): FakePoseEstimator {
  const requests: VideoSegment[] = [];
  let clip: FakeClip = {
    durationMs: 5000,
    frameRate: 30,
    peakMs: SWING.peakMs,
    slowMotionFactor: 1,
    validFraction: 1,
  };
  let error: Error | null = null;
  let isPaused = false;
  const resumeCallbacks: (() => void)[] = [];

  function waitUntilResumed(signal: AbortSignal): Promise<void> {
    return new Promise(resolve => {
      if (!isPaused || signal.aborted) return resolve();
      resumeCallbacks.push(resolve);
      signal.addEventListener('abort', () => resolve());
    });
  }

  function buildPose(t: number) {
    const { durationMs, peakMs, slowMotionFactor, validFraction } = clip;
    const posture = getSwingPosture(t / slowMotionFactor, peakMs / slowMotionFactor);
    return { t, landmarks: t < durationMs * validFraction ? buildLandmarks(posture) : [] };
  }

  return {
    requests,
    async run(segment, onProgress, signal) {
      requests.push(segment);
      onProgress(0);
      onProgress(0.5);
      await waitUntilResumed(signal);
      if (signal.aborted) throw new Error('Pose estimation was aborted.');
      if (error) throw error;
      onProgress(1);
      const timestampsMs = buildFrameTimestamps(clip.durationMs, clip.frameRate);
      return selectFrameTimestamps(timestampsMs, segment).map(buildPose);
    },
    setClip(changes) {
      clip = { ...clip, ...changes };
    },
    setError(nextError) {
      error = nextError;
    },
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      resumeCallbacks.splice(0).forEach(resolve => resolve());
    },
  };
}
