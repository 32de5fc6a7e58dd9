import type { Analytics } from '../platform/Analytics';

/** The default build has no analytics service, so every event is discarded. */
export const analytics: Analytics = {
  track: () => Promise.resolve(),
};
