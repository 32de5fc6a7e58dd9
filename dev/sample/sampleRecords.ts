import type { CalendarDate } from '../../src/calendar/calendarDate';
import { EMPTY_BATTING_LINE } from '../../src/games/lines';
import { addOutcome, type Outcome } from '../../src/games/outcomes';
import type { BattingLine, Game, PitchingLine } from '../../src/games/types';
import type { DrillType, PracticeSession } from '../../src/practice/types';
import type { Random } from './random';

export type RecordKey = { id: string; profileId: string; date: CalendarDate };

// prettier-ignore
const OPPONENTS = [
  'Harbor Owls', 'Northside Millers', 'Red Pines', 'Eastgate Rail', 'Lakeview Herons', 'Cedar Foxes',
];
const NOTES = [
  'Stayed back on the curve!',
  'Late on the fastball all day.',
  'Grandpa came to watch.',
  'Windy. Two balls died at the track.',
];
const DRILLS: DrillType[] = ['tee', 'swing', 'throwing', 'batting', 'fielding', 'running', 'tee'];

/** How many of 100 plate appearances end in each outcome. */
// prettier-ignore
const OUTCOME_WEIGHTS: Record<Outcome, number> = {
  '1B': 18, '2B': 6, '3B': 1, HR: 2, BB: 10, Out: 42, K: 17, HBP: 2, SF: 1, SH: 1,
};
const WEIGHTED_OUTCOMES = Object.entries(OUTCOME_WEIGHTS).flatMap(([outcome, weight]) =>
  Array<Outcome>(weight).fill(outcome as Outcome),
);

function generateBattingLine(random: Random): BattingLine {
  const outcomes = Array.from({ length: random.nextInteger(3, 5) }, () =>
    random.pickOne(WEIGHTED_OUTCOMES),
  );
  const line = outcomes.reduce(addOutcome, EMPTY_BATTING_LINE);
  const timesOnBase = line.h - line.hr + line.bb + line.hbp;
  return {
    ...line,
    rbi: line.rbi + random.nextInteger(0, line.h),
    r: line.r + random.nextInteger(0, timesOnBase),
    sb: timesOnBase > 0 && random.nextFraction() < 0.2 ? 1 : 0,
  };
}

function generatePitchingLine(random: Random, teamScore: number, oppScore: number): PitchingLine {
  const outs = random.nextInteger(9, 17);
  const r = random.nextInteger(0, Math.min(4, oppScore));
  const h = random.nextInteger(Math.max(1, r), r + 4);
  const bb = random.nextInteger(0, 3);
  const isWin = teamScore > oppScore && outs >= 12;
  const isLoss = teamScore < oppScore && r > 1;
  return {
    outs,
    h,
    r,
    er: Math.max(0, r - random.pickOne([0, 0, 0, 1])),
    bb,
    so: random.nextInteger(2, 7),
    hbp: random.pickOne([0, 0, 0, 1]),
    hrAllowed: r > 2 ? random.nextInteger(0, 1) : 0,
    decision: isWin ? 'W' : isLoss ? 'L' : 'none',
    pitchCount: Math.round((outs + h + bb) * 3.4),
  };
}

export function generateGame(random: Random, key: RecordKey, isPitching: boolean): Game {
  const batting = generateBattingLine(random);
  const teamScore = Math.max(batting.rbi, batting.r) + random.nextInteger(1, 7);
  const oppScore = random.nextInteger(0, 8);
  return {
    ...key,
    createdAt: `${key.date}T12:00:00.000Z`,
    opponent: random.pickOne(OPPONENTS),
    category: random.pickOne(['youth', 'youth', 'school']),
    teamScore,
    oppScore,
    batting,
    pitching: isPitching ? generatePitchingLine(random, teamScore, oppScore) : null,
    note: random.nextFraction() < 0.2 ? random.pickOne(NOTES) : '',
  };
}

export function generateSession(random: Random, key: RecordKey): PracticeSession {
  const types = new Set([random.pickOne(DRILLS), random.pickOne(DRILLS)]);
  const items = [...types].map(type => ({
    type,
    minutes: 5 * random.nextInteger(2, 7),
    reps: type === 'tee' || type === 'swing' ? 10 * random.nextInteger(3, 10) : null,
    note: '',
  }));
  return {
    ...key,
    createdAt: `${key.date}T12:00:00.000Z`,
    items,
    totalMinutes: items.reduce((total, item) => total + item.minutes, 0),
  };
}
