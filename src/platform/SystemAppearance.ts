export type SystemAppearance = {
  /** Makes the system's own surfaces (keyboard, navigation bar, pickers) follow the app's theme. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
};
