import { computeFindings } from '../../src/coach/findings';
import { buildContext, buildSessions, buildWeeklyGames } from '../../test/coachContext';

const SOLID = { batting: { ab: 4, h: 2, d2: 1, bb: 1 } };
const TWO_STRIKEOUTS = { batting: { ...SOLID.batting, so: 2 } };
const HITLESS = { batting: { ab: 4, so: 4 } };
const WILD = { pitching: { outs: 9, bb: 3 } };

const buildMixedSessions = (types, daysAgoList = [0, 1, 2, 3]) =>
  types.flatMap(type => buildSessions(daysAgoList, { type }));
const getEvidence = records =>
  computeFindings(buildContext(records), false).map(({ evidence }) => evidence);
const getGameEvidence = (...groups) => getEvidence({ games: buildWeeklyGames(...groups) });

test.each([
  [
    'Strikeouts are rising: 20 in 50 trips to the plate, up from 0 in 25.',
    [
      [10, TWO_STRIKEOUTS],
      [5, SOLID],
    ],
  ],
  ['Strikeouts are high: 10 in 25 trips to the plate.', [[5, TWO_STRIKEOUTS]]],
  ['Walks allowed are high: 9 in 9.0 innings.', [[3, WILD]]],
  ['Hits are scarce: 0 in 20 at-bats (.000).', [[5, { batting: { ab: 4 } }]]],
  ['Extra-base hits are rare: 0 in 24 at-bats.', [[6, { batting: { ab: 4, h: 2, bb: 1 } }]]],
  ['Walks are rare: 0 in 30 trips to the plate.', [[6, { batting: { ab: 5, h: 2, d2: 1 } }]]],
])('games give the finding "%s"', (evidence, groups) => {
  expect(getGameEvidence(...groups)).toEqual([evidence]);
});

test.each([
  ['solid games', [[20, SOLID]]],
  ['four bad games', [[4, { batting: { ab: 6, so: 6 } }]]],
  [
    '19 plate appearances',
    [
      [4, HITLESS],
      [1, { batting: { ab: 3, so: 3 } }],
    ],
  ],
  ['two wild outings', [[2, WILD]]],
  ['under six innings', [[5, { pitching: { outs: 3, bb: 3 } }]]],
  [
    'one bad game among good ones',
    [
      [1, { batting: { ab: 9, so: 9 } }],
      [4, SOLID],
    ],
  ],
  [
    'one wild outing among good ones',
    [
      [1, { pitching: { outs: 3, bb: 9 } }],
      [3, { pitching: { outs: 9 } }],
    ],
  ],
  [
    'bad games before the last ten',
    [
      [10, SOLID],
      [10, HITLESS],
    ],
  ],
])('%s give no finding', (_description, groups) => {
  expect(getGameEvidence(...groups)).toEqual([]);
});

test('only the three most important findings are kept', () => {
  const games = buildWeeklyGames([10, { ...HITLESS, ...WILD }]);

  expect(computeFindings(buildContext({ games }), false).map(({ drill }) => drill.name)).toEqual([
    'Two-strike rounds',
    'Target practice',
    'Middle tee',
  ]);
});

test('a rest day replaces the pitching drill', () => {
  const [finding] = computeFindings(buildContext({ games: buildWeeklyGames([3, WILD]) }), true);

  expect(finding.drill.name).toBe('Balance holds');
});

test.each([
  [
    'Practice has dropped: 0 minutes in the last 14 days, down from 120.',
    buildSessions([14, 18, 22, 27], { type: 'other' }),
  ],
  [
    'Practice is lopsided: 120 of 120 minutes were throwing.',
    buildSessions([0, 1, 2, 3], { type: 'pitching' }),
  ],
  ['Live batting is rare: 0 of 120 hitting minutes.', buildMixedSessions(['tee', 'fielding'])],
  [
    'Your fielding work is light: 0 of 240 practice minutes.',
    buildMixedSessions(['batting', 'running']),
  ],
  [
    'Your fitness work is light: 0 of 240 practice minutes.',
    buildMixedSessions(['batting', 'fielding']),
  ],
])('practice gives the first finding "%s"', (evidence, practiceSessions) => {
  expect(getEvidence({ practiceSessions })[0]).toBe(evidence);
});

test.each([
  ['three days', buildSessions([14, 15, 16], { minutes: 200 })],
  ['under 120 minutes', buildSessions([14, 15, 16, 17], { minutes: 29 })],
  ['a fall to exactly half', buildMixedSessions(['fielding', 'running'], [0, 13, 14, 15, 16, 17])],
])('practice of %s gives no finding', (_description, practiceSessions) => {
  expect(getEvidence({ practiceSessions })).toEqual([]);
});
