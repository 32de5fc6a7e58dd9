import { interpolateNumber } from './geometry';

/** Every series is ascending by `t`, in ms, and can be unevenly spaced. */
type Timed = { t: number };

/** Returns the index of the first sample at or after `timeMs`, or `series.length` without one. */
function findLowerBound(series: readonly Timed[], timeMs: number): number {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((series[middle]?.t ?? Infinity) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the samples on either side of `timeMs` and its fractional position between them.
 * Both are the same sample on an exact match. Returns `null` outside the series.
 */
export function findNeighbors<T extends Timed>(
  series: readonly T[],
  timeMs: number,
): { previous: T; next: T; fraction: number } | null {
  const index = findLowerBound(series, timeMs);
  const next = series[index];
  if (next?.t === timeMs) return { previous: next, next, fraction: 0 };
  const previous = series[index - 1];
  if (!previous || !next) return null;
  return { previous, next, fraction: (timeMs - previous.t) / (next.t - previous.t) };
}

/** Returns the samples from `startMs` to `endMs` inclusive. */
export function sliceByTime<T extends Timed>(
  series: readonly T[],
  startMs: number,
  endMs: number,
): T[] {
  return series.filter(({ t }) => t >= startMs && t <= endMs);
}

/** Interpolates linearly between ranks. `fraction` is 0–1. Returns `NaN` for empty `values`. */
export function getPercentile(values: readonly number[], fraction: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const rank = (sorted.length - 1) * fraction;
  return interpolateNumber(
    sorted[Math.floor(rank)] ?? NaN,
    sorted[Math.ceil(rank)] ?? NaN,
    rank % 1,
  );
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}

/** Returns the first item with the largest value, or `null` for empty `items`. */
export function findMaximum<T>(items: readonly T[], getValue: (item: T) => number): T | null {
  let maximum: T | null = null;
  let maximumValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maximumValue) {
      maximum = item;
      maximumValue = value;
    }
  }
  return maximum;
}

/**
 * Returns the samples within `windowMs / 2` of `series[index]`, and at least three. The window has
 * equally many samples on each side, so its median does not shift where the sample rate changes.
 */
export function getCenteredWindow<T extends Timed>(
  series: readonly T[],
  index: number,
  windowMs: number,
): T[] {
  const center = Math.max(1, Math.min(index, series.length - 2));
  const getSpanMs = (radius: number): number =>
    (series[center + radius]?.t ?? Infinity) - (series[center - radius]?.t ?? -Infinity);
  let radius = 1;
  while (getSpanMs(radius + 1) <= windowMs) radius += 1;
  return series.slice(center - radius, center + radius + 1);
}

/** Absorbs the rounding of timestamps by containers, decoders and players. */
export const TIMESTAMP_TOLERANCE_MS = 1;
