import { computeFormMetrics, measureForm } from '../../src/analysis/formMetrics';
import { LANDMARK_INDEX } from '../../src/analysis/landmarks';
import { buildLandmarks, buildPoseClip, getSwingPosture, SWING } from '../../test/skeletonBuilders';

const OPTIONS = { kind: 'swing', heightCm: 170, wristSide: 'left' };
const PEAK_FRAME_INDEX = 75;
/** 3.2 statures/s × 1.7 m × 1.6 × 3.6 */
const SWING_SPEED_KMH = 31.33;

function expectSwingMetrics(clip, options = OPTIONS, slowMotionFactor = 1) {
  const metrics = computeFormMetrics(clip, options);
  expect(Math.abs(metrics.maxTrunkTiltDeg - SWING.tiltDeg)).toBeLessThan(1);
  expect(Math.abs(metrics.maxHipShoulderSepDeg - SWING.separationDeg)).toBeLessThan(1.5);
  expect(Math.abs(metrics.swingSpeedKmh / SWING_SPEED_KMH - 1)).toBeLessThan(0.06);
  const peakMs = clip.frames[metrics.peakFrame].t / slowMotionFactor;
  expect(Math.abs(peakMs - SWING.peakMs)).toBeLessThan(34);
}

function buildStaticClip(posture) {
  return buildPoseClip({ durationMs: 1000, getPosture: () => posture });
}

function removePoses(clip, shouldRemove) {
  const frames = clip.frames.map((frame, index) =>
    shouldRemove(frame, index) ? { ...frame, landmarks: [] } : frame,
  );
  return { ...clip, frames };
}

function overrideJoints(clip, jointNames, changes) {
  for (const { landmarks } of clip.frames) {
    for (const name of jointNames) Object.assign(landmarks[LANDMARK_INDEX[name]], changes);
  }
  return clip;
}

describe('known answers', () => {
  test.each([0, 30, -30])('a trunk at %d° from vertical gives its absolute tilt', tiltDeg => {
    const metrics = computeFormMetrics(buildStaticClip({ tiltDeg }), OPTIONS);
    expect(metrics.maxTrunkTiltDeg).toBeCloseTo(Math.abs(tiltDeg));
  });

  test.each([
    [25, 25],
    [-25, 25],
    [170, 10],
  ])('lines at %d° to each other give a separation of %d°', (separationDeg, expectedDeg) => {
    const metrics = computeFormMetrics(buildStaticClip({ separationDeg }), OPTIONS);
    expect(metrics.maxHipShoulderSepDeg).toBeCloseTo(expectedDeg);
  });

  test('speed is the wrist speed, scaled by height, times 1.6', () => {
    const clip = buildPoseClip({
      durationMs: 500,
      getPosture: t => ({ leftWristX: t / 500 - 0.5, rightWristX: t / 500 - 0.5 }),
    });
    const metrics = computeFormMetrics(clip, { ...OPTIONS, heightCm: 150 });
    expect(metrics.swingSpeedKmh).toBeCloseTo(2 * 1.5 * 3.6 * 1.6);
  });

  test('speed is measured at the wrist of wristSide', () => {
    const clip = buildPoseClip({ getPosture: t => ({ ...getSwingPosture(t), rightWristX: 0 }) });
    expect(computeFormMetrics(clip, { ...OPTIONS, wristSide: 'right' }).swingSpeedKmh).toBe(0);
  });

  test('a pitch has no speed', () => {
    const metrics = computeFormMetrics(buildPoseClip(), { ...OPTIONS, kind: 'pitch' });
    expect(metrics.swingSpeedKmh).toBeNull();
  });

  test('a pitch peaks with the throwing wrist, not the glove wrist', () => {
    const clip = buildPoseClip({
      getPosture: t => ({
        leftWristX: getSwingPosture(t, 1000).leftWristX,
        rightWristX: getSwingPosture(t).rightWristX / 2,
      }),
    });
    const metrics = computeFormMetrics(clip, { ...OPTIONS, kind: 'pitch', wristSide: 'right' });
    expect(metrics.peakFrame).toBe(PEAK_FRAME_INDEX);
  });

  test('separation is null when the shoulder line points at the camera', () => {
    const clip = buildStaticClip({ separationDeg: 60, shoulderWidth: 0.03 });
    expect(computeFormMetrics(clip, OPTIONS).maxHipShoulderSepDeg).toBeNull();
  });
});

describe('invariance', () => {
  test.each([
    ['portrait', {}],
    ['landscape', { width: 1920, height: 1080 }],
    ['square', { width: 1080, height: 1080 }],
    ['mirrored', { isMirrored: true }],
    ['distant', { staturePixels: 200 }],
    ['low-resolution', { width: 270, height: 480, staturePixels: 225 }],
    ['15 fps', { frameRate: 15 }],
    ['24 fps', { frameRate: 24 }],
    ['60 fps', { frameRate: 60 }],
    ['240 fps', { frameRate: 240 }],
  ])('a %s clip gives the known metrics', (_, clipOptions) => {
    expectSwingMetrics(buildPoseClip(clipOptions));
  });

  test('slow motion is measured in real time', () => {
    const clip = buildPoseClip({ durationMs: 14_000, getPosture: t => getSwingPosture(t / 4) });
    expectSwingMetrics(clip, { ...OPTIONS, slowMotionFactor: 4 }, 4);
  });

  test('a change of sample rate at the peak leaves the metrics unchanged', () => {
    const clip = buildPoseClip({ frameRate: 240 });
    const frames = clip.frames.filter(({ t }, index) => t > SWING.peakMs || index % 8 === 0);
    expectSwingMetrics({ ...clip, frames });
  });
});

