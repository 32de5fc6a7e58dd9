import type { Preferences } from '../settings/types';
import { savePreferences } from '../storage/preferenceStorage';
import type { SliceContext } from './types';

type RecordChange = {
  /** The only profile whose records change. Omitted when those of every profile do. */
  profileId?: string;
  preferences: Partial<Preferences>;
  /** Changes the records in one transaction. */
  write(): Promise<void>;
};

/**
 * Deletes or replaces whole profiles: stops the work that could write to them, commits the change,
 * reloads the store and removes orphaned media. If it rejects, no record or preference has changed.
 */
export async function commitRecordChange(
  { set, get, dependencies, repositories }: SliceContext,
  { profileId, preferences, write }: RecordChange,
): Promise<void> {
  await get().cancelAnalyses(profileId);
  await get().discardAnswer(profileId);

  // Preferences are outside the transaction. They are written first, since they can be restored.
  try {
    await savePreferences(dependencies.keyValueStore, preferences);
    await write();
  } catch (error) {
    await savePreferences(dependencies.keyValueStore, get().preferences);
    throw error;
  }

  try {
    const settings = await repositories.settings.load();
    set(state => ({ settings, preferences: { ...state.preferences, ...preferences } }));
    await get().reloadProfiles();
  } catch (error) {
    // The change is committed, so the screens must not go on showing the old records.
    set({ launchStatus: 'failed', launchError: error });
  }
  await get().removeOrphanedMedia();
}
