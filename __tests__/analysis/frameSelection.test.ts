import { buildFrameTimestamps } from '../../dev/pose/frameTimestamps';
import { selectFrameTimestamps } from '../../src/analysis/frameSelection';

const SEGMENT = { path: '/clip.mp4', startMs: 0, endMs: 1000, maxFrameRate: null, crop: null };

test('the range includes both bounds', () => {
  const segment = { ...SEGMENT, startMs: 100, endMs: 300 };
  expect(selectFrameTimestamps([0, 100, 200, 300, 400], segment)).toEqual([100, 200, 300]);
});

test.each([30, 50, 120, 240])('a %d fps clip is thinned to 30 fps', frameRate => {
  const timestampsMs = buildFrameTimestamps(1000, frameRate);
  expect(selectFrameTimestamps(timestampsMs, { ...SEGMENT, maxFrameRate: 30 })).toHaveLength(30);
});

test('timestamps rounded to milliseconds lose no frame', () => {
  const timestampsMs = buildFrameTimestamps(1000, 30).map(Math.round);
  expect(selectFrameTimestamps(timestampsMs, { ...SEGMENT, maxFrameRate: 30 })).toEqual(
    timestampsMs,
  );
});
