import { computeFormMetrics } from '../../src/analysis/formMetrics';
import { estimatePoses } from '../../src/analysis/poseEstimation';
import type { AnalysisOptions, FormMetrics } from '../../src/analysis/types';
import type { PoseFrame } from '../../src/platform/PoseEstimator';
import { createBrowserPoseEstimator } from './browserPoseEstimator';
import { renderSampleClip } from './sampleClip';
import { SAMPLE_PLAYER, type SampleClipOptions } from './sampleMotion';
import { readVideoInfo } from './videoDecoding';

export type AnalysisRun = { durationMs: number; poseCount: number; metrics: FormMetrics | null };

/** What the benchmark page offers to `benchmarks/pose.benchmark.ts`. */
export type PoseBenchmarkWindow = Window & { createPoseBenchmark: typeof createPoseBenchmark };

const CLIP_PATH = '/sample.mp4';
const OPTIONS: AnalysisOptions = {
  kind: 'swing',
  heightCm: SAMPLE_PLAYER.heightCm,
  wristSide: SAMPLE_PLAYER.wristSide.swing,
  slowMotionFactor: 1,
  range: null,
  crop: null,
};

/** Draws a clip, and returns the two ways to analyse it. */
async function createPoseBenchmark(clipOptions: Partial<SampleClipOptions>): Promise<{
  analyzeInTwoPasses: () => Promise<AnalysisRun>;
  analyzeEveryFrame: () => Promise<AnalysisRun>;
}> {
  const file = await renderSampleClip(clipOptions);
  const videoInfo = await readVideoInfo(file);
  const estimator = createBrowserPoseEstimator(() => file);
  const { signal } = new AbortController();
  const onProgress = (fraction: number): void => {
    document.body.textContent = `${Math.round(fraction * 100)}%`;
  };

  async function measureAnalysis(estimate: () => Promise<PoseFrame[]>): Promise<AnalysisRun> {
    const startMs = performance.now();
    const frames = await estimate();
    const metrics = computeFormMetrics({ ...videoInfo, frames }, OPTIONS);
    return { durationMs: performance.now() - startMs, poseCount: frames.length, metrics };
  }

  const request = { path: CLIP_PATH, videoInfo, options: OPTIONS, onProgress, signal };
  const segment = {
    path: CLIP_PATH,
    startMs: 0,
    endMs: videoInfo.durationMs,
    maxFrameRate: null,
    crop: null,
  };
  return {
    analyzeInTwoPasses: () => measureAnalysis(() => estimatePoses(estimator, request)),
    analyzeEveryFrame: () => measureAnalysis(() => estimator.run(segment, onProgress, signal)),
  };
}

Object.assign(window, { createPoseBenchmark });
