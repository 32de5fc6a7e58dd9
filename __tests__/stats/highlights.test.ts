import { addDays } from '../../src/calendar/calendarDate';
import { findHighlights, findNewHighlights } from '../../src/stats/highlights';
import { buildBatting, buildGame, buildPastSeason, buildPitching } from '../../test/builders';

/** One game a day from 30 December 2025, given oldest first. */
function buildCareer(battingLines, pastSeasons = []) {
  const games = battingLines.map((counts, index) =>
    buildGame({ date: addDays('2025-12-30', index), batting: buildBatting(counts) }),
  );
  return { games: games.reverse(), pastSeasons };
}

const findHighlight = (career, title) => findHighlights(career).find(item => item.title === title);
const ONE_HIT = { ab: 3, h: 1 };
const NO_HIT = { ab: 3 };

test('the earliest of equal games holds the best', () => {
  const career = buildCareer([ONE_HIT, { ab: 4, h: 3 }, { ab: 4, h: 3 }]);
  expect(findHighlight(career, 'Most hits')).toMatchObject({
    value: 3,
    games: [{ date: '2025-12-31' }],
  });
});

test('strikeouts count from the pitching line only', () => {
  const game = buildGame({
    batting: buildBatting({ ab: 4, so: 4 }),
    pitching: buildPitching({ outs: 6, so: 2 }),
  });
  expect(findHighlight({ games: [game], pastSeasons: [] }, 'Most strikeouts').value).toBe(2);
});

test('a career without hits or RBI has no highlights', () => {
  expect(findHighlights(buildCareer([NO_HIT]))).toEqual([]);
});

test.each([
  ['runs across seasons', [ONE_HIT, ONE_HIT, ONE_HIT], 3],
  ['ends on a hitless game', [ONE_HIT, ONE_HIT, NO_HIT, ONE_HIT, ONE_HIT, ONE_HIT, NO_HIT], 3],
  ['survives a game of walks only', [ONE_HIT, { bb: 3 }, ONE_HIT], 2],
  ['ends on a game with only a sacrifice fly', [ONE_HIT, ONE_HIT, { sf: 1 }, ONE_HIT], 2],
])('a hitting streak %s', (_name, lines, expectedLength) => {
  expect(findHighlight(buildCareer(lines), 'Hitting streak').value).toBe(expectedLength);
});

test('past-season hits count towards the 50th hit', () => {
  const season = buildPastSeason({ batting: buildBatting({ ab: 150, h: 48 }) });
  const career = buildCareer([ONE_HIT, ONE_HIT, ONE_HIT], [season]);
  expect(findHighlight(career, '50th hit').games).toMatchObject([{ date: '2025-12-31' }]);
});

test('a logged home run is not the first when a past season has one', () => {
  const season = buildPastSeason({ year: 2020, batting: buildBatting({ ab: 9, h: 1, hr: 1 }) });
  const career = buildCareer([{ ab: 1, h: 1, hr: 1 }], [season]);
  expect(findHighlight(career, 'First home run')).toMatchObject({ year: 2020, games: [] });
});

test('equalling a best is not announced', () => {
  const after = buildCareer([{ ab: 4, h: 2 }, NO_HIT, { ab: 4, h: 2 }]);
  const before = { ...after, games: after.games.slice(1) };
  expect(findNewHighlights(before, after, after.games[0].id)).toEqual([]);
});

test('saving the game that already holds a best does not announce it again', () => {
  const career = buildCareer([{ ab: 4, h: 2, hr: 1 }]);
  expect(findNewHighlights(career, career, career.games[0].id)).toEqual([]);
});

test('a best of one is not announced', () => {
  const after = buildCareer([ONE_HIT]);
  expect(findNewHighlights(buildCareer([]), after, after.games[0].id)).toEqual([]);
});
