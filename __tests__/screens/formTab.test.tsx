import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAnalysis, buildProfile } from '../../test/builders';
import { buildVideoInfo } from '../../test/fakeVideoDecoder';
import { buildClip, createDeviceWithClips, listMediaFiles } from '../../test/formBuilders';
import {
  analyzeClip,
  getStagePart,
  openClip,
  openNewestClip,
  performAction,
  pickClip,
} from '../../test/formScreens';
import {
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  renderAppWith,
  selectOption,
} from '../../test/renderApp';
import { loadNotebook } from '../../test/testDevice';

const LOW_FRAME_RATE = 'Low frame rate may reduce accuracy';
const waitForResult = () => screen.findByRole('button', { name: 'Sequence photo' });
const loadRow = async device => (await loadNotebook(device)).formAnalyses[0];

describe('the list', () => {
  test('the empty state says how to film', async () => {
    await renderAppWith();
    await openTab('Form');

    expect(screen.getByText('Stand side-on, whole body in view')).toBeOnTheScreen();
  });

  test('a filter hides the other kind', async () => {
    await renderAppWith({ formAnalyses: [buildAnalysis(), buildAnalysis({ kind: 'pitch' })] });
    await openTab('Form');
    await selectOption('Pitches');

    expect(screen.getAllByRole('button', { name: /^(Swing|Pitch), / })).toHaveLength(1);
  });

  test('speeds follow the units setting', async () => {
    await renderAppWith({ formAnalyses: [buildAnalysis()], settings: { units: 'imperial' } });
    await openTab('Form');

    expect(screen.getByText('about 30 mph')).toBeOnTheScreen();
  });

  test('three clips of one kind are charted, oldest first', async () => {
    const formAnalyses = [40, 44, 50].map(swingSpeedKmh =>
      buildAnalysis({ metrics: { ...buildAnalysis().metrics, swingSpeedKmh } }),
    );
    await renderAppWith({ formAnalyses });
    await openTab('Form');
    await selectOption('Trends');

    expect(
      screen.getByRole('img', { name: /from 40 km\/h on .* to 50 km\/h .* Average 45 km\/h/ }),
    ).toBeOnTheScreen();
  });

  test('two swings and a pitch are not charted', async () => {
    await renderAppWith({
      formAnalyses: ['swing', 'swing', 'pitch'].map(kind => buildAnalysis({ kind })),
    });
    await openTab('Form');

    expect(screen.queryByRole('radio', { name: 'Trends' })).not.toBeOnTheScreen();
  });

  test('deleting a clip removes its card and its files', async () => {
    const device = await openClip(buildClip());
    await pressControl('Delete clip');
    await pressControl('Delete');

    expect(await screen.findByRole('button', { name: 'Add your first clip' })).toBeOnTheScreen();
    expect(listMediaFiles(device)).toEqual([]);
  });
});

