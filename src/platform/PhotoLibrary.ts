export type PhotoLibrary = {
  /** Prompts only where the platform requires a permission for `purpose`. */
  requestPermission(purpose: 'pick' | 'save'): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  saveImage(path: string): Promise<void>;
};
