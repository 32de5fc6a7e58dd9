import { computeFormMetrics } from '../../src/analysis/formMetrics';
import { estimatePoses } from '../../src/analysis/poseEstimation';
import { createFakePoseEstimator } from '../../test/fakePoseEstimator';
import { buildVideoInfo } from '../../test/fakeVideoDecoder';
import { buildLandmarks, buildPoseClip, PORTRAIT_SIZE } from '../../test/skeletonBuilders';

const OPTIONS = {
  kind: 'swing',
  heightCm: 170,
  wristSide: 'left',
  slowMotionFactor: 1,
  range: null,
  crop: null,
};

function createFixture(clip = {}, options = {}) {
  const estimator = createFakePoseEstimator();
  estimator.setClip(clip);
  const controller = new AbortController();
  const fractions = [];
  const request = {
    path: '/clip.mp4',
    videoInfo: buildVideoInfo({ durationMs: clip.durationMs, frameRate: clip.frameRate }),
    options: { ...OPTIONS, ...options },
    onProgress: fraction => fractions.push(fraction),
    signal: controller.signal,
  };
  return { estimator, controller, fractions, request };
}

/** Wraps `estimator` so that `mapPose` alters the output of the dense pass. */
function alterDensePass(estimator, mapPose) {
  return {
    async run(segment, onProgress, signal) {
      const poses = await estimator.run(segment, onProgress, signal);
      return segment.maxFrameRate === null ? poses.map(mapPose) : poses;
    },
  };
}

test('a 30 fps clip takes one pass over every frame', async () => {
  const { estimator, request } = createFixture();
  await estimatePoses(estimator, request);
  expect(estimator.requests).toEqual([
    { path: '/clip.mp4', startMs: 0, endMs: 5000, maxFrameRate: null, crop: null },
  ]);
});

test('a 120 fps clip takes a coarse pass and a dense pass around the peak', async () => {
  const { estimator, request } = createFixture({ frameRate: 120 });
  await estimatePoses(estimator, request);
  expect(estimator.requests).toMatchObject([
    { startMs: 0, endMs: 5000, maxFrameRate: 30 },
    { startMs: 1800, endMs: 2900, maxFrameRate: null },
  ]);
});

test('slow motion scales the coarse frame rate and the dense range', async () => {
  const { estimator, request } = createFixture(
    { durationMs: 12_000, peakMs: 6000, slowMotionFactor: 4 },
    { slowMotionFactor: 4 },
  );
  await estimatePoses(estimator, request);
  expect(estimator.requests).toMatchObject([
    { maxFrameRate: 7.5 },
    { startMs: 3200, endMs: 7600, maxFrameRate: null },
  ]);
});

test('both passes keep to the range and the crop', async () => {
  const crop = { x: 0.1, y: 0.2, width: 0.5, height: 0.6 };
  const range = { startMs: 2200, endMs: 4800 };
  const { estimator, request } = createFixture({ frameRate: 120 }, { range, crop });
  await estimatePoses(estimator, request);
  expect(estimator.requests).toMatchObject([
    { ...range, crop },
    { startMs: 2200, endMs: 2900, crop },
  ]);
});

test('merged poses hold every frame near the peak and every fourth elsewhere, in order', async () => {
  const { estimator, request } = createFixture({ frameRate: 120 });
  const poses = await estimatePoses(estimator, request);
  const expectedTimestamps = request.videoInfo.frameTimestampsMs.filter(
    (t, index) => index % 4 === 0 || (t >= 1900 && t <= 2900),
  );
  expect(poses.map(pose => pose.t)).toEqual(expectedTimestamps);
});

test('two passes give the metrics of estimating every frame', async () => {
  const { estimator, request } = createFixture({ frameRate: 120 });
  const frames = await estimatePoses(estimator, request);
  const expected = computeFormMetrics(buildPoseClip({ frameRate: 120 }), OPTIONS);
  expect(computeFormMetrics({ ...PORTRAIT_SIZE, frames }, OPTIONS)).toMatchObject({
    maxTrunkTiltDeg: expect.closeTo(expected.maxTrunkTiltDeg, 1),
    maxHipShoulderSepDeg: expect.closeTo(expected.maxHipShoulderSepDeg, 1),
    swingSpeedKmh: expect.closeTo(expected.swingSpeedKmh, 1),
  });
});

test('the unsettled first frames of the dense pass are discarded', async () => {
  const { estimator, request } = createFixture({ frameRate: 120 });
  const unsettledEstimator = alterDensePass(estimator, (pose, index) =>
    index < 10 ? { ...pose, landmarks: buildLandmarks({ leftWristX: 0.5 }) } : pose,
  );
  expect(await estimatePoses(unsettledEstimator, request)).toEqual(
    await estimatePoses(estimator, request),
  );
});

test.each([
  ['another person', buildLandmarks({}, { centerX: 0.85 })],
  ['no one', []],
])('a dense pass that follows %s is discarded', async (_, landmarks) => {
  const { estimator, request } = createFixture({ frameRate: 120 });
  const divergingEstimator = alterDensePass(estimator, pose => ({ ...pose, landmarks }));
  expect(await estimatePoses(divergingEstimator, request)).toHaveLength(150);
});

test('the dense pass is skipped when the body is not visible', async () => {
  const { estimator, request } = createFixture({ frameRate: 120, validFraction: 0.4 });
  await estimatePoses(estimator, request);
  expect(estimator.requests).toHaveLength(1);
});

test('coordinates are rounded to four decimals and scores to two', async () => {
  const landmarks = [{ x: 0.123456, y: -0.98765432, score: 0.876 }];
  const estimator = { run: async () => [{ t: 0, landmarks }] };
  const [pose] = await estimatePoses(estimator, createFixture().request);
  expect(pose.landmarks).toEqual([{ x: 0.1235, y: -0.9877, score: 0.88 }]);
});

test('progress rises from 0 to 1 across both passes', async () => {
  const { estimator, request, fractions } = createFixture({ frameRate: 120 });
  await estimatePoses(estimator, request);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('aborting during the coarse pass rejects without a dense pass', async () => {
  const { estimator, request, controller } = createFixture({ frameRate: 120 });
  estimator.pause();
  const estimation = estimatePoses(estimator, request);
  controller.abort();
  await expect(estimation).rejects.toThrow('aborted');
  expect(estimator.requests).toHaveLength(1);
});

test('an estimator failure rejects', async () => {
  const { estimator, request } = createFixture();
  estimator.setError(new Error('Decoder failed.'));
  await expect(estimatePoses(estimator, request)).rejects.toThrow('Decoder failed.');
});
