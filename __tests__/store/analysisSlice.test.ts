import { waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { createDefaultOptions } from '../../src/analysis/clipRules';
import { buildAnalysis, buildProfile, PROFILE_ID } from '../../test/builders';
import { buildVideoInfo } from '../../test/fakeVideoDecoder';
import { listMediaFiles, writeMediaFile } from '../../test/formBuilders';
import { createDevice, launchStore, loadNotebook } from '../../test/testDevice';

const SIBLING = buildProfile({ id: 'profile-2', createdAt: '2026-02-01T00:00:00.000Z' });
const CROP = { x: 0.1, y: 0.1, width: 0.5, height: 0.8 };

async function launch(options = {}) {
  const device = await createDevice({ profiles: [buildProfile(), SIBLING], ...options });
  const { getState } = await launchStore(device);
  return { device, getState };
}

async function addClip(getState) {
  const { clip } = await getState().pickClip();
  const options = createDefaultOptions(getState().activeProfile, clip.videoInfo);
  const analysis = await getState().addAnalysis(clip, options);
  await getState().releaseClip(clip);
  return analysis;
}

const waitForJobs = getState => waitFor(() => expect(getState().analysisProgress).toEqual({}));
const waitForRunCount = (device, count) =>
  waitFor(() => expect(device.poseEstimator.requests).toHaveLength(count));
const loadRows = async device => (await loadNotebook(device)).formAnalyses;
const loadStatuses = async device => (await loadRows(device)).map(row => row.status);

async function launchWithDoneAnalysis(options = {}) {
  const { device, getState } = await launch(options);
  await addClip(getState);
  await waitForJobs(getState);
  return { device, getState, analysis: getState().formAnalyses[0] };
}

async function launchWithRunningAnalysis() {
  const { device, getState } = await launch();
  device.poseEstimator.pause();
  const analysis = await addClip(getState);
  await waitForRunCount(device, 1);
  return { device, getState, analysis };
}

describe('picking', () => {
  test.each([
    [15_000, 'picked'],
    [15_015, 'picked'],
    [15_100, 'tooLong'],
  ])('a clip of %d ms has the outcome %s', async (durationMs, outcome) => {
    const { device, getState } = await launch();
    device.videoDecoder.setVideoInfo(buildVideoInfo({ durationMs }));

    expect(await getState().pickClip()).toMatchObject({ outcome });
  });

  test.each([
    ['tooLong', device => device.videoDecoder.setVideoInfo(buildVideoInfo({ durationMs: 20_000 }))],
    ['unreadable', device => device.videoDecoder.setProbeError(new Error('No video track.'))],
    ['unreadable', device => device.videoDecoder.setExtractionError(new Error('Bad frame.'))],
    ['storageFull', device => (device.fileSystem.freeBytes = 1000)],
  ])('the refusal %s leaves no file', async (outcome, arrange) => {
    const { device, getState } = await launch();
    arrange(device);

    expect(await getState().pickClip()).toMatchObject({ outcome });
    expect([
      ...listMediaFiles(device),
      ...fs.readdirSync(device.fileSystem.cacheDirectory),
    ]).toEqual([]);
  });

  test('the orphan sweep keeps the files of a clip that is being added', async () => {
    const { device, getState } = await launch();
    const { clip } = await getState().pickClip();
    await getState().removeOrphanedMedia();

    expect(listMediaFiles(device)).toEqual([clip.videoName, clip.thumbnailName]);
  });

  test('a sweep that read the rows before a clip was added keeps its video', async () => {
    const { device, getState } = await launch();
    const { clip } = await getState().pickClip();
    const sweep = getState().removeOrphanedMedia();
    await getState().addAnalysis(clip, createDefaultOptions(buildProfile(), clip.videoInfo));
    await Promise.all([sweep, getState().releaseClip(clip), waitForJobs(getState)]);

    expect(listMediaFiles(device)).toContain(clip.videoName);
  });
});

describe('running', () => {
  test('a done analysis keeps only its video, peak thumbnail and overlay', async () => {
    const { device, analysis } = await launchWithDoneAnalysis();
    const { videoUri, thumbnailUri } = analysis;

    await waitFor(() =>
      expect(listMediaFiles(device)).toEqual([videoUri, thumbnailUri, `${thumbnailUri}.json`]),
    );
  });

  test('completion is tracked', async () => {
    const { device } = await launchWithDoneAnalysis({ settings: { analyticsEnabled: true } });

    expect(device.analytics.track.mock.calls).toEqual([['analysis_completed']]);
  });

  test('a second analysis is queued until the first ends', async () => {
    const { device, getState } = await launchWithRunningAnalysis();
    await addClip(getState);
    expect(await loadStatuses(device)).toEqual(['queued', 'running']);

    device.poseEstimator.resume();
    await waitForJobs(getState);
    expect(await loadStatuses(device)).toEqual(['done', 'done']);
  });

  test('cancelling a queued analysis neither waits for the running one nor starts the next', async () => {
    const { device, getState } = await launchWithRunningAnalysis();
    const second = await addClip(getState);
    await addClip(getState);
    await getState().cancelAnalysis(second.id);

    expect(await loadStatuses(device)).toEqual(['queued', 'cancelled', 'running']);
  });

  test('cancelAnalyses leaves the analyses of other profiles running', async () => {
    const { device, getState } = await launchWithRunningAnalysis();
    await getState().switchProfile(SIBLING);
    await addClip(getState);
    await getState().cancelAnalyses(SIBLING.id);

    expect(await loadStatuses(device)).toEqual(['cancelled', 'running']);
  });

  test('deleting a running analysis leaves no row or file', async () => {
    const { device, getState, analysis } = await launchWithRunningAnalysis();
    await getState().deleteAnalysis(analysis);

    expect([await loadRows(device), getState().formAnalyses, listMediaFiles(device)]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('a run that ends after its profile was deleted stores nothing', async () => {
    const { device, getState } = await launchWithRunningAnalysis();
    await device.repositories.profiles.remove(PROFILE_ID);
    device.poseEstimator.resume();
    await waitForJobs(getState);

    expect(await loadRows(device)).toEqual([]);
  });

  test('a run that ends after a profile switch is stored with its own profile', async () => {
    const { device, getState } = await launchWithRunningAnalysis();
    await getState().switchProfile(SIBLING);
    device.poseEstimator.resume();
    await waitForJobs(getState);

    expect(await loadRows(device)).toMatchObject([{ profileId: PROFILE_ID, status: 'done' }]);
    expect(getState().formAnalyses).toEqual([]);
  });

  test('an estimator error fails the analysis', async () => {
    const { device, getState } = await launch();
    device.poseEstimator.setError(new Error('The decoder failed.'));
    await addClip(getState);
    await waitForJobs(getState);

    expect(await loadRows(device)).toMatchObject([{ failureReason: 'estimationFailed' }]);
  });

  test('a failed re-run keeps the previous result and reports why', async () => {
    const { device, getState, analysis } = await launchWithDoneAnalysis();
    device.poseEstimator.setClip({ validFraction: 0 });
    await getState().rerunAnalysis(analysis, { crop: CROP });
    await waitForJobs(getState);

    expect(await loadRows(device)).toEqual([analysis]);
    expect(getState().formAnalyses).toEqual([analysis]);
    expect(getState().rerunFailures[analysis.id]).toBe('bodyNotVisible');
  });

  test('a failed re-run keeps the video', async () => {
    const { device, getState, analysis } = await launchWithDoneAnalysis();
    device.poseEstimator.setClip({ validFraction: 0 });
    await getState().rerunAnalysis(analysis, { crop: CROP });
    await waitForJobs(getState);
    await getState().removeOrphanedMedia();

    expect(listMediaFiles(device)).toContain(analysis.videoUri);
  });

  test('a restart during a re-run keeps the previous result', async () => {
    const { device, getState, analysis } = await launchWithDoneAnalysis();
    device.poseEstimator.pause();
    await getState().rerunAnalysis(analysis, { crop: CROP });
    await waitForRunCount(device, 2);

    expect((await launchStore(device)).getState().formAnalyses).toEqual([analysis]);
  });

  test('a cancelled re-run restores the previous result', async () => {
    const { device, getState, analysis } = await launchWithDoneAnalysis();
    device.poseEstimator.pause();
    await getState().rerunAnalysis(analysis, { crop: CROP });
    await waitForRunCount(device, 2);
    await getState().cancelAnalysis(analysis.id);

    expect(await loadRows(device)).toEqual([analysis]);
  });
});

describe('launch', () => {
  test('unfinished analyses of every profile become failed', async () => {
    const { device } = await launch({
      formAnalyses: [
        buildAnalysis({ status: 'running', metrics: null }),
        buildAnalysis({ status: 'queued', metrics: null, profileId: SIBLING.id }),
      ],
    });
    const interrupted = { status: 'failed', failureReason: 'interrupted' };

    expect(await loadRows(device)).toMatchObject([interrupted, interrupted]);
  });

  test('nothing is written when every analysis is finished', async () => {
    const device = await createDevice({ formAnalyses: [buildAnalysis()] });
    device.database.beforeWrite = jest.fn();
    await launchStore(device);

    expect(device.database.beforeWrite).not.toHaveBeenCalled();
  });

  test('it does not wait for the orphan sweep', async () => {
    const device = await createDevice();
    writeMediaFile(device, 'orphan.mp4');
    device.fileSystem.listFileNames = () => new Promise(() => {});

    expect((await launchStore(device)).getState().launchStatus).toBe('ready');
  });

  test('only the files without a row are removed', async () => {
    const formAnalyses = [buildAnalysis({ profileId: SIBLING.id, videoUri: 'used.mp4' })];
    const device = await createDevice({ profiles: [buildProfile(), SIBLING], formAnalyses });
    writeMediaFile(device, 'orphan.mp4');
    writeMediaFile(device, 'used.mp4');
    await launchStore(device);

    await waitFor(() => expect(listMediaFiles(device)).toEqual(['used.mp4']));
  });
});
