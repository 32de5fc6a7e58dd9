import type { StoreApi } from 'zustand';
import type { AppDependencies } from '../dependencies';
import type { RecordIdentity } from '../storage/recordIdentity';
import type { Repositories } from '../storage/repository';
import type { AnalysisSlice } from './analysisSlice';
import type { BackupSlice } from './backupSlice';
import type { CoachSlice } from './coachSlice';
import type { GameSlice } from './gameSlice';
import type { LaunchSlice } from './launchSlice';
import type { ModelSlice } from './modelSlice';
import type { PracticeSlice } from './practiceSlice';
import type { ProfileSlice } from './profileSlice';
import type { SettingsSlice } from './settingsSlice';

/** Each action persists first and updates the state afterwards. It rejects if the write fails. */
export type AppState = LaunchSlice &
  SettingsSlice &
  ProfileSlice &
  GameSlice &
  PracticeSlice &
  AnalysisSlice &
  ModelSlice &
  CoachSlice &
  BackupSlice;

export type AppStore = StoreApi<AppState>;

export type SliceContext = {
  set: AppStore['setState'];
  get: AppStore['getState'];
  dependencies: AppDependencies;
  repositories: Repositories;
  generateIdentity(): RecordIdentity;
};
