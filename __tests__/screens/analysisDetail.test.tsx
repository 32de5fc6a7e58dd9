import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getMediaDirectory } from '../../src/storage/mediaDirectory';
import { buildAnalysis } from '../../test/builders';
import { buildClip, createDeviceWithClips } from '../../test/formBuilders';
import {
  getSkeletonPath,
  getStagePart,
  getVideoSeconds,
  openClip,
  openNewestClip,
  openSequenceSheet,
  performAction,
  waitForStrip,
} from '../../test/formScreens';
import { pressControl, renderApp, selectOption } from '../../test/renderApp';
import { readExportedFrames } from '../../test/svgExport';
import { launchStore } from '../../test/testDevice';

/** Presses Play, and runs one animation frame 100 ms later with the video, if any, at `videoSeconds`. */
async function playBriefly(videoSeconds?: number) {
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  if (videoSeconds) fireEvent(getStagePart('video'), 'playTo', videoSeconds);
  getTime.mockReturnValue(100);
  await act(async () => requestFrame.mock.lastCall[0](0));
  requestFrame.mockRestore();
  getTime.mockRestore();
}

describe('the player', () => {
  test('a step moves one video frame where only every fourth frame has a pose', async () => {
    const { analysis, track } = buildClip();
    const frameTimestampsMs = buildClip({ frameRate: 120 }).track.frameTimestampsMs;
    await openClip({ analysis, track: { ...track, frameTimestampsMs } });
    expect(screen.getByText('Frame 301 of 600 · peak speed')).toBeOnTheScreen();

    await pressControl('Next frame');
    expect(getVideoSeconds()).toBeCloseTo(301.5 / 120, 4);
  });

  test('a failed read of the poses can be retried', async () => {
    const device = await renderApp(await createDeviceWithClips([buildClip()]));
    jest
      .spyOn(await device.openDatabase(), 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await openNewestClip();
    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('a step does not re-render the metric cards', async () => {
    await openClip(buildClip());
    const getCardProps = () => screen.getByText('Max trunk tilt').props;
    const propsBeforeStep = getCardProps();
    await pressControl('Next frame');

    expect(getCardProps()).toBe(propsBeforeStep);
  });

  test('a screen reader adjusts the scrubber by one frame', async () => {
    await openClip(buildClip());
    await performAction('Frame', 'decrement');

    expect(screen.getByRole('adjustable', { name: 'Frame' })).toHaveAccessibilityValue({
      text: '75 of 150, 0.03 s before peak',
    });
  });

  test('playback follows the position of the video', async () => {
    await openClip(buildClip());
    await playBriefly(2.61);

    expect(screen.getByText('Frame 79 of 150')).toBeOnTheScreen();
  });

  test('playback ignores a position from before its seek', async () => {
    await openClip(buildClip());
    await playBriefly(5);

    expect(screen.getByText('Frame 76 of 150 · peak speed')).toBeOnTheScreen();
  });

  test('playback pauses on the last frame of the analysed range', async () => {
    await openClip(buildClip({ range: { startMs: 2000, endMs: 2600 } }));
    await playBriefly(2.7);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(screen.getByText('Frame 19 of 19')).toBeOnTheScreen();
  });

  test('the speed control reaches a quarter', async () => {
    await openClip(buildClip());
    await pressControl('Playback speed: normal');
    await pressControl('Playback speed: half');

    expect(getStagePart('video')).toHaveProp('rate', 0.25);
  });

  test('the Pose switch hides the skeleton and the trail', async () => {
    await openClip(buildClip());
    expect(getStagePart('wrist-trail')).toBeOnTheScreen();

    await pressControl('Pose', 'switch');
    expect(getStagePart('skeleton')).not.toBeOnTheScreen();
    expect(getStagePart('wrist-trail')).not.toBeOnTheScreen();
  });

  test('"Wrong person?" runs again on the framed part', async () => {
    const device = await openClip(buildClip());
    await pressControl('Wrong person?');
    await performAction(/^Box around the player/, 'Move right', 'img');
    await pressControl('Analyse swing');

    await waitFor(() => expect(device.poseEstimator.requests[0]?.crop).toMatchObject({ x: 0.25 }));
    expect(await screen.findByRole('button', { name: 'Sequence photo' })).toBeOnTheScreen();
  });
});

describe('metric cards', () => {
  test('a card jumps to the frame of its maximum', async () => {
    await openClip(buildClip());
    await pressControl(/^Max trunk tilt/);

    expect(screen.getByText(/^Frame (78|79|80) of 150$/)).toBeOnTheScreen();
  });

  test('the change is measured from the previous finished clip of the same kind', async () => {
    const buildWithTilt = (maxTrunkTiltDeg, overrides = {}) =>
      buildClip({ metrics: { ...buildAnalysis().metrics, maxTrunkTiltDeg }, ...overrides });
    await openClip([
      buildWithTilt(5),
      buildWithTilt(22.4),
      buildWithTilt(40, { kind: 'pitch' }),
      buildClip({ status: 'failed', metrics: null }),
      buildWithTilt(19.6),
    ]);

    expect(
      screen.getByRole('button', { name: 'Max trunk tilt: 20°, 2° less than last' }),
    ).toBeOnTheScreen();
  });

  test('a pitch has no speed', async () => {
    await openClip(buildClip({ kind: 'pitch' }));

    expect(screen.getAllByRole('button', { name: /^About / })).toHaveLength(2);
    expect(screen.queryByText(/Swing speed/)).not.toBeOnTheScreen();
  });

  test('an unmeasured separation is a dash with the reason', async () => {
    await openClip(
      buildClip({ metrics: { ...buildAnalysis().metrics, maxHipShoulderSepDeg: null } }),
    );

    expect(
      screen.getByRole('button', { name: /separation: —, Not visible from this angle/ }),
    ).toBeOnTheScreen();
  });

  test('the glossary states the limits of the speed', async () => {
    await openClip(buildClip());
    await pressControl('About swing speed');

    expect(screen.getByText(/It isn’t a bat sensor’s figure/)).toBeOnTheScreen();
  });
});

describe('an imported analysis', () => {
  test('the skeleton plays alone when the video file is gone', async () => {
    const device = await createDeviceWithClips([buildClip()]);
    await device.fileSystem.remove(getMediaDirectory(device.fileSystem));
    await renderApp(device);
    await openNewestClip();
    const peakSkeleton = getSkeletonPath();
    await playBriefly();

    expect(getSkeletonPath()).not.toBe(peakSkeleton);
    expect(getStagePart('video')).not.toBeOnTheScreen();
  });

  test('the metrics show without poses', async () => {
    await openClip({ analysis: buildAnalysis(), track: null });

    expect(
      screen.getByRole('button', { name: /^Swing speed \(estimate\): 48 km\/h/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sequence photo' })).not.toBeOnTheScreen();
  });

  test('a sequence photo of the skeleton can be saved without a video', async () => {
    const device = await openClip(buildClip({ videoUri: null }));
    await openSequenceSheet();
    await pressControl('Save to photos');

    await waitFor(() => expect(device.photoLibrary.savedImages).toHaveLength(1));
  });
});

describe('the sequence photo', () => {
  test('an adjusted frame is shared', async () => {
    const device = await openClip(buildClip());
    await openSequenceSheet();
    await selectOption('Picture 2');
    await pressControl('One frame later');
    await waitForStrip();
    await pressControl('Share');

    await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
    expect(readExportedFrames(device.shareSheet.sharedFiles[0].bytes)).toEqual([
      60, 66, 70, 74, 79, 84,
    ]);
  });

  test('deleting all data removes a shared photo from the cache', async () => {
    const device = await openClip(buildClip());
    await openSequenceSheet();
    await pressControl('Share');
    await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
    await (await launchStore(device)).getState().deleteAllData();

    expect(await device.fileSystem.exists(device.shareSheet.sharedFiles[0].path)).toBe(false);
  });

  test('the skeleton can be left out', async () => {
    await openClip(buildClip());
    await openSequenceSheet();
    expect(screen.getAllByTestId('skeleton')).toHaveLength(6);

    await pressControl('Skeleton', 'switch');
    expect(screen.queryAllByTestId('skeleton').length).toBe(0);
  });

  test('a denied permission saves nothing and explains why', async () => {
    const device = await openClip(buildClip());
    device.photoLibrary.permission = 'denied';
    await openSequenceSheet();
    await pressControl('Save to photos');

    expect(await screen.findByText(/to save the sequence photo/)).toBeOnTheScreen();
    expect(device.photoLibrary.savedImages).toEqual([]);
  });

  test('an export without data shows an error and saves nothing', async () => {
    const device = await openClip(buildClip());
    (await openSequenceSheet()).mockImplementation(callback => callback());
    await pressControl('Save to photos');

    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(device.photoLibrary.savedImages).toEqual([]);
  });

  test('a failed extraction can be retried', async () => {
    const device = await openClip(buildClip());
    device.videoDecoder.setExtractionError(new Error('The decoder failed.'));
    await pressControl('Sequence photo');
    await screen.findByText(/couldn’t be taken from the video/);
    device.videoDecoder.setExtractionError(null);
    await pressControl('Try again');
    await waitForStrip();

    expect(screen.getAllByTestId('sequence-image')).toHaveLength(6);
  });
});

describe('comparing two clips', () => {
  async function openComparison(clips, options = {}) {
    await openClip(clips, options);
    await pressControl('Compare swings');
    await pressControl(/, about /);
    await screen.findByRole('heading', { name: 'Compare' });
    await waitFor(() => expect(screen.queryByLabelText('Opening the clip')).not.toBeOnTheScreen());
  }

  test('one step moves both videos from their own peaks', async () => {
    await openComparison([buildClip({ peakMs: 1000 }), buildClip({ peakMs: 3000 })]);
    await pressControl('Next frame');

    // The detail screen's video is still mounted, at index 0.
    expect(getVideoSeconds(1)).toBeCloseTo(31.5 / 30, 4);
    expect(getVideoSeconds(2)).toBeCloseTo(91.5 / 30, 4);
  });

  test('the differences show in the chosen units, even without poses', async () => {
    const buildWithSpeed = swingSpeedKmh => ({
      analysis: buildAnalysis({ metrics: { ...buildAnalysis().metrics, swingSpeedKmh } }),
    });
    await openComparison([buildWithSpeed(48), buildWithSpeed(56)], {
      settings: { units: 'imperial' },
    });

    expect(
      screen.getByLabelText('Swing speed (estimate): from 30 mph to 35 mph, 5 mph faster'),
    ).toBeOnTheScreen();
  });
});
