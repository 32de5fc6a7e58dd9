import type { ProfileRecords } from '../storage/repository';
import type { SliceContext } from './types';

/** Applies `update` only if `profileId` is still active, since the user can switch during a write. */
export function updateProfileRecords(
  { set }: SliceContext,
  profileId: string,
  update: (records: ProfileRecords) => Partial<ProfileRecords>,
): void {
  set(state => (state.activeProfile?.id === profileId ? update(state) : state));
}
