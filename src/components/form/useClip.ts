import { useCallback, useState } from 'react';
import type { FinishedAnalysis } from '../../analysis/analysisStatus';
import { createClipTimeline, type ClipTimeline } from '../../analysis/clipTimeline';
import { useAppStore } from '../../store/useAppStore';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';

/** An imported analysis can lack its poses, its video, or both. */
export type Clip = { timeline: ClipTimeline | null; videoUri: string | null };

/** Loads once a mount: the poses change only in a new run, during which the analysis is not finished. */
export function useClip(initialAnalysis: FinishedAnalysis): AsyncValue<Clip> {
  const [analysis] = useState(initialAnalysis);
  const loadPoseTrack = useAppStore(state => state.loadPoseTrack);
  const findMediaUri = useAppStore(state => state.findMediaUri);
  const loadClip = useCallback(
    async () => ({
      timeline: createClipTimeline(analysis, await loadPoseTrack(analysis.id)),
      videoUri: await findMediaUri(analysis.videoUri),
    }),
    [analysis, loadPoseTrack, findMediaUri],
  );
  return useAsyncValue(loadClip);
}
