import type { Clock } from '../platform/Clock';

export const clock: Clock = {
  now: () => new Date(),
};
