import { getArmStatus, getPitchLimits, getRestDayCount } from '../../src/games/armCare';
import { buildGame, buildPitching } from '../../test/builders';

const MONDAY = '2026-09-21';
const getBirthDate = age => `${2026 - age}-01-01`;
const buildOuting = (date, pitchCount) =>
  buildGame({ date, pitching: buildPitching({ outs: 3, pitchCount }) });

test.each([
  [7, 50],
  [8, 50],
  [9, 75],
  [12, 85],
  [13, 95],
  [16, 95],
  [18, 105],
])('the daily maximum at age %d is %d', (age, dailyMaximum) => {
  expect(getPitchLimits(getBirthDate(age), MONDAY).dailyMaximum).toBe(dailyMaximum);
});

test.each([6, 19])('age %d has no status', age => {
  expect(getArmStatus(getBirthDate(age), [buildOuting(MONDAY, 90)], MONDAY)).toBeNull();
});

test.each([
  [12, 20, 0],
  [12, 21, 1],
  [12, 50, 2],
  [12, 65, 3],
  [12, 66, 4],
  [15, 30, 0],
  [15, 76, 4],
  [17, 80, 3],
])('at age %d, %d pitches need %d rest days', (age, pitchCount, restDayCount) => {
  const limits = getPitchLimits(getBirthDate(age), MONDAY);
  expect(getRestDayCount(pitchCount, limits)).toBe(restDayCount);
});

test.each([
  ['2026-09-24', 'resting'],
  ['2026-09-25', 'ready'],
])('after 60 pitches on Monday at age 12, %s is %s', (today, state) => {
  expect(getArmStatus(getBirthDate(12), [buildOuting(MONDAY, 60)], today).state).toBe(state);
});

test('the pitches of a doubleheader are summed', () => {
  const games = [buildOuting(MONDAY, 20), buildOuting(MONDAY, 20)];
  expect(getArmStatus(getBirthDate(12), games, MONDAY).readyDate).toBe('2026-09-24');
});

test('a short outing does not shorten the rest from an earlier one', () => {
  const games = [buildOuting('2026-09-22', 25), buildOuting(MONDAY, 80)];
  expect(getArmStatus(getBirthDate(12), games, '2026-09-25').readyDate).toBe('2026-09-26');
});

test('rest follows the age on the day of the outing', () => {
  const status = getArmStatus('2011-09-22', [buildOuting(MONDAY, 25)], '2026-09-22');
  expect(status.state).toBe('resting');
});

test('a recent outing without a pitch count is not reported as ready', () => {
  const status = getArmStatus(getBirthDate(12), [buildOuting(MONDAY, undefined)], '2026-09-22');
  expect(status.state).toBe('uncounted');
});
