import {
  addDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  toDayNumber,
  type CalendarDate,
} from '../calendar/calendarDate';
import { DRILL_TYPES, type DrillType, type PracticeSession } from './types';

export type DrillTotal = { type: DrillType; minutes: number };

export type WeeklyTotal = {
  /** The Monday that starts the week. */
  weekStart: CalendarDate;
  totalMinutes: number;
  drillTotals: DrillTotal[];
};

/** Counts of consecutive days that have at least one session. */
export type Streaks = {
  /** The run that ends today or yesterday, otherwise 0. */
  current: number;
  longest: number;
};

export function getTotalMinutes(sessions: PracticeSession[]): number {
  return sessions.reduce((sum, session) => sum + session.totalMinutes, 0);
}

/** Returns the drills that have any minutes, most minutes first. */
export function getDrillTotals(sessions: PracticeSession[]): DrillTotal[] {
  const minutesByType = new Map<DrillType, number>();
  for (const { items } of sessions) {
    for (const { type, minutes } of items) {
      minutesByType.set(type, (minutesByType.get(type) ?? 0) + minutes);
    }
  }
  return DRILL_TYPES.map(type => ({ type, minutes: minutesByType.get(type) ?? 0 }))
    .filter(({ minutes }) => minutes > 0)
    .sort((left, right) => right.minutes - left.minutes);
}

const getWeekStart = (date: CalendarDate): CalendarDate => addDays(date, -getWeekdayIndex(date));

/** Selects the sessions of the `dayCount` days that start on `firstDate`. */
export function selectSessions(
  sessions: PracticeSession[],
  firstDate: CalendarDate,
  dayCount: number,
): PracticeSession[] {
  const endDate = addDays(firstDate, dayCount);
  return sessions.filter(({ date }) => date >= firstDate && date < endDate);
}

/** Returns `weekCount` Monday-to-Sunday weeks, oldest first, ending with the week of `today`. */
export function getWeeklyTotals(
  sessions: PracticeSession[],
  today: CalendarDate,
  weekCount: number,
): WeeklyTotal[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(getWeekStart(today), (index + 1 - weekCount) * DAYS_PER_WEEK);
    const weekSessions = selectSessions(sessions, weekStart, DAYS_PER_WEEK);
    return {
      weekStart,
      totalMinutes: getTotalMinutes(weekSessions),
      drillTotals: getDrillTotals(weekSessions),
    };
  });
}

/** Returns the mean minutes of `weeks`, leaving out those before the player's first session. */
export function getWeeklyAverage(weeks: WeeklyTotal[], sessions: PracticeSession[]): number {
  const countedWeeks = weeks.filter(({ weekStart }) => {
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    return sessions.some(({ date }) => date < nextWeekStart);
  });
  const minutes = countedWeeks.reduce((sum, week) => sum + week.totalMinutes, 0);
  return minutes / Math.max(1, countedWeeks.length);
}

export function getCurrentWeekMinutes(sessions: PracticeSession[], today: CalendarDate): number {
  return getTotalMinutes(selectSessions(sessions, getWeekStart(today), DAYS_PER_WEEK));
}

export function getStreaks(sessions: PracticeSession[], today: CalendarDate): Streaks {
  const dayNumbers = new Set(sessions.map(({ date }) => toDayNumber(date)));
  function countDaysEndingOn(lastDayNumber: number): number {
    let dayCount = 0;
    while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
    return dayCount;
  }

  let longest = 0;
  for (const dayNumber of dayNumbers) {
    const isLastDayOfRun = !dayNumbers.has(dayNumber + 1);
    if (isLastDayOfRun) longest = Math.max(longest, countDaysEndingOn(dayNumber));
  }
  const todayNumber = toDayNumber(today);
  return { current: countDaysEndingOn(todayNumber) || countDaysEndingOn(todayNumber - 1), longest };
}
