/** An exact quotient of two non-negative integers. It is undefined when `denominator` is 0. */
export type Ratio = { numerator: number; denominator: number };

export const UNDEFINED_STAT = '—';

export function addRatios(left: Ratio, right: Ratio): Ratio {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function evaluateRatio({ numerator, denominator }: Ratio): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

/** Rounds half up in integers. `toFixed` rounds the binary value, and shows 19/80 as .237. */
export function formatRatio({ numerator, denominator }: Ratio, decimalCount: number): string {
  if (denominator === 0) return UNDEFINED_STAT;
  const scale = 10 ** decimalCount;
  const scaledValue = Math.floor((2 * numerator * scale + denominator) / (2 * denominator));
  const decimals = String(scaledValue % scale).padStart(decimalCount, '0');
  return `${Math.floor(scaledValue / scale)}.${decimals}`;
}
