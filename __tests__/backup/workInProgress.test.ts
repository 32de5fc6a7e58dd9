import { waitFor } from '@testing-library/react-native';
import { createDefaultOptions } from '../../src/analysis/clipRules';
import { buildBackupText, importText } from '../../test/backupFiles';
import { buildProfile } from '../../test/builders';
import { installModel } from '../../test/coachFakes';
import { listMediaFiles } from '../../test/formBuilders';
import { createDevice, launchStore } from '../../test/testDevice';

describe.each([
  ['an import', (device, store) => importText(device, store, buildBackupText())],
  ['deleting the profile', (_, store) => store.getState().deleteProfile(buildProfile())],
  ['deleting all data', (_, store) => store.getState().deleteAllData()],
])('%s', (_, action) => {
  test('stops a running analysis and leaves none of its rows or files', async () => {
    const device = await createDevice();
    const store = await launchStore(device);
    device.poseEstimator.pause();
    const { clip } = await store.getState().pickClip();
    await store.getState().addAnalysis(clip, createDefaultOptions(buildProfile(), clip.videoInfo));
    await store.getState().releaseClip(clip);
    await waitFor(() => expect(device.poseEstimator.requests).toHaveLength(1));
    await action(device, store);

    expect(store.getState().analysisProgress).toEqual({});
    expect(await device.repositories.notebook.loadAnalyses()).toEqual([]);
    expect(listMediaFiles(device)).toEqual([]);
  });

  test('discards a streaming answer', async () => {
    const device = installModel(await createDevice());
    const store = await launchStore(device);
    device.coachModel.pauseAtToken = 3;
    await store.getState().askCoach('What should I practise?');
    await waitFor(() => expect(store.getState().pendingAnswerText).not.toBe(''));
    await action(device, store);

    expect(store.getState().pendingAnswer).toBeNull();
    expect(await device.database.query('SELECT * FROM coachMessages')).toEqual([]);
  });
});
