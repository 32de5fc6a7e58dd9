import type { BattingLine } from '../games/types';
import { addRatios, formatRatio, type Ratio } from './ratio';

export type BattingRate = 'avg' | 'obp' | 'slg' | 'ops' | 'woba';

/** The fixed wOBA weights, in hundredths so that the ratio stays exact. */
const WOBA_WEIGHTS = {
  walk: 69,
  hitByPitch: 72,
  single: 89,
  double: 127,
  triple: 162,
  homeRun: 210,
};
const WOBA_WEIGHT_SCALE = 100;

export function countSingles(line: BattingLine): number {
  return line.h - line.d2 - line.d3 - line.hr;
}

export function countTotalBases(line: BattingLine): number {
  return countSingles(line) + 2 * line.d2 + 3 * line.d3 + 4 * line.hr;
}

function computeWoba(line: BattingLine): Ratio {
  const unintentionalWalkCount = line.bb - line.ibb;
  return {
    numerator:
      WOBA_WEIGHTS.walk * unintentionalWalkCount +
      WOBA_WEIGHTS.hitByPitch * line.hbp +
      WOBA_WEIGHTS.single * countSingles(line) +
      WOBA_WEIGHTS.double * line.d2 +
      WOBA_WEIGHTS.triple * line.d3 +
      WOBA_WEIGHTS.homeRun * line.hr,
    denominator: WOBA_WEIGHT_SCALE * (line.ab + unintentionalWalkCount + line.sf + line.hbp),
  };
}

export function computeBattingRates(line: BattingLine): Record<BattingRate, Ratio> {
  const obp = {
    numerator: line.h + line.bb + line.hbp,
    denominator: line.ab + line.bb + line.hbp + line.sf,
  };
  const slg = { numerator: countTotalBases(line), denominator: line.ab };
  return {
    avg: { numerator: line.h, denominator: line.ab },
    obp,
    slg,
    ops: addRatios(obp, slg),
    woba: computeWoba(line),
  };
}

/** Three decimals without a leading zero: ".312", "1.000". */
export function formatBattingRate(rate: Ratio): string {
  return formatRatio(rate, 3).replace(/^0/, '');
}

export function formatBattingStats(line: BattingLine): Record<BattingRate, string> {
  const rates = computeBattingRates(line);
  return {
    avg: formatBattingRate(rates.avg),
    obp: formatBattingRate(rates.obp),
    slg: formatBattingRate(rates.slg),
    ops: formatBattingRate(rates.ops),
    woba: formatBattingRate(rates.woba),
  };
}
