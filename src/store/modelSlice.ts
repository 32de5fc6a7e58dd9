import type { DownloadFailure, DownloadStatus } from '../coach/downloadStatus';
import type { Settings } from '../settings/types';
import { downloadModel } from '../storage/model/modelDownload';
import { getModelPaths, isModelInstalled } from '../storage/model/modelFiles';
import { createTaskQueue } from '../storage/taskQueue';
import type { SliceContext } from './types';

export type ModelSlice = {
  modelSizeBytes: number;
  downloadStatus: DownloadStatus;
  /** Reconciles `modelState` with the files at launch, and resumes a download. Never rejects. */
  restoreModel(): Promise<void>;
  /** Follows foreground and background until the returned function is called, which stops all model work. */
  observeModelLifecycle(): () => void;
  /** Starts, resumes or retries the download, and resolves once it is running. Never rejects. */
  startModelDownload(): Promise<void>;
  /** Never rejects. */
  pauseModelDownload(): Promise<void>;
  /** Stops any download, releases the model and removes its files. */
  deleteModel(): Promise<void>;
};

type ModelSettings = Pick<Settings, 'modelState' | 'modelBytesDone' | 'isModelDownloadPaused'>;

const IDLE: DownloadStatus = { phase: 'idle' };
const NO_MODEL: ModelSettings = {
  modelState: 'absent',
  modelBytesDone: 0,
  isModelDownloadPaused: false,
};

export function createModelSlice({ set, get, dependencies }: SliceContext): ModelSlice {
  const { fileSystem, modelSource, appLifecycle } = dependencies;
  const enqueueCommand = createTaskQueue();
  let activeDownload: { controller: AbortController; completion: Promise<void> } | null = null;

  async function recordFailure(failure: DownloadFailure): Promise<void> {
    await get().recordSettings({ modelState: 'error' });
    set({ downloadStatus: { phase: 'failed', failure } });
  }

  async function recordReady(): Promise<void> {
    await get().recordSettings({
      ...NO_MODEL,
      modelState: 'ready',
      modelBytesDone: modelSource.sizeBytes,
    });
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    try {
      const failure = await downloadModel(dependencies, {
        signal,
        onStatus: downloadStatus => set({ downloadStatus }),
        onProgress: modelBytesDone => get().recordSettings({ modelBytesDone }),
      });
      if (failure) return await recordFailure(failure);
      if (await isModelInstalled(fileSystem, modelSource)) await recordReady();
      set({ downloadStatus: IDLE });
    } catch {
      await recordFailure({ reason: 'fileError' });
    } finally {
      activeDownload = null;
    }
  }

  function beginDownload(): void {
    if (activeDownload) return;
    const controller = new AbortController();
    set({ downloadStatus: { phase: 'transferring', remainingMs: null } });
    activeDownload = { controller, completion: runDownload(controller.signal) };
  }

  async function stopDownload(): Promise<void> {
    activeDownload?.controller.abort();
    await activeDownload?.completion;
  }

  async function removeModelFiles(): Promise<void> {
    await fileSystem.remove(getModelPaths(fileSystem, modelSource).directory);
    await get().recordSettings(NO_MODEL);
    set({ downloadStatus: IDLE });
  }

  async function reconcileModelState(): Promise<void> {
    const { modelState, isModelDownloadPaused } = get().settings;
    if (await isModelInstalled(fileSystem, modelSource)) {
      if (modelState !== 'ready') await recordReady();
    } else if (modelState === 'ready') {
      await removeModelFiles();
    } else if (modelState === 'downloading' && !isModelDownloadPaused) {
      beginDownload();
    }
  }

  return {
    modelSizeBytes: modelSource.sizeBytes,
    downloadStatus: IDLE,

    restoreModel: () =>
      enqueueCommand(reconcileModelState).catch(() => recordFailure({ reason: 'fileError' })),

    observeModelLifecycle() {
      const unsubscribe = appLifecycle.subscribe(isForeground =>
        get().setCoachForeground(isForeground),
      );
      return () => {
        unsubscribe();
        void enqueueCommand(stopDownload);
        void get().unloadCoach();
      };
    },

    startModelDownload: () =>
      enqueueCommand(async () => {
        if (activeDownload || get().settings.modelState === 'ready') return;
        await get().recordSettings({ modelState: 'downloading', isModelDownloadPaused: false });
        beginDownload();
      }),

    pauseModelDownload: () =>
      enqueueCommand(async () => {
        await stopDownload();
        if (get().settings.modelState !== 'downloading') return;
        await get().recordSettings({ isModelDownloadPaused: true });
      }),

    deleteModel: () =>
      enqueueCommand(async () => {
        await stopDownload();
        await get().unloadCoach();
        await removeModelFiles();
      }),
  };
}
