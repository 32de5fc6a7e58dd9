import type { Clock } from '../platform/Clock';

export type RecordIdentity = { id: string; createdAt: string };

/** Each `createdAt` is later than the one before, so records made in one millisecond keep their order. */
export function createIdentityGenerator(clock: Clock): () => RecordIdentity {
  let previousTimeMs = 0;
  return () => {
    const timeMs = Math.max(clock.now().getTime(), previousTimeMs + 1);
    previousTimeMs = timeMs;
    return {
      id: `${timeMs.toString(36)}-${Math.random().toString(36).slice(2, 10)}`,
      createdAt: new Date(timeMs).toISOString(),
    };
  };
}
