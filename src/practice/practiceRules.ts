import type { CalendarDate } from '../calendar/calendarDate';
import { findInvalidDateError } from '../calendar/dateRules';
import { describeCountRange, isCountInRange, prefixErrors } from '../games/lineRules';
import type { FieldErrors } from '../text/fieldErrors';
import { countCharacters } from '../text/textFormat';
import type { PracticeItem } from './types';

export const MAX_ITEM_MINUTES = 600;
export const MAX_REPS = 9999;
/** Far above a real day. It bounds what an imported file can make the sheet render. */
export const MAX_ITEM_COUNT = 200;
const MAX_ITEM_NOTE_LENGTH = 500;

export type PracticeInput = { date: CalendarDate; items: PracticeItem[] };
export type ItemErrors = FieldErrors<'minutes' | 'reps' | 'note'>;

export function findItemErrors({ minutes, reps, note }: PracticeItem): ItemErrors {
  const errors: ItemErrors = {};
  if (!isCountInRange(minutes, MAX_ITEM_MINUTES) || minutes === 0) {
    errors.minutes = `Enter 1 to ${MAX_ITEM_MINUTES} minutes.`;
  }
  if (!isCountInRange(reps ?? 0, MAX_REPS)) errors.reps = describeCountRange(MAX_REPS);
  if (countCharacters(note) > MAX_ITEM_NOTE_LENGTH) {
    errors.note = `Keep the note to ${MAX_ITEM_NOTE_LENGTH} characters.`;
  }
  return errors;
}

/** The rules for a stored session, shared by the form and the import. Items are keyed `items.0.reps`. */
export function findPracticeErrors({ date, items }: PracticeInput): FieldErrors<string> {
  const errors: FieldErrors<string> = findInvalidDateError(date);
  if (items.length === 0 || items.length > MAX_ITEM_COUNT) {
    errors.items = `A session holds 1 to ${MAX_ITEM_COUNT} drills.`;
  }
  items.forEach((item, index) => {
    Object.assign(errors, prefixErrors(`items.${index}`, findItemErrors(item)));
  });
  return errors;
}

/** Text that is not a number, which a form holds as `NaN`, counts as 0. */
export function sumItemMinutes(items: PracticeItem[]): number {
  return items.reduce((sum, item) => sum + (item.minutes || 0), 0);
}
