import type { BattingField, Game } from '../games/types';
import { formatCount } from '../text/textFormat';
import { groupBySeason, type Career, type Season } from './totals';

/** A personal best or a milestone. Highlights are derived from the records and never stored. */
export type Highlight = {
  kind: 'best' | 'milestone';
  /** Unique within a career: "Most hits", "50th hit". */
  title: string;
  value: number;
  /** What `value` counts. Absent for a milestone. */
  unit?: string;
  /** "4 hits in a game", "50th hit" */
  description: string;
  /** The games that set it, oldest first. Empty for a milestone inside a past season's totals. */
  games: Game[];
  year: number;
};

type GameBest = { title: string; getCount(game: Game): number; describe(count: number): string };
type Milestone = { title: string; field: BattingField; count: number };

const MIN_STREAK_LENGTH = 2;
/** A first hit or RBI is technically a best, and is not worth announcing as one. */
const MIN_ANNOUNCED_BEST_VALUE = 2;

const GAME_BESTS: GameBest[] = [
  {
    title: 'Most hits',
    getCount: game => game.batting?.h ?? 0,
    describe: count => `${formatCount(count, 'hit')} in a game`,
  },
  {
    title: 'Most RBI',
    getCount: game => game.batting?.rbi ?? 0,
    describe: count => `${count} RBI in a game`,
  },
  {
    title: 'Most strikeouts',
    getCount: game => game.pitching?.so ?? 0,
    describe: count => `${formatCount(count, 'strikeout')} pitched in a game`,
  },
];

const MILESTONES: Milestone[] = [
  { title: 'First home run', field: 'hr', count: 1 },
  { title: '50th hit', field: 'h', count: 50 },
  { title: '100th hit', field: 'h', count: 100 },
];

/** Of equal bests, the earliest stands. */
function findGameBest(
  seasons: Season[],
  { title, getCount, describe }: GameBest,
): Highlight | null {
  let best: Highlight | null = null;
  let bestValue = 0;
  for (const { games, year } of seasons) {
    for (const game of games) {
      const value = getCount(game);
      if (value <= bestValue) continue;
      bestValue = value;
      best = {
        kind: 'best',
        title,
        value,
        unit: 'in a game',
        description: describe(value),
        games: [game],
        year,
      };
    }
  }
  return best;
}

/** As in official scoring, a game with no at-bat and no sacrifice fly neither extends nor ends a streak. */
function findHittingStreak(seasons: Season[]): Highlight | null {
  let currentStreak: Game[] = [];
  let longest = { games: currentStreak, year: 0 };
  for (const { games, year } of seasons) {
    for (const game of games) {
      if (!game.batting || game.batting.ab + game.batting.sf === 0) continue;
      if (game.batting.h === 0) {
        currentStreak = [];
        continue;
      }
      currentStreak.push(game);
      if (currentStreak === longest.games || currentStreak.length > longest.games.length) {
        longest = { games: currentStreak, year };
      }
    }
  }
  const value = longest.games.length;
  if (value < MIN_STREAK_LENGTH) return null;
  const description = `${value}-game hitting streak`;
  return { kind: 'best', title: 'Hitting streak', value, unit: 'games', description, ...longest };
}

/** Within a year, past-season totals count before the logged games. */
function findMilestone(seasons: Season[], { title, field, count }: Milestone): Highlight | null {
  const milestone = { kind: 'milestone', title, value: count, description: title } as const;
  let total = 0;
  for (const { year, games, pastSeasons } of seasons) {
    for (const pastSeason of pastSeasons) total += pastSeason.batting?.[field] ?? 0;
    if (total >= count) return { ...milestone, games: [], year };
    for (const game of games) {
      total += game.batting?.[field] ?? 0;
      if (total >= count) return { ...milestone, games: [game], year };
    }
  }
  return null;
}

export function findHighlights({ games, pastSeasons }: Career): Highlight[] {
  const seasonsOldestFirst = groupBySeason({ games: [...games].reverse(), pastSeasons }).reverse();
  return [
    ...GAME_BESTS.map(best => findGameBest(seasonsOldestFirst, best)),
    findHittingStreak(seasonsOldestFirst),
    ...MILESTONES.map(milestone => findMilestone(seasonsOldestFirst, milestone)),
  ].filter(highlight => highlight !== null);
}

/** Returns the highlights that involve the game `gameId` and that were absent or lower before it was saved. */
export function findNewHighlights(before: Career, after: Career, gameId: string): Highlight[] {
  const candidates = findHighlights(after).filter(
    ({ kind, value, games }) =>
      (kind === 'milestone' || value >= MIN_ANNOUNCED_BEST_VALUE) &&
      games.some(({ id }) => id === gameId),
  );
  if (candidates.length === 0) return [];
  const previousValues = new Map(findHighlights(before).map(({ title, value }) => [title, value]));
  return candidates.filter(({ title, value }) => value > (previousValues.get(title) ?? 0));
}
