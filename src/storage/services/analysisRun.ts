import { computeFormMetrics } from '../../analysis/formMetrics';
import { estimatePoses } from '../../analysis/poseEstimation';
import type { FailureReason, FormAnalysis, PoseTrack } from '../../analysis/types';
import type { AppDependencies } from '../../dependencies';
import { getMediaPath } from '../mediaDirectory';
import { writeThumbnail } from './thumbnailFiles';

type RunRequest = {
  analysis: FormAnalysis;
  /** A reserved name for the thumbnail of the peak frame. */
  thumbnailName: string;
  onProgress(fraction: number): void;
  signal: AbortSignal;
};

type RunResult = { analysis: FormAnalysis; track?: PoseTrack };

function createFailure(analysis: FormAnalysis, failureReason: FailureReason): RunResult {
  return { analysis: { ...analysis, status: 'failed', failureReason } };
}

async function measureClip(
  dependencies: AppDependencies,
  { analysis, thumbnailName, onProgress, signal }: RunRequest,
  videoName: string,
): Promise<RunResult> {
  const path = getMediaPath(dependencies.fileSystem, videoName);
  const videoInfo = await dependencies.videoDecoder.probeVideo(path);
  const request = { path, videoInfo, options: analysis, onProgress, signal };
  const poses = await estimatePoses(dependencies.poseEstimator, request);
  const metrics = computeFormMetrics({ ...videoInfo, frames: poses }, analysis);
  const pose = metrics && poses[metrics.peakFrame];
  if (!pose) return createFailure(analysis, 'bodyNotVisible');

  const thumbnailRequest = { videoName, thumbnailName, videoSize: videoInfo, pose };
  // Without the new thumbnail the result is still valid, and the card keeps its previous one.
  const thumbnailUri = await writeThumbnail(dependencies, thumbnailRequest).then(
    () => thumbnailName,
    () => analysis.thumbnailUri,
  );
  return {
    analysis: { ...analysis, status: 'done', metrics, thumbnailUri, sequenceUri: null },
    track: { poses, frameTimestampsMs: videoInfo.frameTimestampsMs },
  };
}

/** Estimates the poses and metrics, and resolves with the done or failed row to store. Never rejects. */
export async function runAnalysis(
  dependencies: AppDependencies,
  request: RunRequest,
): Promise<RunResult> {
  const { analysis } = request;
  const failure = createFailure(analysis, 'estimationFailed');
  if (analysis.videoUri === null) return failure;
  return measureClip(dependencies, request, analysis.videoUri).catch(() => failure);
}