describe('adding a clip', () => {
  test('a denied permission links to the system settings, without opening the picker', async () => {
    const device = await renderAppWith();
    device.photoLibrary.permission = 'denied';
    await pickClip();
    await pressControl('Open settings');

    expect(device.photoLibrary.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(device.videoPicker.pickVideo).not.toHaveBeenCalled();
  });

  test.each([
    ['That file didn’t open', device => device.videoDecoder.setProbeError(new Error('No track.'))],
    ['Not enough storage', device => (device.fileSystem.freeBytes = 0)],
  ])('a refusal shows "%s"', async (title, arrange) => {
    arrange(await renderAppWith());
    await pickClip();

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('closing the options sheet removes the picked video', async () => {
    const device = await renderAppWith();
    await pickClip();
    await pressControl('Close');

    await waitFor(() => expect(listMediaFiles(device)).toEqual([]));
  });

  test('a failed insert keeps the sheet and the video for a retry', async () => {
    const device = await renderAppWith();
    await pickClip();
    device.database.simulateFullDisk();
    await pressControl('Analyse swing');
    await screen.findByText(/out of storage/);
    device.database.beforeWrite = () => {};
    await pressControl('Analyse swing');
    await waitForResult();

    expect(listMediaFiles(device)).toContain((await loadRow(device)).videoUri);
  });

  test('a 30 fps clip shows the low frame rate notice', async () => {
    const device = await renderAppWith();
    device.poseEstimator.pause();
    await analyzeClip();

    expect(await screen.findByText(LOW_FRAME_RATE)).toBeOnTheScreen();
  });

  test('a switch hitter who bats left leads with the right wrist', async () => {
    const device = await renderAppWith({ profiles: [buildProfile({ bats: 'S' })] });
    await pickClip();
    await selectOption('Left-handed');
    await pressControl('Analyse swing');
    await waitForResult();

    expect(await loadRow(device)).toMatchObject({ wristSide: 'right' });
  });

  test('only the marked range of a slow-motion clip is analysed', async () => {
    const device = await renderAppWith();
    await pickClip();
    await selectOption('4× slow');
    for (let step = 0; step < 3; step++) await performAction(/^Start of/, 'increment');
    await pressControl('Analyse swing');
    await waitForResult();

    expect(device.poseEstimator.requests[0]).toMatchObject({ startMs: 100 });
    expect(screen.getByText('Filmed at 120 fps · 4× slow motion')).toBeOnTheScreen();
  });
});

describe('progress and failure', () => {
  test('a cancelled analysis can be retried', async () => {
    const device = await renderAppWith();
    device.poseEstimator.pause();
    await analyzeClip();
    await screen.findByText('50%');
    await pressControl('Cancel');
    device.poseEstimator.resume();
    await pressControl('Try again');

    expect(await waitForResult()).toBeOnTheScreen();
  });

  test('a clip with under 60% valid frames fails with the filming advice', async () => {
    const device = await renderAppWith();
    device.poseEstimator.setClip({ validFraction: 0.55 });
    await analyzeClip();

    expect(
      await screen.findByText('Body not clearly visible; film the full body from the side'),
    ).toBeOnTheScreen();
  });

  test('a result that cannot be written shows as stopped', async () => {
    const device = await renderAppWith();
    device.poseEstimator.pause();
    await analyzeClip();
    await screen.findByText('50%');
    device.database.simulateFullDisk();
    await act(async () => device.poseEstimator.resume());

    expect(await screen.findByText(/The analysis stopped early/)).toBeOnTheScreen();
  });

  test('an interrupted analysis offers a retry after a launch on a full disk', async () => {
    const device = await createDeviceWithClips([buildClip({ status: 'running', metrics: null })]);
    device.database.simulateFullDisk();
    await renderApp(device);
    await openNewestClip();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('a failed analysis without its video offers no retry', async () => {
    await openClip(buildClip({ status: 'failed', metrics: null, videoUri: null }));

    expect(screen.getByText(/The video isn’t on this phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('a video plays after the app container has moved', async () => {
    const device = await renderAppWith();
    await analyzeClip();
    await waitForResult();
    const { fileSystem } = device;
    const movedDirectory = `${fileSystem.documentDirectory}-moved`;
    await fileSystem.move(fileSystem.documentDirectory, movedDirectory);
    fileSystem.documentDirectory = movedDirectory;
    await relaunchApp(device);
    await openNewestClip();

    expect(getStagePart('video').props.source.uri).toBe(
      `file://${movedDirectory}/media/${(await loadRow(device)).videoUri}`,
    );
  });

  test('15 s at 240 fps is stored, and its poses are read only by the detail screen', async () => {
    const device = await renderAppWith();
    const clip = { durationMs: 15_000, frameRate: 240 };
    device.videoDecoder.setVideoInfo(buildVideoInfo(clip));
    device.poseEstimator.setClip(clip);
    await analyzeClip();
    await waitForResult();

    const execute = jest.spyOn(await device.openDatabase(), 'execute');
    const countTrackQueries = () =>
      execute.mock.calls.filter(([sql]) => sql.includes('poseTracks')).length;
    await relaunchApp(device);
    await openTab('Form');
    await screen.findByTestId('thumbnail', { includeHiddenElements: true });
    expect(countTrackQueries()).toBe(0);

    await openNewestClip();
    expect(screen.getByText(/^Frame \d+ of 3600/)).toBeOnTheScreen();
    expect(countTrackQueries()).toBe(1);
  });
});
