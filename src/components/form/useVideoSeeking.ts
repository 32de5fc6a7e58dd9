import { useCallback, useEffect, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { VideoRef } from 'react-native-video';
import { useStore } from 'zustand';
import type { Playback } from './playback';

type VideoSeeking = {
  /** The frame that the video shows. It lags behind the requested frame during a seek. */
  displayedIndex: number;
  onLoad(): void;
  onSeek(): void;
};

/** A paused player does not report every seek. */
const SEEK_TIMEOUT_MS = 400;

/** Android shows the first frame at or after the target; other players, the frame that contains it. */
function getSeekSeconds(timestampsMs: number[], frameIndex: number): number {
  const timeMs = timestampsMs[frameIndex] ?? 0;
  if (Platform.OS === 'android') return Math.floor(timeMs) / 1000;
  const neighborMs = timestampsMs[frameIndex + 1] ?? timestampsMs[frameIndex - 1] ?? timeMs;
  return (timeMs + Math.abs(neighborMs - timeMs) / 2) / 1000;
}

/**
 * Keeps the video on the frame of `playback`, with one seek at a time: a player abandons a seek when
 * the next arrives, and would show nothing new during a drag.
 */
export function useVideoSeeking(
  playback: Playback,
  timestampsMs: number[],
  videoRef: RefObject<VideoRef | null>,
): VideoSeeking {
  const frameIndex = useStore(playback, state => state.frameIndex);
  const isPlaying = useStore(playback, state => state.isPlaying);
  const [isLoaded, setIsLoaded] = useState(false);
  const [seekedIndex, setSeekedIndex] = useState<number | null>(null);
  const [pendingIndex, setPendingIndex] = useState<number | null>(null);

  const finishSeek = useCallback(() => {
    if (pendingIndex === null) return;
    setSeekedIndex(pendingIndex);
    setPendingIndex(null);
  }, [pendingIndex]);

  useEffect(() => {
    if (!isLoaded || !isPlaying) return;
    videoRef.current?.seek(getSeekSeconds(timestampsMs, playback.getState().frameIndex));
    // A player stops between frames, so clearing `seekedIndex` makes the next pause seek again.
    setSeekedIndex(null);
    setPendingIndex(null);
  }, [isLoaded, isPlaying, playback, timestampsMs, videoRef]);

  useEffect(() => {
    if (!isLoaded || isPlaying || pendingIndex !== null || seekedIndex === frameIndex) return;
    videoRef.current?.seek(getSeekSeconds(timestampsMs, frameIndex));
    setPendingIndex(frameIndex);
  }, [isLoaded, isPlaying, pendingIndex, seekedIndex, frameIndex, timestampsMs, videoRef]);

  useEffect(() => {
    if (pendingIndex === null) return;
    const timer = setTimeout(finishSeek, SEEK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingIndex, finishSeek]);

  return {
    displayedIndex: isPlaying || !videoRef.current ? frameIndex : (seekedIndex ?? frameIndex),
    onLoad: useCallback(() => setIsLoaded(true), []),
    onSeek: finishSeek,
  };
}
