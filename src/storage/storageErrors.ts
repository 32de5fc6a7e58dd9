/** Matches the out-of-space messages of SQLite, Android (ENOSPC) and iOS (Cocoa error 640). */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}

/** Says why a write failed and what to do next, in the user's words. */
export function describeStorageError(error: unknown): string {
  return isStorageFullError(error)
    ? 'Your phone is out of storage. Free some space, then try again.'
    : 'Your phone’s storage didn’t respond. Nothing was changed, so try again.';
}
