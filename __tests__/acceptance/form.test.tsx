import { screen, waitFor } from '@testing-library/react-native';
import { buildVideoInfo } from '../../test/fakeVideoDecoder';
import { buildClip } from '../../test/formBuilders';
import {
  analyzeClip,
  getSkeletonPath,
  getVideoSeconds,
  openClip,
  openSequenceSheet,
  pickClip,
} from '../../test/formScreens';
import { pressControl, renderAppWith } from '../../test/renderApp';
import { readExportedFrames } from '../../test/svgExport';

test('check 7: a 20 s video is rejected with a length message', async () => {
  const device = await renderAppWith();
  device.videoDecoder.setVideoInfo(buildVideoInfo({ durationMs: 20_000 }));
  await pickClip();

  expect(await screen.findByText('It runs 20.0 s, and the limit is 15 s.')).toBeOnTheScreen();
  expect(await device.database.query('SELECT id FROM formAnalyses')).toEqual([]);
});

test('check 8: a 5 s swing is analysed, with an overlay, frame steps and three metrics', async () => {
  const device = await renderAppWith();
  await analyzeClip();

  expect(await screen.findByText('Frame 76 of 150 · peak speed')).toBeOnTheScreen();
  expect(await device.database.query('SELECT status FROM formAnalyses')).toEqual([
    { status: 'done' },
  ]);
  expect(screen.getByRole('button', { name: /^Max trunk tilt: 20°/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Max hip–shoulder separation: 30°/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Swing speed \(estimate\): 3\d km\/h/ }),
  ).toBeOnTheScreen();

  const peakSkeleton = getSkeletonPath();
  const peakSeconds = getVideoSeconds();
  await pressControl('Next frame');
  expect(screen.getByText('Frame 77 of 150')).toBeOnTheScreen();
  expect(getVideoSeconds() - peakSeconds).toBeCloseTo(1 / 30);
  expect(getSkeletonPath()).not.toBe(peakSkeleton);

  await pressControl('Previous frame');
  expect(getSkeletonPath()).toBe(peakSkeleton);
});

test('check 9: saving the sequence photo puts a strip of six frames in the photo library', async () => {
  const device = await openClip(buildClip());
  await openSequenceSheet();
  await pressControl('Save to photos');

  await waitFor(() => expect(device.photoLibrary.savedImages).toHaveLength(1));
  expect(readExportedFrames(device.photoLibrary.savedImages[0])).toEqual([60, 65, 70, 74, 79, 84]);
});
