import type { SliceContext } from './types';

export type AnalysisSlice = {
  /** At launch: marks unfinished analyses as failed, and removes orphaned media. */
  recoverAnalyses(): Promise<void>;
  /** Cancels the queued and running analyses of `profileId`, or of all profiles, and waits for them. */
  cancelAnalyses(profileId?: string): Promise<void>;
  /** Removes the media files that no analysis refers to. Never rejects. */
  removeOrphanedMedia(): Promise<void>;
};

export const createAnalysisSlice: (context: SliceContext) => AnalysisSlice = () => ({
  recoverAnalyses: async () => {},
  cancelAnalyses: async () => {},
  removeOrphanedMedia: async () => {},
});
