import { useEffect, type RefObject } from 'react';
import type { VideoRef } from 'react-native-video';
import { useStore } from 'zustand';
import { findDisplayedFrameIndex } from '../../analysis/clipTimeline';
import type { Playback } from './playback';

/** A position further than this outside the elapsed time dates from before the seek that starts playback. */
const MAX_DRIFT_MS = 250;

/** The overlay appears one display refresh after the position is read. */
const RENDER_LATENCY_MS = 17;

/**
 * Advances `playback` while it plays, and pauses it on the last frame. It follows the position of
 * the video, which includes any stall, or the wall clock when `videoRef` is empty.
 */
export function usePlaybackClock(
  playback: Playback,
  timestampsMs: number[],
  videoRef: RefObject<VideoRef | null>,
): void {
  const isPlaying = useStore(playback, state => state.isPlaying);
  const rate = useStore(playback, state => state.rate);

  useEffect(() => {
    if (!isPlaying) return;
    const startPositionMs = timestampsMs[playback.getState().frameIndex] ?? 0;
    const startedAtMs = Date.now();
    let isStopped = false;

    async function advance(): Promise<void> {
      const clockPositionMs = startPositionMs + (Date.now() - startedAtMs) * rate;
      const video = videoRef.current;
      const positionMs = video ? (await video.getCurrentPosition()) * 1000 : clockPositionMs;
      if (isStopped || !playback.getState().isPlaying) return;
      if (positionMs >= startPositionMs && positionMs <= clockPositionMs + MAX_DRIFT_MS) {
        const frameIndex = findDisplayedFrameIndex(
          timestampsMs,
          positionMs + RENDER_LATENCY_MS * rate,
        );
        playback.setState({ frameIndex, isPlaying: frameIndex < timestampsMs.length - 1 });
      }
      requestId = scheduleAdvance();
    }

    // A rejection means that the player was released, so playback cannot go on.
    const scheduleAdvance = (): number =>
      requestAnimationFrame(() => advance().catch(() => playback.setState({ isPlaying: false })));
    let requestId = scheduleAdvance();
    return () => {
      isStopped = true;
      cancelAnimationFrame(requestId);
    };
  }, [playback, timestampsMs, videoRef, isPlaying, rate]);
}
