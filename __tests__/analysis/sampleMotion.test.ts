import { buildSamplePoseClip, SAMPLE_PLAYER } from '../../dev/pose/sampleMotion';
import { computeFormMetrics } from '../../src/analysis/formMetrics';

const CONTACT_MS = 1400;

function measureSample(kind, variation = 0) {
  const clip = buildSamplePoseClip({ kind, variation });
  const { heightCm, wristSide } = SAMPLE_PLAYER;
  const metrics = computeFormMetrics(clip, { kind, heightCm, wristSide: wristSide[kind] });
  return { ...metrics, peakMs: clip.frames[metrics.peakFrame].t };
}

test.each(['swing', 'pitch'])('the sample %s peaks at contact or release', kind => {
  expect(Math.abs(measureSample(kind).peakMs - CONTACT_MS)).toBeLessThan(50);
});

test('each variation of the sample swing has a different speed', () => {
  const speeds = [0, 1, 2, 3].map(variation => measureSample('swing', variation).swingSpeedKmh);
  expect(new Set(speeds.map(Math.round)).size).toBe(4);
});
