import fc from 'fast-check';
import { compareLatestDateFirst } from '../../src/profiles/recordOrder';
import { computeBattingRates } from '../../src/stats/battingStats';
import { formatPitchingStats } from '../../src/stats/pitchingStats';
import { evaluateRatio } from '../../src/stats/ratio';
import { computeRollingEra, computeRollingOps } from '../../src/stats/rollingStats';
import { computeSeasonBaseline, describeSeasonImpact } from '../../src/stats/seasonImpact';
import { sumTotals } from '../../src/stats/totals';
import {
  buildBatting,
  buildGame,
  buildPastSeason,
  buildPitching,
  buildPitchingTotals,
} from '../../test/builders';
import { gameFieldsArbitrary, PROPERTY_OPTIONS } from '../../test/gameArbitraries';

const buildOuting = counts => buildGame({ batting: null, pitching: buildPitching(counts) });

test('6.2 innings and 1.2 innings total 8.1', () => {
  const { pitching } = sumTotals([buildOuting({ outs: 20 }), buildOuting({ outs: 5 })]);
  expect(formatPitchingStats(pitching).ip).toBe('8.1');
});

test('the runs of an outing without outs count in the season ERA', () => {
  const { pitching } = sumTotals([buildOuting({ er: 3 }), buildOuting({ outs: 9 })]);
  expect(formatPitchingStats(pitching).era).toBe('9.00');
});

test('a game without a pitching line is no appearance', () => {
  expect(sumTotals([buildGame()])).toMatchObject({ gameCount: 1, pitching: { appearances: 0 } });
});

test('decisions add to a past season’s record', () => {
  const season = buildPastSeason({ pitching: buildPitchingTotals({ appearances: 9, wins: 4 }) });
  const games = ['W', 'L', 'S', 'none'].map(decision => buildOuting({ outs: 3, decision }));
  expect(sumTotals(games, [season]).pitching).toMatchObject({
    appearances: 13,
    wins: 5,
    losses: 1,
    saves: 1,
  });
});

test('rolling ERA has a gap until the first out', () => {
  const gamesLatestFirst = [buildOuting({ outs: 9 }), buildOuting({ er: 3 })];
  const values = computeRollingEra(gamesLatestFirst).map(point => evaluateRatio(point.rate));
  expect(values).toEqual([null, 9]);
});

test('each rolling OPS point equals the OPS of the last 10 batting lines', () => {
  const property = fc.property(fc.array(gameFieldsArbitrary, { size: 'medium' }), fieldsList => {
    const games = fieldsList.map(buildGame).sort(compareLatestDateFirst);
    const battedGames = games.filter(game => game.batting).reverse();
    const expectedRates = battedGames.map((_, index) => {
      const windowGames = battedGames.slice(Math.max(0, index - 9), index + 1);
      return computeBattingRates(sumTotals(windowGames).batting).ops;
    });
    expect(computeRollingOps(games).map(point => point.rate)).toEqual(expectedRates);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
});

test('the season impact of an edit replaces the stored line', () => {
  const game = buildGame({ batting: buildBatting({ ab: 4, h: 1 }) });
  const baseline = computeSeasonBaseline({ games: [game], pastSeasons: [] }, 2026, game.id);
  const editedGame = { ...game, batting: buildBatting({ ab: 4, h: 2 }) };
  expect(describeSeasonImpact(baseline, editedGame)).toBe('2026 AVG .250 → .500');
});
