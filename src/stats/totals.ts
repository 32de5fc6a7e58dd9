import { getYear } from '../calendar/calendarDate';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_TOTALS } from '../games/lines';
import {
  BATTING_FIELDS,
  PITCHING_FIELDS,
  PITCHING_TOTAL_FIELDS,
  type BattingLine,
  type Game,
  type GameCategory,
  type PastSeason,
  type PitchingTotals,
} from '../games/types';

export type StatTotals = {
  gameCount: number;
  battingGameCount: number;
  batting: BattingLine;
  pitching: PitchingTotals;
};

/** `games` is ordered latest first. */
export type Career = { games: Game[]; pastSeasons: PastSeason[] };
export type Season = Career & { year: number };
export type CareerFilter = { year?: number | null; category?: GameCategory | null };

/** Adds `factor` times each count of `line` to `total`, in place. */
export function accumulateCounts<Field extends string>(
  total: Record<Field, number>,
  line: Record<Field, number>,
  fields: readonly Field[],
  factor = 1,
): void {
  for (const field of fields) total[field] += factor * line[field];
}

export function addTotals(parts: StatTotals[]): StatTotals {
  const sum: StatTotals = {
    gameCount: 0,
    battingGameCount: 0,
    batting: { ...EMPTY_BATTING_LINE },
    pitching: { ...EMPTY_PITCHING_TOTALS },
  };
  for (const part of parts) {
    accumulateCounts(sum, part, ['gameCount', 'battingGameCount']);
    accumulateCounts(sum.batting, part.batting, BATTING_FIELDS);
    accumulateCounts(sum.pitching, part.pitching, PITCHING_TOTAL_FIELDS);
  }
  return sum;
}

function convertToTotals({ gameCount, batting, pitching }: PastSeason): StatTotals {
  return {
    gameCount,
    battingGameCount: batting ? gameCount : 0,
    batting: batting ?? EMPTY_BATTING_LINE,
    pitching: pitching ?? EMPTY_PITCHING_TOTALS,
  };
}

export function sumTotals(
  games: Pick<Game, 'batting' | 'pitching'>[],
  pastSeasons: PastSeason[] = [],
): StatTotals {
  const totals = addTotals(pastSeasons.map(convertToTotals));
  totals.gameCount += games.length;
  for (const { batting, pitching } of games) {
    if (batting) {
      totals.battingGameCount += 1;
      accumulateCounts(totals.batting, batting, BATTING_FIELDS);
    }
    if (pitching) {
      totals.pitching.appearances += 1;
      accumulateCounts(totals.pitching, pitching, PITCHING_FIELDS);
      if (pitching.decision === 'W') totals.pitching.wins += 1;
      if (pitching.decision === 'L') totals.pitching.losses += 1;
      if (pitching.decision === 'S') totals.pitching.saves += 1;
    }
  }
  return totals;
}

/** An absent or `null` criterion matches everything. */
export function filterCareer(career: Career, { year, category }: CareerFilter): Career {
  return {
    games: career.games.filter(
      game => (!category || game.category === category) && (!year || getYear(game.date) === year),
    ),
    pastSeasons: career.pastSeasons.filter(
      season => (!category || season.category === category) && (!year || season.year === year),
    ),
  };
}

/** Returns the seasons latest first. A season is a calendar year. */
export function groupBySeason({ games, pastSeasons }: Career): Season[] {
  const seasonsByYear = new Map<number, Season>();
  function getSeason(year: number): Season {
    const season = seasonsByYear.get(year) ?? { year, games: [], pastSeasons: [] };
    seasonsByYear.set(year, season);
    return season;
  }
  for (const game of games) getSeason(getYear(game.date)).games.push(game);
  for (const pastSeason of pastSeasons) getSeason(pastSeason.year).pastSeasons.push(pastSeason);
  return [...seasonsByYear.values()].sort((left, right) => right.year - left.year);
}
