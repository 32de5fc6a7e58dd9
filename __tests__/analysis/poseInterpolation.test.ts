import { getPoseAtTime } from '../../src/analysis/poseInterpolation';

const buildPose = (t, x) => ({ t, landmarks: [{ x, y: 1 - x, score: x }] });
const POSES = [
  buildPose(100, 0),
  buildPose(200, 1),
  { t: 300, landmarks: [] },
  buildPose(400, 0.25),
  buildPose(1000, 0.75),
];

test('interpolates between neighbouring poses', () => {
  expect(getPoseAtTime(POSES, 125)).toEqual([{ x: 0.25, y: 0.75, score: 0.25 }]);
});

test.each([
  [99.5, 0],
  [200, 1],
  [200.4, 1],
  [400, 3],
  [1000.5, 4],
])('returns the stored pose within a millisecond of %d ms', (timeMs, poseIndex) => {
  expect(getPoseAtTime(POSES, timeMs)).toBe(POSES[poseIndex].landmarks);
});

test.each([
  ['before the first pose', 50],
  ['after the last pose', 1050],
  ['at a frame without a pose', 300],
  ['next to a frame without a pose', 250],
  ['inside a long gap', 700],
])('returns null %s', (_, timeMs) => {
  expect(getPoseAtTime(POSES, timeMs)).toBeNull();
});

test('returns null without poses', () => {
  expect(getPoseAtTime([], 0)).toBeNull();
});
