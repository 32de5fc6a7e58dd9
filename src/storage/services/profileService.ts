import { findProfileErrors } from '../../profiles/profileRules';
import type { Profile, ProfileInput } from '../../profiles/types';
import { assertNoErrors } from '../../text/fieldErrors';
import type { RecordIdentity } from '../recordIdentity';
import type { RecordRepository } from '../repository';

export type ProfileService = {
  /** Validates and stores `input`: as a new profile, or over `existing`. */
  save(input: ProfileInput, existing?: Profile): Promise<Profile>;
};

export function createProfileService(
  repository: RecordRepository<Profile>,
  generateIdentity: () => RecordIdentity,
): ProfileService {
  return {
    async save(input, existing) {
      assertNoErrors(findProfileErrors(input));
      const profile = { ...(existing ?? generateIdentity()), ...input };
      await repository.save(profile);
      return profile;
    },
  };
}
