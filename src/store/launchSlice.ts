import { getMsUntilMidnight, toLocalDate, type CalendarDate } from '../calendar/calendarDate';
import { loadPreferences } from '../storage/preferenceStorage';
import type { SliceContext } from './types';

export type LaunchSlice = {
  launchStatus: 'loading' | 'ready' | 'failed';
  launchError: unknown;
  today: CalendarDate;
  /** Loads the stored data. A failure sets `launchStatus`, changes no record and can be retried. */
  launch(): Promise<void>;
  /** Follows midnight and the app's life cycle until the returned function is called. */
  observeLifecycle(): () => void;
};

export function createLaunchSlice(context: SliceContext): LaunchSlice {
  const { set, get, dependencies, repositories } = context;
  const { clock, appLifecycle, keyValueStore } = dependencies;

  return {
    launchStatus: 'loading',
    launchError: null,
    today: toLocalDate(clock.now()),

    async launch() {
      set({ launchStatus: 'loading', launchError: null });
      try {
        set({ preferences: await loadPreferences(keyValueStore) });
        set({ settings: await repositories.settings.load() });
        await get().recoverAnalyses();
        await get().reloadProfiles();
        await get().restoreModel();
        set({ launchStatus: 'ready' });
        // A failure only leaves files in the cache until the next launch.
        get()
          .removeSharedFiles()
          .catch(() => undefined);
      } catch (error) {
        set({ launchStatus: 'failed', launchError: error });
      }
    },

    observeLifecycle() {
      let midnightTimer: ReturnType<typeof setTimeout> | undefined;
      function refreshToday(): void {
        const now = clock.now();
        set({ today: toLocalDate(now) });
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshToday, getMsUntilMidnight(now));
      }
      refreshToday();
      const unsubscribe = appLifecycle.subscribe(isForeground => {
        if (isForeground) refreshToday();
      });
      const stopObservingModel = get().observeModelLifecycle();
      return () => {
        clearTimeout(midnightTimer);
        unsubscribe();
        stopObservingModel();
      };
    },
  };
}
