import {
  createClipTimeline,
  findDisplayedFrameIndex,
  findFrameAtPeakOffset,
  selectSequenceFrames,
  trimToOverlap,
} from '../../src/analysis/clipTimeline';
import { buildAnalysis } from '../../test/builders';

/** A 5 s clip at 50 fps, so that frame N is at N × 20 ms. */
function buildTimeline(peakMs, overrides = {}) {
  const frameTimestampsMs = Array.from({ length: 250 }, (_, index) => index * 20);
  const metrics = { ...buildAnalysis().metrics, peakFrame: 0 };
  const track = { poses: [{ t: peakMs, landmarks: [] }], frameTimestampsMs };
  return createClipTimeline(buildAnalysis({ metrics, ...overrides }), track);
}

test.each([
  ['from 0.5 s before the peak to 0.3 s after', buildTimeline(2000), [75, 83, 91, 99, 107, 115]],
  ['inside the start of the clip', buildTimeline(200), [0, 5, 10, 15, 20, 25]],
  ['inside the end of the clip', buildTimeline(4980), [224, 229, 234, 239, 244, 249]],
  [
    'in real time for slow motion',
    buildTimeline(3000, { slowMotionFactor: 4 }),
    [50, 82, 114, 146, 178, 210],
  ],
])('the sequence frames are evenly spaced %s', (_, timeline, expectedIndexes) => {
  expect(selectSequenceFrames(timeline)).toEqual(expectedIndexes);
});

test('a track without the peak pose has no timeline', () => {
  expect(createClipTimeline(buildAnalysis(), { poses: [], frameTimestampsMs: [0, 20] })).toBeNull();
});

test.each([
  [-5, 0],
  [30, 0],
  [33, 1],
  [500, 2],
])('at %d ms a player shows frame %d', (timeMs, expectedIndex) => {
  expect(findDisplayedFrameIndex([0, 33.3, 66.7], timeMs)).toBe(expectedIndex);
});

test('an offset from the peak is stretched in a slow-motion clip', () => {
  expect(findFrameAtPeakOffset(buildTimeline(2000, { slowMotionFactor: 8 }), -100)).toBe(60);
});

test('a comparison covers only the real time that both clips have around their peaks', () => {
  const { timestampsMs } = trimToOverlap(
    buildTimeline(2000),
    buildTimeline(4000, { slowMotionFactor: 4 }),
  );

  expect([timestampsMs[0], timestampsMs.at(-1)]).toEqual([1000, 2240]);
});
