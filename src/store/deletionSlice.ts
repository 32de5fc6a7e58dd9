import type { Profile } from '../profiles/types';
import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS } from '../settings/types';
import { NO_RECORDS } from '../storage/repository';
import { commitRecordChange } from './commitRecordChange';
import type { SliceContext } from './types';

/** Both actions also remove the shared files from the cache, since they can hold the same records. */
export type DeletionSlice = {
  /** Removes the profile with its records and media files. */
  deleteProfile(profile: Profile): Promise<void>;
  /** Returns the app to the state of a fresh install. */
  deleteAllData(): Promise<void>;
};

export function createDeletionSlice(context: SliceContext): DeletionSlice {
  const { get, repositories } = context;
  return {
    async deleteProfile(profile) {
      const { activeProfile, profiles } = get();
      const nextProfile =
        activeProfile?.id === profile.id
          ? profiles.find(({ id }) => id !== profile.id)
          : activeProfile;
      await get().removeSharedFiles();
      await commitRecordChange(context, {
        profileId: profile.id,
        preferences: { activeProfileId: nextProfile?.id ?? null },
        write: () => repositories.profiles.remove(profile.id),
      });
    },

    async deleteAllData() {
      // The records go last: until then Settings is still shown, and the user can retry a failure.
      await get().deleteModel();
      await get().removeSharedFiles();
      await commitRecordChange(context, {
        preferences: DEFAULT_PREFERENCES,
        write: () =>
          repositories.notebook.replaceAll(
            { profiles: [], ...NO_RECORDS },
            new Map(),
            DEFAULT_SETTINGS,
          ),
      });
    },
  };
}
