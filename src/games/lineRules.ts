import type { FieldErrors } from '../text/fieldErrors';
import { formatInteger } from '../text/textFormat';
import { OUTS_PER_INNING } from './lines';
import {
  BATTING_FIELDS,
  PITCHING_FIELDS,
  type BattingField,
  type BattingLine,
  type PitchingCounts,
  type PitchingField,
} from './types';

export function isCountInRange(value: number, maxCount: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= maxCount;
}

export function describeCountRange(maxCount: number): string {
  return `Enter a whole number from 0 to ${formatInteger(maxCount)}.`;
}

/** A range error replaces a consistency error on the same field. */
export function findBattingErrors(line: BattingLine, maxCount: number): FieldErrors<BattingField> {
  const errors: FieldErrors<BattingField> = {};
  if (line.ab > line.pa) {
    errors.ab = `At-bats (${line.ab}) can’t be more than plate appearances (${line.pa}).`;
  }
  const extraBaseHitCount = line.d2 + line.d3 + line.hr;
  if (extraBaseHitCount > line.h) {
    errors.h = `Hits (${line.h}) must include every double, triple and home run (${extraBaseHitCount}).`;
  }
  if (line.h > line.ab) errors.h = `Hits (${line.h}) can’t be more than at-bats (${line.ab}).`;
  if (line.ibb > line.bb) {
    errors.ibb = `Intentional walks (${line.ibb}) can’t be more than walks (${line.bb}).`;
  }
  for (const field of BATTING_FIELDS) {
    if (!isCountInRange(line[field], maxCount)) errors[field] = describeCountRange(maxCount);
  }
  return errors;
}

/** Inconsistencies that do not block a save: catcher's interference, for one, is a PA of no listed kind. */
export function findBattingWarnings(line: BattingLine): string[] {
  const warnings: string[] = [];
  const outcomeCount = line.ab + line.bb + line.hbp + line.sf + line.sh;
  if (line.ab <= line.pa && !Number.isNaN(outcomeCount) && outcomeCount !== line.pa) {
    warnings.push(`PA is ${line.pa}, but AB + BB + HBP + SF + SH is ${outcomeCount}.`);
  }
  if (line.h <= line.ab && line.h + line.so > line.ab) {
    warnings.push(`Hits and strikeouts add up to ${line.h + line.so}, but AB is ${line.ab}.`);
  }
  return warnings;
}

/** For `outs`, `maxCount` limits the whole innings. */
export function findPitchingErrors(
  line: PitchingCounts,
  maxCount: number,
): FieldErrors<PitchingField> {
  const errors: FieldErrors<PitchingField> = {};
  if (line.er > line.r) errors.er = `Earned runs (${line.er}) can’t be more than runs (${line.r}).`;
  for (const field of PITCHING_FIELDS) {
    const fieldMaximum = field === 'outs' ? (maxCount + 1) * OUTS_PER_INNING - 1 : maxCount;
    if (!isCountInRange(line[field], fieldMaximum)) {
      errors[field] =
        field === 'outs'
          ? `Enter 0 to ${formatInteger(maxCount)} whole innings.`
          : describeCountRange(maxCount);
    }
  }
  return errors;
}

/** Prefixes each key, as in `batting.h`, so that the errors of both lines fit in one map. */
export function prefixErrors<Prefix extends string, Field extends string>(
  prefix: Prefix,
  errors: FieldErrors<Field>,
): FieldErrors<`${Prefix}.${Field}`> {
  const entries = Object.entries(errors).map(([field, message]) => [`${prefix}.${field}`, message]);
  return Object.fromEntries(entries);
}
