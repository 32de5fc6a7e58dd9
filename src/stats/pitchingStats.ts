import { OUTS_PER_INNING } from '../games/lines';
import type { PitchingCounts } from '../games/types';
import { formatRatio, type Ratio } from './ratio';

export type PitchingRate = 'era' | 'whip' | 'k9' | 'bb9' | 'kbb';

const OUTS_PER_NINE_INNINGS = 9 * OUTS_PER_INNING;

/** The digit after the point counts outs, not tenths: 20 outs is "6.2". */
export function formatInnings(outCount: number): string {
  return `${Math.floor(outCount / OUTS_PER_INNING)}.${outCount % OUTS_PER_INNING}`;
}

export function computePitchingRates(line: PitchingCounts): Record<PitchingRate, Ratio> {
  return {
    era: { numerator: OUTS_PER_NINE_INNINGS * line.er, denominator: line.outs },
    whip: { numerator: OUTS_PER_INNING * (line.bb + line.h), denominator: line.outs },
    k9: { numerator: OUTS_PER_NINE_INNINGS * line.so, denominator: line.outs },
    bb9: { numerator: OUTS_PER_NINE_INNINGS * line.bb, denominator: line.outs },
    kbb: { numerator: line.so, denominator: line.bb },
  };
}

export function formatPitchingRate(rate: Ratio): string {
  return formatRatio(rate, 2);
}

export function formatPitchingStats(line: PitchingCounts): Record<PitchingRate | 'ip', string> {
  const rates = computePitchingRates(line);
  return {
    ip: formatInnings(line.outs),
    era: formatPitchingRate(rates.era),
    whip: formatPitchingRate(rates.whip),
    k9: formatPitchingRate(rates.k9),
    bb9: formatPitchingRate(rates.bb9),
    kbb: formatPitchingRate(rates.kbb),
  };
}
