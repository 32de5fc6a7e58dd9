import { isCalendarDate } from '../calendar/calendarDate';
import type { UnitSystem } from '../settings/types';
import { formatHeight } from '../settings/units';
import type { FieldErrors } from '../text/fieldErrors';
import { countCharacters, joinDetails } from '../text/textFormat';
import type { BattingHand, PlayerRole, ProfileInput } from './types';

const MAX_NAME_LENGTH = 30;
export const MIN_HEIGHT_CM = 100;
export const MAX_HEIGHT_CM = 220;

export const HAND_LABELS: Record<BattingHand, string> = { R: 'Right', L: 'Left', S: 'Switch' };
export const ROLE_LABELS: Record<PlayerRole, string> = {
  batter: 'Batter',
  pitcher: 'Pitcher',
  both: 'Two-way',
};

export type ProfileErrors = FieldErrors<'name' | 'heightCm' | 'birthDate'>;

/** The rules for a stored profile, shared by the form and the import. */
export function findProfileErrors({ name, heightCm, birthDate }: ProfileInput): ProfileErrors {
  const errors: ProfileErrors = {};
  if (name.trim() === '') errors.name = 'Enter a name.';
  if (countCharacters(name) > MAX_NAME_LENGTH) {
    errors.name = `Keep the name to ${MAX_NAME_LENGTH} characters.`;
  }
  if (!(heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM)) {
    errors.heightCm = `Enter a height from ${MIN_HEIGHT_CM} to ${MAX_HEIGHT_CM} cm.`;
  }
  if (birthDate !== null && !isCalendarDate(birthDate)) errors.birthDate = 'Choose a real date.';
  return errors;
}

/** "Two-way · Bats R, throws R · 170 cm" */
export function describeProfile(profile: ProfileInput, units: UnitSystem): string {
  return joinDetails([
    ROLE_LABELS[profile.role],
    `Bats ${profile.bats}, throws ${profile.throws}`,
    formatHeight(profile.heightCm, units),
  ]);
}
