import { addDays } from '../calendar/calendarDate';
import { getDrillTotals, getTotalMinutes, selectSessions } from '../practice/practiceStats';
import type { DrillType, PracticeSession } from '../practice/types';
import { DRILLS, type Drill } from './drills';
import type { FindingRule } from './findings';
import { getRecentPractice } from './recentRecords';

type PracticeArea = { name: string; types: DrillType[] };

const MIN_PRACTICE_DAY_COUNT = 4;
const MIN_PRACTICE_MINUTES = 120;
/** Rolling periods, so that a week that has just begun is no decline. */
const PERIOD_DAY_COUNT = 14;
const DECLINE_SHARE = 0.5;
const DOMINANT_SHARE = 0.75;
const NEGLECTED_SHARE = 0.1;
const LOW_LIVE_BATTING_SHARE = 0.2;

const HITTING: PracticeArea = { name: 'hitting', types: ['swing', 'tee', 'batting'] };
const THROWING: PracticeArea = { name: 'throwing', types: ['throwing', 'pitching'] };
const FIELDING: PracticeArea = { name: 'fielding', types: ['fielding'] };
const FITNESS: PracticeArea = { name: 'fitness', types: ['running', 'strength'] };

function hasPracticeSample(sessions: PracticeSession[]): boolean {
  const dayCount = new Set(sessions.map(({ date }) => date)).size;
  return dayCount >= MIN_PRACTICE_DAY_COUNT && getTotalMinutes(sessions) >= MIN_PRACTICE_MINUTES;
}

function sumMinutes(sessions: PracticeSession[], types: DrillType[]): number {
  return getDrillTotals(sessions)
    .filter(({ type }) => types.includes(type))
    .reduce((sum, { minutes }) => sum + minutes, 0);
}

const findPracticeDecline: FindingRule = ({ practiceSessions, today }) => {
  const selectPeriod = (periodCount: number): PracticeSession[] =>
    selectSessions(
      practiceSessions,
      addDays(today, 1 - periodCount * PERIOD_DAY_COUNT),
      PERIOD_DAY_COUNT,
    );
  const earlierSessions = selectPeriod(2);
  const earlierMinutes = getTotalMinutes(earlierSessions);
  const recentMinutes = getTotalMinutes(selectPeriod(1));
  if (!hasPracticeSample(earlierSessions)) return null;
  if (recentMinutes >= earlierMinutes * DECLINE_SHARE) return null;
  return {
    evidence: `Practice has dropped: ${recentMinutes} minutes in the last ${PERIOD_DAY_COUNT} days, down from ${earlierMinutes}.`,
    drill: DRILLS.shortRoutine,
  };
};

const findUnbalancedPractice: FindingRule = context => {
  const { sessions } = getRecentPractice(context);
  if (!hasPracticeSample(sessions)) return null;
  const totalMinutes = getTotalMinutes(sessions);
  const area = [HITTING, THROWING, FIELDING, FITNESS].find(
    ({ types }) => sumMinutes(sessions, types) >= totalMinutes * DOMINANT_SHARE,
  );
  if (!area) return null;
  return {
    evidence: `Practice is lopsided: ${sumMinutes(sessions, area.types)} of ${totalMinutes} minutes were ${area.name}.`,
    drill: area === FIELDING ? DRILLS.middleTee : DRILLS.groundBalls,
  };
};

const findLittleLiveBatting: FindingRule = context => {
  const { sessions } = getRecentPractice(context);
  const hittingMinutes = sumMinutes(sessions, HITTING.types);
  const liveMinutes = sumMinutes(sessions, ['batting']);
  if (!hasPracticeSample(sessions) || hittingMinutes < MIN_PRACTICE_MINUTES) return null;
  if (liveMinutes >= hittingMinutes * LOW_LIVE_BATTING_SHARE) return null;
  return {
    evidence: `Live batting is rare: ${liveMinutes} of ${hittingMinutes} hitting minutes.`,
    drill: DRILLS.softToss,
  };
};

function createNeglectRule(area: PracticeArea, drill: Drill): FindingRule {
  return context => {
    const { sessions } = getRecentPractice(context);
    const totalMinutes = getTotalMinutes(sessions);
    const areaMinutes = sumMinutes(sessions, area.types);
    if (!hasPracticeSample(sessions) || areaMinutes >= totalMinutes * NEGLECTED_SHARE) return null;
    return {
      evidence: `Your ${area.name} work is light: ${areaMinutes} of ${totalMinutes} practice minutes.`,
      drill,
    };
  };
}

/** Most important first. No rule asks for more throwing, since games already load the arm. */
export const PRACTICE_RULES: FindingRule[] = [
  findPracticeDecline,
  findUnbalancedPractice,
  findLittleLiveBatting,
  createNeglectRule(FIELDING, DRILLS.groundBalls),
  createNeglectRule(FITNESS, DRILLS.baseSprints),
];
