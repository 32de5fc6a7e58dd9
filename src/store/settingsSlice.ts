import {
  DEFAULT_PREFERENCES,
  DEFAULT_SETTINGS,
  type Preferences,
  type Settings,
} from '../settings/types';
import { savePreferences } from '../storage/preferenceStorage';
import type { SliceContext } from './types';

/** A closed set, so that no user text can become an event name. */
type AnalyticsEvent =
  | 'game_saved'
  | 'past_season_saved'
  | 'practice_saved'
  | 'analysis_completed'
  | 'sequence_photo_saved'
  | 'coach_question_asked'
  | 'data_exported'
  | 'data_imported';

export type SettingsSlice = {
  preferences: Preferences;
  settings: Settings;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** For settings that report something that has happened: the state changes even if a full disk fails the write. */
  recordSettings(changes: Partial<Settings>): Promise<void>;
  /** Does nothing before opt-in. Never throws, and never delays the caller. */
  trackEvent(name: AnalyticsEvent): void;
};

export function createSettingsSlice(context: SliceContext): SettingsSlice {
  const { set, get, dependencies, repositories } = context;

  function applySettings(changes: Partial<Settings>): void {
    set(state => ({ settings: { ...state.settings, ...changes } }));
  }

  async function sendEvent(name: AnalyticsEvent): Promise<void> {
    try {
      await dependencies.analytics.track(name);
    } catch {
      // A lost usage event must not affect the user.
    }
  }

  return {
    preferences: DEFAULT_PREFERENCES,
    settings: DEFAULT_SETTINGS,

    async updatePreferences(changes) {
      await savePreferences(dependencies.keyValueStore, changes);
      set(state => ({ preferences: { ...state.preferences, ...changes } }));
    },

    async updateSettings(changes) {
      await repositories.settings.save(changes);
      applySettings(changes);
    },

    recordSettings: changes =>
      get()
        .updateSettings(changes)
        .catch(() => applySettings(changes)),

    trackEvent(name) {
      if (get().settings.analyticsEnabled) void sendEvent(name);
    },
  };
}
