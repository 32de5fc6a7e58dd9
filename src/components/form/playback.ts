import { createStore, type StoreApi } from 'zustand';
import { getPeakFrameIndex, type ClipTimeline } from '../../analysis/clipTimeline';
import { clamp } from '../../analysis/geometry';

type PlaybackState = {
  frameIndex: number;
  isPlaying: boolean;
  /** File time per wall-clock time. */
  rate: number;
  /** Pauses on `frameIndex`, limited to the timeline. */
  seekToFrame(frameIndex: number): void;
  stepFrame(frameCount: number): void;
  /** Playing from the last frame restarts from the first. */
  togglePlaying(): void;
};

/** A store of its own, so that a frame change re-renders only the components that subscribe to it. */
export type Playback = StoreApi<PlaybackState>;

/** Starts paused on the peak. */
export function createPlayback(timeline: ClipTimeline, rate = 1): Playback {
  const lastIndex = timeline.timestampsMs.length - 1;
  return createStore<PlaybackState>((set, get) => ({
    frameIndex: getPeakFrameIndex(timeline),
    isPlaying: false,
    rate,
    seekToFrame: frameIndex =>
      set({ frameIndex: clamp(frameIndex, 0, lastIndex), isPlaying: false }),
    stepFrame: frameCount => get().seekToFrame(get().frameIndex + frameCount),
    togglePlaying: () =>
      set(({ isPlaying, frameIndex }) => ({
        isPlaying: !isPlaying,
        frameIndex: !isPlaying && frameIndex === lastIndex ? 0 : frameIndex,
      })),
  }));
}
