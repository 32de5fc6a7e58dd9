import {
  BATTING_FIELDS,
  PITCHING_FIELDS,
  PITCHING_TOTAL_FIELDS,
  type BattingLine,
  type PitchingLine,
  type PitchingTotals,
} from './types';

export const OUTS_PER_INNING = 3;

function createZeroCounts<Field extends string>(fields: readonly Field[]): Record<Field, number> {
  return Object.fromEntries(fields.map(field => [field, 0])) as Record<Field, number>;
}

export const EMPTY_BATTING_LINE: BattingLine = createZeroCounts(BATTING_FIELDS);
export const EMPTY_PITCHING_LINE: PitchingLine = {
  ...createZeroCounts(PITCHING_FIELDS),
  decision: 'none',
};
export const EMPTY_PITCHING_TOTALS: PitchingTotals = createZeroCounts(PITCHING_TOTAL_FIELDS);

/** An invalid count also fills its section, so that it is reported and not dropped. */
export function isBattingFilled(line: BattingLine): boolean {
  return BATTING_FIELDS.some(field => line[field] !== 0);
}

export function isPitchingFilled(line: PitchingLine): boolean {
  return (
    PITCHING_FIELDS.some(field => line[field] !== 0) ||
    line.decision !== 'none' ||
    (line.pitchCount ?? 0) !== 0
  );
}

export function isPitchingTotalsFilled(totals: PitchingTotals): boolean {
  return Object.values(totals).some(count => count !== 0);
}
