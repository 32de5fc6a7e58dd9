import type { FieldErrors } from '../text/fieldErrors';
import { isCalendarDate, MIN_YEAR, type CalendarDate } from './calendarDate';

export function findInvalidDateError(date: CalendarDate): FieldErrors<'date'> {
  return isCalendarDate(date) ? {} : { date: `Choose a real date in ${MIN_YEAR} or later.` };
}

/** `storedDate` stays valid, since travel to the west can put a stored date in the future. */
export function findFutureDateError(
  date: CalendarDate,
  today: CalendarDate,
  storedDate?: CalendarDate,
): FieldErrors<'date'> {
  return date > today && date !== storedDate ? { date: 'The date can’t be in the future.' } : {};
}
