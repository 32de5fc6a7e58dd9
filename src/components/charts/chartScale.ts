export type AxisScale = { min: number; max: number; ticks: number[] };

const STEP_MULTIPLIERS = [1, 2, 5, 10];
const TARGET_INTERVAL_COUNT = 3;

/** Returns round ticks that enclose the non-negative `values`, at least `minStep` apart. */
export function computeAxisScale(values: number[], minStep: number): AxisScale {
  const lowest = values.reduce((left, right) => Math.min(left, right), values[0] ?? 0);
  const highest = values.reduce((left, right) => Math.max(left, right), lowest);
  const exactStep = Math.max(minStep, (highest - lowest) / TARGET_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(factor => factor * magnitude >= exactStep) ?? 10);
  const padding = lowest === highest ? 1 : 0;
  const firstIndex = Math.max(0, Math.floor(lowest / step) - padding);
  const lastIndex = Math.ceil(highest / step) + padding;
  const ticks = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { min: firstIndex * step, max: lastIndex * step, ticks };
}
