/**
 * A local calendar date as `YYYY-MM-DD`. Strings of this form sort chronologically.
 * Arithmetic runs on UTC day numbers, so time zones and daylight saving cannot affect it.
 */
export type CalendarDate = string;

export type DateParts = { year: number; month: number; day: number };

export const MIN_YEAR = 1900;
export const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** `month` is 1–12. */
export function createDate({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDateParts(date: CalendarDate): DateParts {
  return { year: getYear(date), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): CalendarDate {
  return createDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date((toDayNumber(date) + dayCount) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** True for an existing date in `MIN_YEAR` or later. */
export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && getYear(text) >= MIN_YEAR && addDays(text, 0) === text;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return (new Date(toDayNumber(date) * MS_PER_DAY).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getDayCountOfMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns the age in completed years on `date`. */
export function getAge(birthDate: CalendarDate, date: CalendarDate): number {
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return getYear(date) - getYear(birthDate) - (hasHadBirthday ? 0 : 1);
}

export function getMsUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
