import { screen, waitFor } from '@testing-library/react-native';
import { createDefaultOptions } from '../../src/analysis/clipRules';
import {
  buildBackupText,
  buildExportedAnalysis,
  buildTrack,
  exportText,
  importText,
  readStoredState,
} from '../../test/backupFiles';
import { openTab, pressControl, renderApp } from '../../test/renderApp';
import { buildPoseClip } from '../../test/skeletonBuilders';
import { createDevice, launchStore } from '../../test/testDevice';

const { frames } = buildPoseClip();
const { metrics } = buildExportedAnalysis();
const mapPoses = transform => ({ poses: frames.map(transform), frameTimestampsMs: undefined });

test('a clip analysed by the app survives export and import', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  const { clip } = await store.getState().pickClip();
  await store
    .getState()
    .addAnalysis(clip, createDefaultOptions(store.getState().activeProfile, clip.videoInfo));
  await store.getState().releaseClip(clip);
  await waitFor(() => expect(store.getState().analysisProgress).toEqual({}));
  await store.getState().removeOrphanedMedia();
  const { formAnalyses, poseTracks, fileNames } = await readStoredState(device);
  await importText(device, store, await exportText(device, store));

  expect(formAnalyses).toMatchObject([{ status: 'done' }]);
  expect(await readStoredState(device)).toMatchObject({ formAnalyses, poseTracks, fileNames });
});

test.each([
  ['a real swing', mapPoses(pose => pose)],
  ['one frame', { ...buildTrack(1), metrics: { ...metrics, peakFrame: 0 } }],
  ['equal timestamps', mapPoses(pose => ({ ...pose, t: 0 }))],
  ['negative timestamps', mapPoses(pose => ({ ...pose, t: pose.t - 9000 }))],
  ['no joints', mapPoses(pose => ({ ...pose, landmarks: [] }))],
  [
    'every joint at one point',
    mapPoses(({ t }) => ({ t, landmarks: Array(33).fill({ x: 0, y: 0, score: 1 }) })),
  ],
  ['a trim outside the frames', { range: { startMs: 9000, endMs: 9000 } }],
  ['a one-pixel video at 0 fps', { width: 1, height: 1, fps: 0, frameCount: 0 }],
])('an imported clip with %s plays as a skeleton', async (_, overrides) => {
  const device = await createDevice();
  const text = buildBackupText({ formAnalyses: [buildExportedAnalysis(overrides)] });
  await importText(device, await launchStore(device), text);
  await renderApp(device);
  await openTab('Form');
  await pressControl(/^Swing, /);

  expect(await screen.findByText(/the skeleton plays alone/)).toBeOnTheScreen();
  const drawnPaths = screen.UNSAFE_root.findAll(node => typeof node.props.d === 'string');
  expect(drawnPaths.map(node => node.props.d).join()).not.toMatch(/NaN|Infinity/);
});
