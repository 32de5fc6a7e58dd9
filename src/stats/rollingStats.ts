import type { CalendarDate } from '../calendar/calendarDate';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE } from '../games/lines';
import { BATTING_FIELDS, PITCHING_FIELDS, type Game } from '../games/types';
import { computeBattingRates } from './battingStats';
import { computePitchingRates } from './pitchingStats';
import type { Ratio } from './ratio';
import { accumulateCounts } from './totals';

export const ROLLING_GAME_COUNT = 10;

export type RollingPoint = { date: CalendarDate; rate: Ratio };

type RollingStat<Field extends string> = {
  fields: readonly Field[];
  emptyLine: Record<Field, number>;
  getLine(game: Game): Record<Field, number> | null;
  computeRate(total: Record<Field, number>): Ratio;
};

/** Slides a window of summed counts over the games that have the line, oldest first. */
function computeRollingRates<Field extends string>(
  gamesLatestFirst: Game[],
  { fields, emptyLine, getLine, computeRate }: RollingStat<Field>,
): RollingPoint[] {
  const windowTotal = { ...emptyLine };
  const lines: Record<Field, number>[] = [];
  const points: RollingPoint[] = [];
  for (const game of [...gamesLatestFirst].reverse()) {
    const line = getLine(game);
    if (!line) continue;
    const expiredLine = lines.at(-ROLLING_GAME_COUNT);
    if (expiredLine) accumulateCounts(windowTotal, expiredLine, fields, -1);
    accumulateCounts(windowTotal, line, fields);
    lines.push(line);
    points.push({ date: game.date, rate: computeRate(windowTotal) });
  }
  return points;
}

export function computeRollingOps(gamesLatestFirst: Game[]): RollingPoint[] {
  return computeRollingRates(gamesLatestFirst, {
    fields: BATTING_FIELDS,
    emptyLine: EMPTY_BATTING_LINE,
    getLine: game => game.batting,
    computeRate: total => computeBattingRates(total).ops,
  });
}

export function computeRollingEra(gamesLatestFirst: Game[]): RollingPoint[] {
  return computeRollingRates(gamesLatestFirst, {
    fields: PITCHING_FIELDS,
    emptyLine: EMPTY_PITCHING_LINE,
    getLine: game => game.pitching,
    computeRate: total => computePitchingRates(total).era,
  });
}