describe('tracking errors', () => {
  test.each([0, 30, 65, 149])('an outlier in frame %d is ignored', frameIndex => {
    const clip = buildPoseClip();
    const outlier = { tiltDeg: 70, separationDeg: 80, leftWristX: 0.55, rightWristX: 0.55 };
    clip.frames[frameIndex].landmarks = buildLandmarks(outlier);
    expectSwingMetrics(clip);
  });

  test('bending down long before the swing is ignored', () => {
    const getPosture = t => ({ ...getSwingPosture(t), ...(t < 1000 && { tiltDeg: 75 }) });
    expectSwingMetrics(buildPoseClip({ getPosture }));
  });

  test('a switch from another person just before the peak adds no speed', () => {
    const clip = buildPoseClip({ width: 3840, height: 2160 });
    const bystander = buildLandmarks({}, { ...clip, centerX: 0.15 });
    clip.frames.slice(0, 71).forEach(frame => (frame.landmarks = bystander));
    expectSwingMetrics(clip);
  });

  test('a slower movement nearer to the camera is not taken for the swing', () => {
    const clip = buildPoseClip({ staturePixels: 400 });
    for (const frame of clip.frames.slice(120)) {
      const wristX = getSwingPosture(frame.t, 4500).leftWristX / -2 + 0.2;
      const posture = { leftWristX: wristX, rightWristX: wristX };
      frame.landmarks = buildLandmarks(posture, { staturePixels: 1600 });
    }
    expectSwingMetrics(clip);
  });

  test('peakFrame counts frames without a pose', () => {
    const clip = removePoses(buildPoseClip(), ({ t }) => t < 1000);
    expect(computeFormMetrics(clip, OPTIONS).peakFrame).toBe(PEAK_FRAME_INDEX);
  });
});

describe('visibility', () => {
  test('exactly 60% valid frames is enough', () => {
    const clip = removePoses(buildPoseClip(), (_, index) => index >= 90);
    expect(computeFormMetrics(clip, OPTIONS)).not.toBeNull();
  });

  test('one frame under 60% gives null', () => {
    const clip = removePoses(buildPoseClip(), (_, index) => index >= 89);
    expect(computeFormMetrics(clip, OPTIONS)).toBeNull();
  });

  test('densely sampled valid frames do not outweigh a longer invalid period', () => {
    const clip = removePoses(buildPoseClip({ frameRate: 240 }), ({ t }) => t < 2000 || t > 3000);
    const frames = clip.frames.filter((frame, index) => frame.landmarks[0] || index % 8 === 0);
    expect(computeFormMetrics({ ...clip, frames }, OPTIONS)).toBeNull();
  });

  test('a hip that scores under 0.5 gives null', () => {
    const clip = overrideJoints(buildPoseClip(), ['leftHip'], { score: 0.49 });
    expect(computeFormMetrics(clip, OPTIONS)).toBeNull();
  });

  test('ankles below the image give null despite high scores', () => {
    const clip = overrideJoints(buildPoseClip(), ['leftAnkle', 'rightAnkle'], { y: 1.1 });
    expect(computeFormMetrics(clip, OPTIONS)).toBeNull();
  });

  test('one visible ankle is enough', () => {
    expectSwingMetrics(overrideJoints(buildPoseClip(), ['leftAnkle'], { score: 0.1 }));
  });

  test.each([0, 1, 2])('a clip of %d frames gives null', frameCount => {
    const clip = buildPoseClip();
    const frames = clip.frames.slice(0, frameCount);
    expect(computeFormMetrics({ ...clip, frames }, OPTIONS)).toBeNull();
  });

  test('a skeleton collapsed to one point gives null', () => {
    expect(computeFormMetrics(buildPoseClip({ staturePixels: 0 }), OPTIONS)).toBeNull();
  });
});

describe('measureForm', () => {
  test('locates the angle maxima to within a frame', () => {
    const measurement = measureForm(buildPoseClip(), OPTIONS);
    expect(Math.abs(measurement.maxSeparationPoseIndex - 72)).toBeLessThanOrEqual(1);
    expect(Math.abs(measurement.maxTiltPoseIndex - 78)).toBeLessThanOrEqual(1);
  });

  test('the wrist speed curve is highest at peakFrame', () => {
    const { metrics, wristSamples } = measureForm(buildPoseClip(), OPTIONS);
    const speeds = wristSamples.map(sample => sample.metersPerSecond);
    expect(speeds.indexOf(Math.max(...speeds))).toBe(metrics.peakFrame);
  });

  test('wrist samples are in file time and normalised coordinates', () => {
    const clip = buildPoseClip();
    const { wristSamples } = measureForm(clip, { ...OPTIONS, slowMotionFactor: 4 });
    const { t, landmarks } = clip.frames[PEAK_FRAME_INDEX];
    const { x, y } = landmarks[LANDMARK_INDEX.leftWrist];
    expect(wristSamples[PEAK_FRAME_INDEX]).toMatchObject({
      t,
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });
});
