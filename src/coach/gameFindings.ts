import type { Game } from '../games/types';
import { computeBattingRates, countSingles, formatBattingStats } from '../stats/battingStats';
import { computePitchingRates, formatInnings } from '../stats/pitchingStats';
import { evaluateRatio, type Ratio } from '../stats/ratio';
import { sumTotals, type StatTotals } from '../stats/totals';
import { formatCount } from '../text/textFormat';
import { DRILLS } from './drills';
import type { FindingRule } from './findings';
import { RECENT_GAME_COUNT } from './recentRecords';

const MIN_BATTING_GAME_COUNT = 5;
const MIN_PLATE_APPEARANCES = 20;
/** Walks and extra-base hits are rare, so their absence needs a larger sample. */
const MIN_PLATE_APPEARANCES_FOR_RARE_EVENTS = 30;
const MIN_OUTING_COUNT = 3;
const MIN_OUT_COUNT = 18;

const STRIKEOUT_RATE_RISE = 0.1;
const HIGH_STRIKEOUT_RATE = 0.3;
const LOW_AVERAGE = 0.2;
const LOW_EXTRA_BASE_HIT_RATE = 0.05;
const LOW_WALK_RATE = 0.04;
const HIGH_WALKS_PER_NINE = 5;

/** An undefined ratio becomes NaN, which fails every comparison. */
const toRate = (ratio: Ratio): number => evaluateRatio(ratio) ?? NaN;
const getStrikeoutRate = ({ batting }: StatTotals): number => batting.so / batting.pa;
const countExtraBaseHits = ({ batting }: StatTotals): number => batting.h - countSingles(batting);
const selectRecentGames = (games: Game[]): Game[] => games.slice(0, RECENT_GAME_COUNT);

function hasBattingSample(totals: StatTotals, minPlateAppearances: number): boolean {
  return (
    totals.battingGameCount >= MIN_BATTING_GAME_COUNT && totals.batting.pa >= minPlateAppearances
  );
}

function hasPitchingSample({ pitching }: StatTotals): boolean {
  return pitching.appearances >= MIN_OUTING_COUNT && pitching.outs >= MIN_OUT_COUNT;
}

/** True if the recent games are a sufficient sample for a batting or a pitching rule. */
export function hasGameSample(games: Game[]): boolean {
  const totals = sumTotals(selectRecentGames(games));
  return hasBattingSample(totals, MIN_PLATE_APPEARANCES) || hasPitchingSample(totals);
}

/** True if `condition` holds for `games`, and still holds with any one game left out. */
function isTrend(games: Game[], condition: (totals: StatTotals) => boolean): boolean {
  const subsets = games.map(omittedGame => games.filter(game => game !== omittedGame));
  return [games, ...subsets].every(subset => condition(sumTotals(subset)));
}

/** Returns the totals of the recent games if they are a sufficient sample and `condition` is a trend. */
function findBattingTrend(
  games: Game[],
  minPlateAppearances: number,
  condition: (totals: StatTotals) => boolean,
): StatTotals | null {
  const recentGames = selectRecentGames(games);
  const totals = sumTotals(recentGames);
  const isFound = hasBattingSample(totals, minPlateAppearances) && isTrend(recentGames, condition);
  return isFound ? totals : null;
}

function describeStrikeouts({ batting }: StatTotals): string {
  return `${batting.so} in ${batting.pa} trips to the plate`;
}

const findRisingStrikeouts: FindingRule = ({ games }) => {
  const earlier = sumTotals(selectRecentGames(games.slice(RECENT_GAME_COUNT)));
  if (!hasBattingSample(earlier, MIN_PLATE_APPEARANCES)) return null;
  const recent = findBattingTrend(
    games,
    MIN_PLATE_APPEARANCES,
    totals => getStrikeoutRate(totals) >= getStrikeoutRate(earlier) + STRIKEOUT_RATE_RISE,
  );
  return (
    recent && {
      evidence: `Strikeouts are rising: ${describeStrikeouts(recent)}, up from ${earlier.batting.so} in ${earlier.batting.pa}.`,
      drill: DRILLS.twoStrikeRounds,
    }
  );
};

const findFrequentStrikeouts: FindingRule = ({ games }) => {
  const recent = findBattingTrend(
    games,
    MIN_PLATE_APPEARANCES,
    totals => getStrikeoutRate(totals) >= HIGH_STRIKEOUT_RATE,
  );
  return (
    recent && {
      evidence: `Strikeouts are high: ${describeStrikeouts(recent)}.`,
      drill: DRILLS.twoStrikeRounds,
    }
  );
};

const findWalksAllowed: FindingRule = ({ games }) => {
  const recentGames = selectRecentGames(games);
  const totals = sumTotals(recentGames);
  if (!hasPitchingSample(totals)) return null;
  const { outs, bb } = totals.pitching;
  const isHigh = ({ pitching }: StatTotals): boolean =>
    toRate(computePitchingRates(pitching).bb9) >= HIGH_WALKS_PER_NINE;
  if (!isTrend(recentGames, isHigh)) return null;
  return {
    evidence: `Walks allowed are high: ${bb} in ${formatInnings(outs)} innings.`,
    drill: DRILLS.targetPitching,
  };
};

const findLowAverage: FindingRule = ({ games }) => {
  const recent = findBattingTrend(
    games,
    MIN_PLATE_APPEARANCES,
    ({ batting }) => toRate(computeBattingRates(batting).avg) < LOW_AVERAGE,
  );
  if (!recent) return null;
  const { batting } = recent;
  return {
    evidence: `Hits are scarce: ${batting.h} in ${formatCount(batting.ab, 'at-bat')} (${formatBattingStats(batting).avg}).`,
    drill: DRILLS.middleTee,
  };
};

const findFewExtraBaseHits: FindingRule = ({ games }) => {
  const recent = findBattingTrend(
    games,
    MIN_PLATE_APPEARANCES_FOR_RARE_EVENTS,
    totals => countExtraBaseHits(totals) / totals.batting.ab < LOW_EXTRA_BASE_HIT_RATE,
  );
  return (
    recent && {
      evidence: `Extra-base hits are rare: ${countExtraBaseHits(recent)} in ${formatCount(recent.batting.ab, 'at-bat')}.`,
      drill: DRILLS.gapTee,
    }
  );
};

const findFewWalks: FindingRule = ({ games }) => {
  const recent = findBattingTrend(
    games,
    MIN_PLATE_APPEARANCES_FOR_RARE_EVENTS,
    ({ batting }) => batting.bb / batting.pa < LOW_WALK_RATE,
  );
  return (
    recent && {
      evidence: `Walks are rare: ${recent.batting.bb} in ${recent.batting.pa} trips to the plate.`,
      drill: DRILLS.pitchTracking,
    }
  );
};

/** Most important first. */
export const GAME_RULES: FindingRule[] = [
  findRisingStrikeouts,
  findFrequentStrikeouts,
  findWalksAllowed,
  findLowAverage,
  findFewExtraBaseHits,
  findFewWalks,
];
