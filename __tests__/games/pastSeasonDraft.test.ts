import { createPastSeasonDraft, parsePastSeasonDraft } from '../../src/games/pastSeasonDraft';
import { buildPastSeason, buildPitchingTotals } from '../../test/builders';

const parseDraft = fields =>
  parsePastSeasonDraft(
    { category: 'school', isPitching: true, year: '2019', gameCount: '20', ...fields },
    2026,
  );

test.each([
  ['42', 126],
  ['42.2', 128],
  [' 42,1 ', 127],
  ['４２．２', 128],
])('innings "%s" are %d outs', (text, outCount) => {
  expect(parseDraft({ 'pitching.outs': text }).input.pitching.outs).toBe(outCount);
});

test.each(['42.5', '42.33', '42⅔', 'lots'])('innings "%s" are refused with examples', text => {
  expect(parseDraft({ 'pitching.outs': text }).errors).toEqual({
    'pitching.outs': 'Enter innings like 42, 42.1 or 42.2.',
  });
});

test('a blank PA is the sum of its parts', () => {
  expect(parseDraft({ 'batting.ab': '1,000', 'batting.bb': '7' }).input.batting.pa).toBe(1007);
});

test('blank runs allowed equal the earned runs', () => {
  expect(parseDraft({ 'pitching.er': '16' }).input.pitching.r).toBe(16);
});

test.each([
  ['H above AB', { 'batting.ab': '4', 'batting.h': '5' }, 'batting.h'],
  ['a count that is not a number', { 'batting.rbi': '1o' }, 'batting.rbi'],
  ['a future year', { year: '2027', 'batting.r': '4' }, 'year'],
  ['a two-digit year', { year: '19', 'batting.r': '4' }, 'year'],
  ['no games', { gameCount: '', 'batting.r': '4' }, 'gameCount'],
  ['at-bats without hits', { 'batting.ab': '4' }, 'batting.h'],
  ['no line', {}, 'lines'],
  ['more decisions than games pitched', { 'pitching.wins': '21' }, 'pitching.appearances'],
  ['more games pitched than played', { 'pitching.appearances': '21' }, 'pitching.appearances'],
  [
    'a two-way season without games pitched',
    { 'batting.r': '4', 'pitching.so': '3' },
    'pitching.appearances',
  ],
])('%s blocks on its field', (_name, fields, field) => {
  expect(Object.keys(parseDraft(fields).errors)).toEqual([field]);
});

test('innings need the counts that the pitching rates are made of', () => {
  const { errors } = parseDraft({ 'pitching.outs': '10.1', 'pitching.er': '0' });
  expect(Object.keys(errors)).toEqual(['pitching.h', 'pitching.bb', 'pitching.so']);
});

test('opening a season and saving it changes nothing', () => {
  const season = buildPastSeason({ pitching: buildPitchingTotals({ outs: 128, er: 16, wins: 1 }) });
  const { input } = parsePastSeasonDraft(createPastSeasonDraft(season), 2026);
  expect({ ...season, ...input }).toEqual(season);
});
