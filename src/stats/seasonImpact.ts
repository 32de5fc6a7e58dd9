import { getYear } from '../calendar/calendarDate';
import type { GameInput } from '../games/gameRules';
import { omitRecord } from '../profiles/recordOrder';
import { BATTING_STATS } from './battingGlossary';
import { PITCHING_STATS } from './pitchingGlossary';
import { addTotals, filterCareer, sumTotals, type Career, type StatTotals } from './totals';

/** The season's totals as stored, and without the game that is being edited. */
export type SeasonBaseline = { stored: StatTotals; otherGames: StatTotals };

export function computeSeasonBaseline(career: Career, year: number, gameId = ''): SeasonBaseline {
  const { games, pastSeasons } = filterCareer(career, { year });
  return {
    stored: sumTotals(games, pastSeasons),
    otherGames: sumTotals(omitRecord(games, gameId), pastSeasons),
  };
}

/** "2026 AVG .333 → .368", or the ERA for a game without batting. */
export function describeSeasonImpact(
  { stored, otherGames }: SeasonBaseline,
  game: GameInput,
): string {
  const stat = game.batting ? BATTING_STATS.avg : PITCHING_STATS.era;
  const before = stat.formatValue(stored);
  const after = stat.formatValue(addTotals([otherGames, sumTotals([game])]));
  const hasValueBefore = (game.batting ? stored.batting.ab : stored.pitching.outs) > 0;
  return `${getYear(game.date)} ${stat.abbreviation} ${hasValueBefore && before !== after ? `${before} → ${after}` : after}`;
}
