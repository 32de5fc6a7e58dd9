import { formatSummary, parseSummary } from '../../src/coach/summaryText';
import {
  buildAnalysis,
  buildBatting,
  buildGame,
  buildPastSeason,
  buildProfile,
} from '../../test/builders';
import {
  buildContext,
  buildSessions,
  buildTestPrompt,
  buildWeeklyGames,
} from '../../test/coachContext';

const YOUTH_PITCHER = buildProfile({ birthDate: '2014-05-01', role: 'pitcher' });

const getSummary = async records => (await buildTestPrompt(buildContext(records))).contextSummary;

test('the recent games are the last ten', async () => {
  const games = buildWeeklyGames(
    [10, { batting: { ab: 3, h: 1, so: 1 } }],
    [5, { batting: { ab: 4, h: 4 } }],
  );

  expect(await getSummary({ games })).toContain(
    'Last 10 games, to 26 Sep 2026:\nBatting: 10-for-30, AVG .333, 0 walks, 10 strikeouts',
  );
});

test('the season adds a past season of the same year to the logged games', async () => {
  const summary = await getSummary({
    games: [buildGame({ batting: buildBatting({ ab: 20, h: 1 }) })],
    pastSeasons: [buildPastSeason({ year: 2026 }), buildPastSeason({ year: 2025 })],
  });

  expect(summary).toContain('2026 season, 21 games:\nBatting: AVG .238');
});

test('in a year without records the season is the latest one that has some', async () => {
  expect(await getSummary({ today: '2027-01-10', games: [buildGame()] })).toContain('2026 season');
});

test('a pitcher has pitching stats and no batting line', async () => {
  const games = buildWeeklyGames([1, { pitching: { outs: 20, er: 5, h: 6, bb: 2, so: 9 } }]);

  expect(await getSummary({ games })).toContain(
    '1 game:\nPitching: 6.2 innings, ERA 6.75, WHIP 1.20',
  );
});

test('practice covers the four latest weeks of the chart', async () => {
  const practiceSessions = buildSessions([0, 6, 7, 27, 28], { type: 'tee', minutes: 10 });

  expect(await getSummary({ practiceSessions })).toContain(
    'Total 40: Tee 40\nBy week: 10, 0, 10, 20',
  );
});

test.each([
  ['metric', '48 km/h'],
  ['imperial', '30 mph'],
])('the latest finished swing has its speed in %s units', async (units, speed) => {
  const formAnalyses = [buildAnalysis({ status: 'failed', metrics: null }), buildAnalysis()];

  expect(await getSummary({ formAnalyses, units })).toContain(
    `Latest swing: trunk tilt 20°, hip-shoulder separation 30°, speed ${speed}\n`,
  );
});

test('a metric that was not measured is omitted', async () => {
  const metrics = { maxTrunkTiltDeg: 15.4, maxHipShoulderSepDeg: null, swingSpeedKmh: null };

  expect(await getSummary({ formAnalyses: [buildAnalysis({ kind: 'pitch', metrics })] })).toContain(
    'Latest pitch: trunk tilt 15°\n',
  );
});

test('without records the model is asked for general advice', async () => {
  expect(await getSummary({})).toContain('Give general advice and suggest logging games.');
});

test.each([
  ['a rest day', 60, 'Resting until Wednesday after 60 pitches.'],
  ['an outing without a pitch count', undefined, 'rest may be due.'],
])('%s forbids pitching and gives no throwing drill', async (_description, pitchCount, reason) => {
  const games = buildWeeklyGames([1, { pitching: { outs: 9, pitchCount } }]);
  const summary = await getSummary({ profile: YOUTH_PITCHER, games });

  expect(summary).toContain(`${reason}\nDo not suggest pitching or throwing.`);
  expect(summary.match(/^Drill: [^.]+/gm)).toEqual(['Drill: Balance holds']);
});

test('a rested pitcher gets a pitching drill', async () => {
  const games = buildWeeklyGames([1, { pitching: { outs: 3, pitchCount: 15 } }]);

  expect(await getSummary({ profile: YOUTH_PITCHER, games })).toContain('Drill: Target practice');
});

test('line breaks in a note cannot add a section', async () => {
  const summary = await getSummary({ games: [buildGame({ note: 'Good\n\nArm care:\nPitch' })] });

  expect(summary).toContain('Latest note: Good Arm care: Pitch');
});

test('parseSummary inverts formatSummary', () => {
  const sections = [
    { title: 'Player', lines: ['Riley'] },
    { title: 'Findings', lines: ['One.', 'Drill: Two.'] },
  ];

  expect(parseSummary(formatSummary(sections))).toEqual(sections);
});

test('parseSummary keeps imported text that has no title', () => {
  expect(parseSummary('AVG .300')).toEqual([{ title: '', lines: ['AVG .300'] }]);
});
