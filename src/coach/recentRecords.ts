import { DAYS_PER_WEEK } from '../calendar/calendarDate';
import { getWeeklyTotals, selectSessions, type WeeklyTotal } from '../practice/practiceStats';
import type { PracticeSession } from '../practice/types';
import type { CoachContext } from './types';

export const RECENT_GAME_COUNT = 10;
export const RECENT_WEEK_COUNT = 4;

/** Returns the latest weeks of the Practice chart, and their sessions. */
export function getRecentPractice({ practiceSessions, today }: CoachContext): {
  weeks: WeeklyTotal[];
  sessions: PracticeSession[];
} {
  const weeks = getWeeklyTotals(practiceSessions, today, RECENT_WEEK_COUNT);
  const sessions = weeks.flatMap(({ weekStart }) =>
    selectSessions(practiceSessions, weekStart, DAYS_PER_WEEK),
  );
  return { weeks, sessions };
}
