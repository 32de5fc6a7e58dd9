import { isFinished } from '../analysis/analysisStatus';
import { getFrameRate } from '../analysis/clipRules';
import type { AnalysisOptions, FailureReason, FormAnalysis, PoseTrack } from '../analysis/types';
import { compareNewestFirst, omitRecord, upsertRecord } from '../profiles/recordOrder';
import { runAnalysis } from '../storage/services/analysisRun';
import type { PickedClip } from '../storage/services/clipImport';
import { createMediaService } from '../storage/services/mediaService';
import { createFormMediaSlice, type FormMediaSlice } from './formMediaSlice';
import { createJobQueue } from './jobQueue';
import { requireActiveProfile } from './profileSlice';
import type { SliceContext } from './types';
import { updateProfileRecords } from './updateProfileRecords';

export type AnalysisSlice = FormMediaSlice & {
  /** The whole percentage of each queued or running analysis, of any profile, by id. */
  analysisProgress: Record<string, number>;
  /** Why the last re-run of a done analysis gave no new result, by id. */
  rerunFailures: Partial<Record<string, FailureReason>>;
  /** Stores `clip` as a queued analysis of the active profile. Resolves before it runs. */
  addAnalysis(clip: PickedClip, options: AnalysisOptions): Promise<FormAnalysis>;
  /** Queues `analysis` again. A done analysis keeps its result unless the new run succeeds. */
  rerunAnalysis(analysis: FormAnalysis, options?: AnalysisOptions): Promise<void>;
  /** Never rejects. */
  cancelAnalysis(analysisId: string): Promise<void>;
  deleteAnalysis(analysis: FormAnalysis): Promise<void>;
  /** At launch: marks unfinished analyses as failed, and starts to remove orphaned media. Never rejects. */
  recoverAnalyses(): Promise<void>;
  /** Cancels the queued and running analyses of `profileId`, or of all profiles, and waits for them. */
  cancelAnalyses(profileId?: string): Promise<void>;
  /** Removes the media files that no analysis refers to. Never rejects. */
  removeOrphanedMedia(): Promise<void>;
};

const QUEUED_FIELDS = { status: 'queued', failureReason: null, metrics: null } as const;

export function createAnalysisSlice(context: SliceContext): AnalysisSlice {
  const { set, get, dependencies, repositories, generateIdentity } = context;
  const repository = repositories.formAnalyses;
  const media = createMediaService(dependencies.fileSystem, repository, generateIdentity);
  const queue = createJobQueue();

  function publishAnalysis(analysis: FormAnalysis): void {
    updateProfileRecords(context, analysis.profileId, ({ formAnalyses }) => ({
      formAnalyses: upsertRecord(formAnalyses, analysis, compareNewestFirst),
    }));
  }

  /** Resolves with `false` if the analysis has been deleted. */
  async function updateAnalysis(analysis: FormAnalysis, track?: PoseTrack): Promise<boolean> {
    const isUpdated = await repository.update(analysis, track);
    if (isUpdated) publishAnalysis(analysis);
    return isUpdated;
  }

  /** The status of a re-run is published without being stored, so the stored result stays intact. */
  async function recordStatus(
    analysis: FormAnalysis,
    previous: FormAnalysis | null,
  ): Promise<boolean> {
    if (!previous) return updateAnalysis(analysis);
    publishAnalysis(analysis);
    return true;
  }

  function setRerunFailure(analysisId: string, reason: FailureReason | undefined): void {
    set(state => ({ rerunFailures: { ...state.rerunFailures, [analysisId]: reason } }));
  }

  function restoreResult(previous: FormAnalysis, reason: FailureReason): void {
    setRerunFailure(previous.id, reason);
    publishAnalysis(previous);
  }

  /** A `percent` of `null` removes the entry. */
  function setProgress(analysisId: string, percent: number | null): void {
    const { [analysisId]: currentPercent, ...others } = get().analysisProgress;
    if (percent === currentPercent) return;
    set({ analysisProgress: percent === null ? others : { ...others, [analysisId]: percent } });
  }

  /** `previous` is the finished result of a re-run. It stays stored until a new result replaces it. */
  async function runJob(
    queued: FormAnalysis,
    previous: FormAnalysis | null,
    signal: AbortSignal,
  ): Promise<void> {
    const thumbnailName = media.reserveFileName('jpg');
    const onProgress = (fraction: number): void =>
      setProgress(queued.id, Math.floor(fraction * 100));
    try {
      const isRunning =
        !signal.aborted && (await recordStatus({ ...queued, status: 'running' }, previous));
      const request = { analysis: queued, thumbnailName, onProgress, signal };
      const result = isRunning ? await runAnalysis(dependencies, request) : null;
      if (result === null || signal.aborted) {
        await recordStatus(previous ?? { ...queued, status: 'cancelled' }, previous);
      } else if (previous && result.analysis.failureReason) {
        restoreResult(previous, result.analysis.failureReason);
      } else if ((await updateAnalysis(result.analysis, result.track)) && result.track) {
        get().trackEvent('analysis_completed');
      }
    } catch {
      // A write failed. `resolveStatus` presents a first run as interrupted once its progress is removed.
      if (previous) restoreResult(previous, 'interrupted');
    }
    setProgress(queued.id, null);
    await media.releaseFileNames([thumbnailName]);
  }

  function startJob(queued: FormAnalysis, previous: FormAnalysis | null): void {
    setProgress(queued.id, 0);
    setRerunFailure(queued.id, undefined);
    publishAnalysis(queued);
    queue.enqueue(queued, signal => runJob(queued, previous, signal));
  }

  return {
    ...createFormMediaSlice(context, media, updateAnalysis),
    analysisProgress: {},
    rerunFailures: {},

    async addAnalysis({ videoName, thumbnailName, videoInfo }, options) {
      const analysis: FormAnalysis = {
        ...generateIdentity(),
        ...options,
        ...QUEUED_FIELDS,
        profileId: requireActiveProfile(get()).id,
        videoUri: videoName,
        thumbnailUri: thumbnailName,
        sequenceUri: null,
        width: videoInfo.width,
        height: videoInfo.height,
        fps: getFrameRate(videoInfo),
        frameCount: videoInfo.frameTimestampsMs.length,
      };
      await repository.save(analysis);
      startJob(analysis, null);
      return analysis;
    },

    async rerunAnalysis(analysis, options) {
      if (analysis.id in get().analysisProgress) return;
      const queued = { ...analysis, ...options, ...QUEUED_FIELDS };
      if (isFinished(analysis)) startJob(queued, analysis);
      else if (await repository.update(queued)) startJob(queued, null);
    },

    cancelAnalysis: analysisId => queue.cancel(job => job.id === analysisId),

    cancelAnalyses: profileId =>
      queue.cancel(job => profileId === undefined || job.profileId === profileId),

    async deleteAnalysis({ id, profileId }) {
      await get().cancelAnalysis(id);
      await repository.remove(id);
      updateProfileRecords(context, profileId, ({ formAnalyses }) => ({
        formAnalyses: omitRecord(formAnalyses, id),
      }));
      await media.removeOrphans();
    },

    async recoverAnalyses() {
      try {
        await repository.failUnfinished();
      } catch {
        // A full disk must not fail the launch. `resolveStatus` presents these rows as interrupted.
      }
      void media.removeOrphans();
    },

    removeOrphanedMedia: media.removeOrphans,
  };
}
