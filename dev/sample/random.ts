export type Random = {
  /** In [0, 1). */
  nextFraction(): number;
  /** From `min` to `max`, inclusive. */
  nextInteger(min: number, max: number): number;
  pickOne<T>(values: readonly T[]): T;
};

/** A seeded linear congruential generator, so that the sample data is the same on every run. */
export function createRandom(seed: number): Random {
  let state = seed;
  function nextFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    pickOne: <T>(values: readonly T[]) => values[nextInteger(0, values.length - 1)] as T,
  };
}
