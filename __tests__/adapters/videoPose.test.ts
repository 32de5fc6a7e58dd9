import { TurboModuleRegistry } from 'react-native';

import { poseEstimator } from '../../src/adapters/poseEstimator';
import { videoDecoder } from '../../src/adapters/videoDecoder';

jest.mock('react-native', () => {
  const nativeModule = {};
  return { TurboModuleRegistry: { getEnforcing: () => nativeModule } };
});

const nativeModule = TurboModuleRegistry.getEnforcing('VideoPose');
const progressListeners = new Set();

const emitProgress = progress => progressListeners.forEach(listener => listener(progress));

function setSampleTimestamps(sampleTimestampsMs) {
  nativeModule.probeVideo = async () => ({
    durationMs: 100,
    width: 1080,
    height: 1920,
    sampleTimestampsMs,
    hasSlowMotionHint: false,
  });
}

function runEstimator({
  onProgress = () => {},
  signal = new AbortController().signal,
  ...segment
} = {}) {
  const video = {
    path: '/clip.mp4',
    startMs: 0,
    endMs: 100,
    maxFrameRate: null,
    crop: null,
    ...segment,
  };
  return poseEstimator.run(video, onProgress, signal);
}

beforeEach(() => {
  setSampleTimestamps([0, 10, 20, 30, 40, 50, 60, 70, 80, 90]);
  nativeModule.estimatePoses = jest.fn(async (jobId, path, timestampsMs) =>
    timestampsMs.map(timeMs => ({ timeMs, landmarks: [{ x: 0.5, y: 1, score: 0.9 }] })),
  );
  nativeModule.onEstimationProgress = listener => {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  };
});

describe('videoDecoder.probeVideo', () => {
  it('sorts timestamps from decode order to presentation order', async () => {
    setSampleTimestamps([0, 30, 5, 20]);
    expect((await videoDecoder.probeVideo('/clip.mp4')).frameTimestampsMs).toEqual([0, 5, 20, 30]);
  });

  it('drops the samples that an edit list hides', async () => {
    setSampleTimestamps([-50, 0, 0, 50, 100]);
    expect((await videoDecoder.probeVideo('/clip.mp4')).frameTimestampsMs).toEqual([0, 50]);
  });

  it('reports an absent capture rate as null', async () => {
    expect((await videoDecoder.probeVideo('/clip.mp4')).captureFrameRate).toBeNull();
  });

  it('rejects a track without frames', async () => {
    setSampleTimestamps([]);
    await expect(videoDecoder.probeVideo('/clip.mp4')).rejects.toThrow('no video frame');
  });
});

describe('poseEstimator.run', () => {
  it('estimates every frame of the inclusive range', async () => {
    const poses = await runEstimator({ startMs: 20, endMs: 40 });
    expect(poses.map(pose => pose.t)).toEqual([20, 30, 40]);
  });

  it('skips frames above maxFrameRate', async () => {
    const poses = await runEstimator({ maxFrameRate: 25 });
    expect(poses.map(pose => pose.t)).toEqual([0, 40, 80]);
  });

  it('starts no job for a range without frames', async () => {
    expect(await runEstimator({ startMs: 11, endMs: 19 })).toEqual([]);
    expect(nativeModule.estimatePoses).not.toHaveBeenCalled();
  });

  it('maps landmarks from the crop to the whole frame', async () => {
    const [pose] = await runEstimator({ crop: { x: 0.5, y: 0.125, width: 0.25, height: 0.75 } });
    expect(pose.landmarks).toEqual([{ x: 0.625, y: 0.875, score: 0.9 }]);
  });

  it('reports the progress of its own job only', async () => {
    const onProgress = jest.fn();
    nativeModule.estimatePoses = async jobId => {
      emitProgress({ jobId: jobId + 1, frameCount: 9 });
      emitProgress({ jobId, frameCount: 5 });
      return [];
    };
    await runEstimator({ onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('cancels the running job when the signal aborts', async () => {
    const controller = new AbortController();
    nativeModule.estimatePoses = jobId =>
      new Promise((resolve, reject) => {
        nativeModule.cancelEstimation = cancelledJobId => {
          if (cancelledJobId === jobId) reject(new Error('Job cancelled'));
        };
        controller.abort();
      });
    await expect(runEstimator({ signal: controller.signal })).rejects.toThrow('Job cancelled');
  });

  it('starts no job when the signal aborts during the probe', async () => {
    const controller = new AbortController();
    const result = runEstimator({ signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toThrow('cancelled');
    expect(nativeModule.estimatePoses).not.toHaveBeenCalled();
  });

  it('removes its progress listener when the job fails', async () => {
    nativeModule.estimatePoses.mockRejectedValue(new Error('Decoder error'));
    await expect(runEstimator()).rejects.toThrow('Decoder error');
    expect(progressListeners.size).toBe(0);
  });
});
