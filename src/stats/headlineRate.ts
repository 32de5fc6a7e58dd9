import { formatBattingStats } from './battingStats';
import { formatPitchingStats } from './pitchingStats';
import type { StatTotals } from './totals';

/** ".368 AVG", or "3.38 ERA" without at-bats. `null` when neither is defined. */
export function formatHeadlineRate({ batting, pitching }: StatTotals): string | null {
  if (batting.ab > 0) return `${formatBattingStats(batting).avg} AVG`;
  return pitching.outs > 0 ? `${formatPitchingStats(pitching).era} ERA` : null;
}
