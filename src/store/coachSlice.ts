import type { SliceContext } from './types';

export type CoachSlice = {
  /** Stops an answer that is streaming for `profileId`, or for any profile, without storing it. */
  discardAnswer(profileId?: string): Promise<void>;
};

export const createCoachSlice: (context: SliceContext) => CoachSlice = () => ({
  discardAnswer: async () => {},
});
