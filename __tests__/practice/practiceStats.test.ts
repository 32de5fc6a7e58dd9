import fc from 'fast-check';
import { addDays } from '../../src/calendar/calendarDate';
import {
  getCurrentWeekMinutes,
  getDrillTotals,
  getStreaks,
  getWeeklyAverage,
  getWeeklyTotals,
} from '../../src/practice/practiceStats';
import { buildSession } from '../../test/builders';

const TODAY = '2026-09-27';
const MONDAY = '2023-12-04';
const DAY_COUNT = 100;
const PROPERTY_OPTIONS = { seed: 1919, numRuns: 300 };

const buildSessionsOn = (dayOffsets: number[]) =>
  dayOffsets.map(offset => buildSession({ date: addDays(TODAY, offset) }));

test.each([
  ['no sessions', [], 0, 0],
  ['a run that ends today', [0, -1, -3], 2, 2],
  ['a run that ends yesterday', [-1, -2], 2, 2],
  ['a run that ended two days ago', [-2, -3, -4], 0, 3],
  ['several sessions on one day', [0, 0, 0], 1, 1],
  ['a session that travel put in the future', [1, 0], 1, 2],
])('streaks for %s', (_, dayOffsets, current, longest) => {
  expect(getStreaks(buildSessionsOn(dayOffsets), TODAY)).toEqual({ current, longest });
});

test('weeks start on Monday, and those without practice are 0', () => {
  const weeks = getWeeklyTotals(buildSessionsOn([0, -14]), TODAY, 3);

  expect(weeks).toMatchObject([
    { weekStart: '2026-09-07', totalMinutes: 30 },
    { weekStart: '2026-09-14', totalMinutes: 0 },
    { weekStart: '2026-09-21', totalMinutes: 30 },
  ]);
});

test.each([
  ['starts at the week of the first session', [0, -14], 20],
  ['covers every week when the first session is older', [0, -100], 3.75],
  ['is 0 without sessions', [], 0],
])('the weekly average %s', (_, dayOffsets, expectedMinutes) => {
  const sessions = buildSessionsOn(dayOffsets);

  expect(getWeeklyAverage(getWeeklyTotals(sessions, TODAY, 8), sessions)).toBe(expectedMinutes);
});

test('drill totals are summed across sessions, most minutes first', () => {
  const sessions = [
    buildSession({ type: 'tee', minutes: 20 }),
    buildSession({ type: 'running', minutes: 15 }),
    buildSession({ type: 'running', minutes: 15 }),
  ];

  expect(getDrillTotals(sessions)).toEqual([
    { type: 'running', minutes: 30 },
    { type: 'tee', minutes: 20 },
  ]);
});

describe('against a brute-force count over a new year and a leap day', () => {
  const dayIndex = fc.integer({ min: 0, max: DAY_COUNT - 1 });
  const entryList = fc.array(fc.record({ dayIndex, minutes: fc.integer({ min: 1, max: 600 }) }), {
    maxLength: 200,
    size: 'max',
  });
  const toSessions = entries =>
    entries.map(({ dayIndex, minutes }) =>
      buildSession({ date: addDays(MONDAY, dayIndex), minutes }),
    );

  test('streaks agree', () => {
    fc.assert(
      fc.property(entryList, dayIndex, (entries, todayIndex) => {
        const runLengths = [];
        for (let index = 0; index < DAY_COUNT; index += 1) {
          const hasSession = entries.some(entry => entry.dayIndex === index);
          runLengths.push(hasSession ? (runLengths[index - 1] ?? 0) + 1 : 0);
        }

        expect(getStreaks(toSessions(entries), addDays(MONDAY, todayIndex))).toEqual({
          current: runLengths[todayIndex] || (runLengths[todayIndex - 1] ?? 0),
          longest: Math.max(...runLengths),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('weekly totals agree', () => {
    fc.assert(
      fc.property(entryList, dayIndex, (entries, todayIndex) => {
        const expectedTotals = Array(8).fill(0);
        for (const entry of entries) {
          const barIndex = 7 + Math.floor(entry.dayIndex / 7) - Math.floor(todayIndex / 7);
          if (barIndex >= 0 && barIndex < 8) expectedTotals[barIndex] += entry.minutes;
        }
        const sessions = toSessions(entries);
        const today = addDays(MONDAY, todayIndex);

        expect(getWeeklyTotals(sessions, today, 8).map(week => week.totalMinutes)).toEqual(
          expectedTotals,
        );
        expect(getCurrentWeekMinutes(sessions, today)).toBe(expectedTotals[7]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
