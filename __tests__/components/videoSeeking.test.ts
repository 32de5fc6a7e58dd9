import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPlayback } from '../../src/components/form/playback';
import { useVideoSeeking } from '../../src/components/form/useVideoSeeking';

const TIMESTAMPS_MS = [0, 33.4, 66.8, 100.2];

/** Starts with the seek to frame 1 pending. */
function renderSeeking() {
  const playback = createPlayback({ timestampsMs: TIMESTAMPS_MS, peakMs: TIMESTAMPS_MS[1] });
  const videoRef = { current: { seek: jest.fn() } };
  const { result } = renderHook(() => useVideoSeeking(playback, TIMESTAMPS_MS, videoRef));
  act(() => result.current.onLoad());
  const seekToFrame = index => act(() => playback.getState().seekToFrame(index));
  return { result, seek: videoRef.current.seek, seekToFrame };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['ios', 0.0501],
  ['android', 0.033],
])('on %s the frame at 33.4 ms is requested at %d s', (platform, expectedSeconds) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(renderSeeking().seek.mock.calls[0][0]).toBeCloseTo(expectedSeconds, 5);
});

test('the frames that a drag passes during a seek are skipped', () => {
  const { result, seek, seekToFrame } = renderSeeking();
  seekToFrame(2);
  seekToFrame(3);
  act(() => result.current.onSeek());

  expect(seek.mock.calls.map(([seconds]) => Math.round(seconds * 1000))).toEqual([50, 117]);
});

test('the overlay stays on the displayed frame until the seek ends or times out', () => {
  const { result, seekToFrame } = renderSeeking();
  act(() => result.current.onSeek());
  seekToFrame(3);
  expect(result.current.displayedIndex).toBe(1);

  act(() => jest.runOnlyPendingTimers());
  expect(result.current.displayedIndex).toBe(3);
});
