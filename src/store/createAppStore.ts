import { createStore } from 'zustand';
import type { AppDependencies } from '../dependencies';
import { createIdentityGenerator } from '../storage/recordIdentity';
import { createSqlRepositories } from '../storage/sql/createSqlRepositories';
import { createAnalysisSlice } from './analysisSlice';
import { createBackupSlice } from './backupSlice';
import { createCoachSlice } from './coachSlice';
import { createGameSlice } from './gameSlice';
import { createLaunchSlice } from './launchSlice';
import { createModelSlice } from './modelSlice';
import { createPracticeSlice } from './practiceSlice';
import { createProfileSlice } from './profileSlice';
import { createSettingsSlice } from './settingsSlice';
import type { AppState, AppStore, SliceContext } from './types';

export function createAppStore(dependencies: AppDependencies): AppStore {
  return createStore<AppState>((set, get) => {
    const context: SliceContext = {
      set,
      get,
      dependencies,
      repositories: createSqlRepositories(dependencies.openDatabase),
      generateIdentity: createIdentityGenerator(dependencies.clock),
    };
    return {
      ...createLaunchSlice(context),
      ...createSettingsSlice(context),
      ...createProfileSlice(context),
      ...createGameSlice(context),
      ...createPracticeSlice(context),
      ...createAnalysisSlice(context),
      ...createModelSlice(context),
      ...createCoachSlice(context),
      ...createBackupSlice(context),
    };
  });
}
