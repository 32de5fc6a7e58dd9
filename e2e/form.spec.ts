import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { buildSamplePoseClip, SAMPLE_PLAYER } from '../dev/pose/sampleMotion';
import { getTorsoLength, toBodyFrames } from '../src/analysis/bodyFrames';
import { computeFormMetrics } from '../src/analysis/formMetrics';
import { getDistance } from '../src/analysis/geometry';
import { getMedian } from '../src/analysis/timeSeries';
import { expect, test } from './fixtures';
import { pickSampleClip, waitForAnalysis, waitForVideoFrames } from './formPreview';
import {
  completeOnboarding,
  expectAccessible,
  getControl,
  openTab,
  pressControl,
  waitForSheetsToClose,
} from './preview';

const TRUE_CLIP = buildSamplePoseClip();
const TRUE_FRAMES = toBodyFrames(TRUE_CLIP, 1);
const LIMB_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'].flatMap(joint => [
  `left${joint}`,
  `right${joint}`,
]);

/** As a fraction of the torso's length. */
const MAX_MEDIAN_JOINT_ERROR = 0.15;
const STRIP_FRAME_COUNT = 6;

async function downloadWith(page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressControl(page, buttonName);
  return readFileSync(await (await download).path());
}

/** Measures the drawn skeleton against the true joints of the frame that the video element shows. */
async function measureOverlayError(page) {
  const video = page.locator('video');
  const videoBox = await video.boundingBox();
  const timeMs = await video.evaluate(element => element.currentTime * 1000);
  const { path, origin } = await page
    .getByTestId('skeleton')
    .last()
    .evaluate(element => ({
      path: element.getAttribute('d'),
      origin: element.ownerSVGElement.getBoundingClientRect().toJSON(),
    }));
  const drawnPoints = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: ((origin.x + Number(x) - videoBox.x) / videoBox.width) * TRUE_CLIP.width,
    y: ((origin.y + Number(y) - videoBox.y) / videoBox.height) * TRUE_CLIP.height,
  }));
  const frame = TRUE_FRAMES.findLast(({ t }) => t <= timeMs);
  const errors = LIMB_JOINTS.map(name =>
    Math.min(...drawnPoints.map(point => getDistance(point, frame.joints[name]))),
  );
  return getMedian(errors) / getTorsoLength(frame);
}

/** Returns the grey pixels of each frame of the strip, without its border. */
async function readStripFrames(png: Buffer) {
  const { width, height } = await sharp(png).metadata();
  const pitch = Math.floor(width / STRIP_FRAME_COUNT);
  return Promise.all(
    Array.from({ length: STRIP_FRAME_COUNT }, (_, index) =>
      sharp(png)
        .extract({ left: index * pitch + 4, top: 4, width: pitch - 8, height: height - 8 })
        .greyscale()
        .raw()
        .toBuffer(),
    ),
  );
}

const countChangedPixels = (frame: Buffer, other: Buffer) =>
  frame.filter((value, index) => Math.abs(value - other[index]) > 32).length;

test('the real model analyses the drawn swing', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Form');
  await expectAccessible(page);
  await pickSampleClip(page);
  await expectAccessible(page);
  await pressControl(page, 'Analyse swing');
  await waitForAnalysis(page);
  await waitForVideoFrames(page);
  await expectAccessible(page);

  await test.step('the overlay lies on the body at the peak and after scrubbing', async () => {
    await expect.poll(() => measureOverlayError(page)).toBeLessThan(MAX_MEDIAN_JOINT_ERROR);
    const scrubber = getControl(page, 'Frame', 'slider');
    await scrubber.click({ position: { x: 2, y: 40 } });
    await pressControl(page, 'Next frame');
    await expect(scrubber).toHaveAttribute('aria-valuenow', '2');
    await expect
      .poll(() => page.locator('video').evaluate(video => video.currentTime))
      .toBeCloseTo(1.5 / 30);
    await expect.poll(() => measureOverlayError(page)).toBeLessThan(MAX_MEDIAN_JOINT_ERROR);
  });

  await test.step('playback runs to the last frame', async () => {
    await pressControl(page, 'Play');
    await expect(page.getByText('Frame 75 of 75')).toBeVisible();
  });

  await test.step('the saved strip holds six different, non-blank frames', async () => {
    await pressControl(page, 'Sequence photo');
    // Without the skeleton, only the video can make the frames differ.
    await pressControl(page, 'Skeleton', 'switch');
    await expect(getControl(page, 'Save to photos')).toBeEnabled();
    await expectAccessible(page);
    const frames = await readStripFrames(await downloadWith(page, 'Save to photos'));
    frames.forEach((frame, index) => {
      expect(new Set(frame).size).toBeGreaterThan(100);
      for (const other of frames.slice(index + 1)) {
        expect(countChangedPixels(frame, other)).toBeGreaterThan(frame.length * 0.01);
      }
    });
    await waitForSheetsToClose(page);
  });

  await pressControl(page, 'Back');
  await expectAccessible(page);
  await openTab(page, 'Home');
  await pressControl(page, 'Settings');
  const [analysis] = JSON.parse(String(await downloadWith(page, 'Export data'))).formAnalyses;

  await test.step('the joints match the drawing', () => {
    const frames = toBodyFrames({ ...analysis, frames: analysis.poses }, 1);
    const errors = frames.flatMap(({ poseIndex, joints }) => {
      const trueFrame = TRUE_FRAMES[poseIndex];
      return LIMB_JOINTS.map(
        name => getDistance(joints[name], trueFrame.joints[name]) / getTorsoLength(trueFrame),
      );
    });
    expect(frames).toHaveLength(TRUE_FRAMES.length);
    expect(getMedian(errors)).toBeLessThan(MAX_MEDIAN_JOINT_ERROR);
  });

  await test.step('the metrics match those of the drawing', () => {
    const { heightCm, kind, metrics } = analysis;
    const expected = computeFormMetrics(TRUE_CLIP, {
      kind,
      heightCm,
      wristSide: SAMPLE_PLAYER.wristSide.swing,
    });
    const getError = key => Math.abs(metrics[key] - expected[key]);
    expect(getError('maxTrunkTiltDeg')).toBeLessThan(5);
    expect(getError('maxHipShoulderSepDeg')).toBeLessThan(8);
    expect(getError('swingSpeedKmh')).toBeLessThan(expected.swingSpeedKmh * 0.25);
    expect(getError('peakFrame')).toBeLessThanOrEqual(2);
  });
});
