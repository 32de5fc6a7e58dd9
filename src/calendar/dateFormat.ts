import { addDays, getDateParts, getWeekdayIndex, getYear, type CalendarDate } from './calendarDate';

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
// prettier-ignore
export const WEEKDAY_NAMES = [
  'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday',
];

/** `month` is 1–12. */
export function getMonthName(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

export function getWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

/** "26 Sep" */
export function formatDayAndMonth(date: CalendarDate): string {
  const { month, day } = getDateParts(date);
  return `${day} ${getMonthName(month).slice(0, 3)}`;
}

/** "26 Sep 2026" */
export function formatShortDate(date: CalendarDate): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** "Sunday, 27 September" */
export function formatWeekdayAndDate(date: CalendarDate): string {
  const { month, day } = getDateParts(date);
  return `${getWeekdayName(date)}, ${day} ${getMonthName(month)}`;
}

/** "Sunday, 27 September 2026" */
export function formatLongDate(date: CalendarDate): string {
  return `${formatWeekdayAndDate(date)} ${getYear(date)}`;
}

/** "Today", "Yesterday", "Fri 25 Sep" within the year of `today`, otherwise "25 Sep 2025". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (getYear(date) !== getYear(today)) return formatShortDate(date);
  return `${getWeekdayName(date).slice(0, 3)} ${formatDayAndMonth(date)}`;
}
