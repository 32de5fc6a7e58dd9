export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type ModelState = 'absent' | 'downloading' | 'ready' | 'error';

/** Kept in the key-value store, so that they can be read when the database does not open. */
export type Preferences = {
  theme: ThemePreference;
  activeProfileId: string | null;
  onboardingDone: boolean;
};

/** Kept in the database. */
export type Settings = {
  units: UnitSystem;
  analyticsEnabled: boolean;
  lastExportedAt: string | null;
  modelState: ModelState;
  modelBytesDone: number;
  /** True while the user has paused the download, so that a restart does not resume it. */
  isModelDownloadPaused: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  activeProfileId: null,
  onboardingDone: false,
};

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  analyticsEnabled: false,
  lastExportedAt: null,
  modelState: 'absent',
  modelBytesDone: 0,
  isModelDownloadPaused: false,
};
