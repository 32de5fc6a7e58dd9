import {
  findFrameAtPeakOffset,
  getPeakOffset,
  type ClipTimeline,
} from '../../analysis/clipTimeline';
import { createPlayback, type Playback } from '../../components/form/playback';

/** A fraction of real time, whatever the filming speed of each clip. */
const COMPARISON_SPEED = 0.25;

/** Returns one playback for each timeline. The second follows the first, aligned at the peaks. */
export function createLinkedPlaybacks(
  timeline: ClipTimeline,
  otherTimeline: ClipTimeline,
): [Playback, Playback] {
  const playback = createPlayback(timeline, COMPARISON_SPEED * timeline.slowMotionFactor);
  const otherPlayback = createPlayback(
    otherTimeline,
    COMPARISON_SPEED * otherTimeline.slowMotionFactor,
  );
  playback.subscribe(({ frameIndex, isPlaying }, previous) => {
    // While both play, each overlay follows the position of its own video.
    if (isPlaying && previous.isPlaying) return;
    const otherFrameIndex = findFrameAtPeakOffset(
      otherTimeline,
      getPeakOffset(timeline, frameIndex),
    );
    otherPlayback.setState({ frameIndex: otherFrameIndex, isPlaying });
  });
  return [playback, otherPlayback];
}
