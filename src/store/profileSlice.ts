import { compareOldestFirst, upsertRecord } from '../profiles/recordOrder';
import type { Profile, ProfileInput } from '../profiles/types';
import { NO_RECORDS, type ProfileRecords } from '../storage/repository';
import { createProfileService } from '../storage/services/profileService';
import type { SliceContext } from './types';

/** The record collections hold the active profile's records only, and change together with it. */
export type ProfileSlice = ProfileRecords & {
  profiles: Profile[];
  activeProfile: Profile | null;
  /** Reads the profiles again, and activates the preferred one, or else the first. */
  reloadProfiles(): Promise<void>;
  switchProfile(profile: Profile): Promise<void>;
  /** Stores a new profile and activates it. */
  addProfile(input: ProfileInput): Promise<void>;
  updateProfile(input: ProfileInput, existing: Profile): Promise<void>;
};

export function requireActiveProfile({ activeProfile }: ProfileSlice): Profile {
  if (!activeProfile) throw new Error('activeProfile is null.');
  return activeProfile;
}

export function createProfileSlice(context: SliceContext): ProfileSlice {
  const { set, get, repositories, generateIdentity } = context;
  const service = createProfileService(repositories.profiles, generateIdentity);

  return {
    ...NO_RECORDS,
    profiles: [],
    activeProfile: null,

    async reloadProfiles() {
      const profiles = await repositories.notebook.loadProfiles();
      const { activeProfileId } = get().preferences;
      const activeProfile =
        profiles.find(({ id }) => id === activeProfileId) ?? profiles[0] ?? null;
      const records = activeProfile
        ? await repositories.notebook.loadProfileRecords(activeProfile.id)
        : NO_RECORDS;
      set({ profiles, activeProfile, ...records });
    },

    async switchProfile(profile) {
      await get().updatePreferences({ activeProfileId: profile.id });
      const records = await repositories.notebook.loadProfileRecords(profile.id);
      set({ activeProfile: profile, ...records });
    },

    async addProfile(input) {
      const profile = await service.save(input);
      try {
        await get().updatePreferences({ activeProfileId: profile.id, onboardingDone: true });
      } catch (error) {
        // The form reports a failed save, so a retry must not create a second profile.
        await repositories.profiles.remove(profile.id);
        throw error;
      }
      set(state => ({
        profiles: upsertRecord(state.profiles, profile, compareOldestFirst),
        activeProfile: profile,
        ...NO_RECORDS,
      }));
    },

    async updateProfile(input, existing) {
      const profile = await service.save(input, existing);
      set(state => ({
        profiles: upsertRecord(state.profiles, profile, compareOldestFirst),
        activeProfile: state.activeProfile?.id === profile.id ? profile : state.activeProfile,
      }));
    },
  };
}
