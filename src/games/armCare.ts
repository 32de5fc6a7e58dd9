import { addDays, getAge, type CalendarDate } from '../calendar/calendarDate';
import type { Game } from './types';

type PitchLimits = {
  maxAge: number;
  dailyMaximum: number;
  /** The most pitches in a day that need 0, 1, 2 and 3 rest days. More need 4. */
  restThresholds: number[];
};

const MIN_AGE = 7;
const MAX_REST_DAY_COUNT = 4;

/** From the Pitch Smart guidelines. Their row for ages 7–8 stops at 50; above it the next row applies. */
const LIMITS_BY_AGE: PitchLimits[] = [
  { maxAge: 8, dailyMaximum: 50, restThresholds: [20, 35, 50, 65] },
  { maxAge: 10, dailyMaximum: 75, restThresholds: [20, 35, 50, 65] },
  { maxAge: 12, dailyMaximum: 85, restThresholds: [20, 35, 50, 65] },
  { maxAge: 14, dailyMaximum: 95, restThresholds: [20, 35, 50, 65] },
  { maxAge: 16, dailyMaximum: 95, restThresholds: [30, 45, 60, 75] },
  { maxAge: 18, dailyMaximum: 105, restThresholds: [30, 45, 60, 80] },
];

export type ArmStatus =
  | { state: 'ready' }
  | { state: 'resting'; readyDate: CalendarDate; outingDate: CalendarDate; pitchCount: number }
  /** A recent outing has no pitch count, so rest may be due. */
  | { state: 'uncounted'; game: Game };

/** Returns `null` without a birth date, or outside ages 7–18. */
export function getPitchLimits(
  birthDate: CalendarDate | null,
  date: CalendarDate,
): PitchLimits | null {
  if (birthDate === null) return null;
  const age = getAge(birthDate, date);
  return age < MIN_AGE ? null : (LIMITS_BY_AGE.find(limits => age <= limits.maxAge) ?? null);
}

export function getRestDayCount(pitchCount: number, limits: PitchLimits): number {
  return limits.restThresholds.filter(threshold => pitchCount > threshold).length;
}

export function sumPitchesOnDate(games: Game[], date: CalendarDate): number {
  return games
    .filter(game => game.date === date)
    .reduce((total, game) => total + (game.pitching?.pitchCount ?? 0), 0);
}

/** Returns `null` when the guidelines do not cover the player's age today. */
export function getArmStatus(
  birthDate: CalendarDate | null,
  games: Game[],
  today: CalendarDate,
): ArmStatus | null {
  const currentLimits = getPitchLimits(birthDate, today);
  if (!currentLimits) return null;

  const firstRelevantDate = addDays(today, -MAX_REST_DAY_COUNT);
  const outings = games.filter(game => game.pitching && game.date >= firstRelevantDate);
  let status: ArmStatus | null = null;
  let latestReadyDate = today;
  for (const { date } of outings) {
    const pitchCount = sumPitchesOnDate(outings, date);
    const restDayCount = getRestDayCount(
      pitchCount,
      getPitchLimits(birthDate, date) ?? currentLimits,
    );
    const readyDate = addDays(date, restDayCount + 1);
    if (restDayCount > 0 && readyDate > latestReadyDate) {
      latestReadyDate = readyDate;
      status = { state: 'resting', readyDate, outingDate: date, pitchCount };
    }
  }
  if (status) return status;

  const uncountedGame = outings.find(game => game.pitching?.pitchCount === undefined);
  return uncountedGame ? { state: 'uncounted', game: uncountedGame } : { state: 'ready' };
}
