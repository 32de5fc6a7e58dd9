import type { CalendarDate } from '../calendar/calendarDate';
import type { UnitSystem } from '../settings/types';
import { convertToCentimeters, convertToFeetAndInches } from '../settings/units';
import { parseDecimal, parseWholeNumber } from '../text/numberInput';
import { findProfileErrors, type ProfileErrors } from './profileRules';
import type { BattingHand, PlayerRole, Profile, ProfileInput, ThrowingHand } from './types';

/** The profile form as typed. */
export type ProfileDraft = {
  name: string;
  bats: BattingHand;
  throws: ThrowingHand;
  role: PlayerRole;
  birthDate: CalendarDate | null;
  centimeters: string;
  feet: string;
  inches: string;
};

const IMPERIAL_HEIGHT_MESSAGE = 'Enter a height from 3 ft 4 in to 7 ft 2 in.';

export function createProfileDraft(profile?: Profile): ProfileDraft {
  const imperialHeight = profile && convertToFeetAndInches(profile.heightCm);
  return {
    name: profile?.name ?? '',
    bats: profile?.bats ?? 'R',
    throws: profile?.throws ?? 'R',
    role: profile?.role ?? 'batter',
    birthDate: profile?.birthDate ?? null,
    centimeters: String(profile?.heightCm ?? ''),
    feet: String(imperialHeight?.feet ?? ''),
    inches: String(imperialHeight?.inches ?? ''),
  };
}

function parseHeight(draft: ProfileDraft, units: UnitSystem, existing?: Profile): number {
  if (units === 'metric') return parseDecimal(draft.centimeters.replace(/cm\s*$/i, '')) ?? NaN;

  // Inches are shown rounded, so converting untouched fields back would change the stored height.
  const original = createProfileDraft(existing);
  if (existing && draft.feet === original.feet && draft.inches === original.inches) {
    return existing.heightCm;
  }
  return convertToCentimeters({
    feet: parseWholeNumber(draft.feet) ?? NaN,
    inches: parseDecimal(draft.inches.trim() || '0') ?? NaN,
  });
}

export function parseProfileDraft(
  draft: ProfileDraft,
  units: UnitSystem,
  existing?: Profile,
): { input: ProfileInput; errors: ProfileErrors } {
  const { bats, throws, role, birthDate } = draft;
  const heightCm = parseHeight(draft, units, existing);
  const input = { name: draft.name.trim(), bats, throws, role, birthDate, heightCm };
  const errors = findProfileErrors(input);
  if (errors.heightCm && units === 'imperial') errors.heightCm = IMPERIAL_HEIGHT_MESSAGE;
  return { input, errors };
}
