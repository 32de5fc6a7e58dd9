import fs from 'node:fs';
import { getDeviceModelPaths, installModel, MODEL_BYTES } from '../../test/coachFakes';
import { runModelDownload, waitForDownloadEnd, waitForState } from '../../test/storeState';
import { createDevice, launchStore } from '../../test/testDevice';

afterEach(() => jest.useRealTimers());

/** Returns a store whose download is stalled after two ranges. */
async function startStalledDownload(device) {
  device.rangeDownloader.stallFromByte = 2000;
  const store = await launchStore(device);
  await store.getState().startModelDownload();
  await waitForState(store, ({ settings }) => settings.modelBytesDone === 2000);
  return store;
}

async function startOfflineDownload(device) {
  device.rangeDownloader.isOffline = true;
  Object.assign(device.downloadPolicy, { firstRetryDelayMs: 1000, maxRetryDelayMs: 4000 });
  const store = await launchStore(device);
  jest.useFakeTimers();
  await store.getState().startModelDownload();
  await waitForState(store, ({ downloadStatus }) => downloadStatus.phase === 'offline');
  return store;
}

test('progress is stored in the settings', async () => {
  const device = await createDevice();
  const store = await startStalledDownload(device);
  await store.getState().pauseModelDownload();

  expect(await device.repositories.settings.load()).toMatchObject({
    modelState: 'downloading',
    modelBytesDone: 2000,
    isModelDownloadPaused: true,
  });
});

test('the model directory is excluded from backups', async () => {
  const device = await createDevice();
  await runModelDownload(await launchStore(device));

  expect(device.fileSystem.directoriesExcludedFromBackup).toContain(
    getDeviceModelPaths(device).directory,
  );
});

test('the partial file of another model is removed', async () => {
  const device = await createDevice();
  const { directory } = getDeviceModelPaths(device);
  fs.mkdirSync(directory);
  fs.writeFileSync(`${directory}/other.partial`, 'Outdated');
  await runModelDownload(await launchStore(device));

  expect(await device.fileSystem.listFileNames(directory)).toEqual([
    `${device.modelSource.sha256}.gguf`,
  ]);
});

test('starting twice downloads each range once', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  await Promise.all([runModelDownload(store), runModelDownload(store)]);

  expect(device.rangeDownloader.downloadRange).toHaveBeenCalledTimes(5);
});

test('too little storage fails before any request', async () => {
  const device = await createDevice();
  device.fileSystem.freeBytes = 100_000_000;
  const { downloadStatus } = await runModelDownload(await launchStore(device));

  expect(downloadStatus.failure).toEqual({ reason: 'storageFull', requiredBytes: 200_004_500 });
  expect(device.rangeDownloader.downloadRange).not.toHaveBeenCalled();
});

test('the error state shows when the database cannot store it', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  device.fileSystem.freeBytes = 0;
  device.database.simulateFullDisk();

  expect((await runModelDownload(store)).settings.modelState).toBe('error');
});

test('an unreadable file is a file error and keeps the progress', async () => {
  const device = await createDevice();
  jest.spyOn(device.fileHasher, 'computeSha256').mockRejectedValue(new Error('EIO'));
  const { downloadStatus, settings } = await runModelDownload(await launchStore(device));

  expect(downloadStatus.failure).toEqual({ reason: 'fileError' });
  expect(settings.modelBytesDone).toBe(MODEL_BYTES.length);
});

test('a range that resolves without its file is repeated', async () => {
  const device = await createDevice();
  device.rangeDownloader.downloadRange.mockResolvedValueOnce(206);

  expect((await runModelDownload(await launchStore(device))).settings.modelState).toBe('ready');
  expect(device.rangeDownloader.downloadRange).toHaveBeenCalledTimes(6);
});

test('the retry delay doubles up to its maximum', async () => {
  const device = await createDevice();
  const store = await startOfflineDownload(device);
  const attemptCounts = [];
  for (let second = 1; second <= 11; second += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    attemptCounts.push(device.rangeDownloader.downloadRange.mock.calls.length);
  }
  await store.getState().pauseModelDownload();

  expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4, 4, 4, 4, 5]);
});

test('a return to the foreground retries without waiting', async () => {
  const device = await createDevice();
  const store = await startOfflineDownload(device);
  device.rangeDownloader.isOffline = false;
  device.appLifecycle.setForeground(true);

  expect((await waitForDownloadEnd(store)).settings.modelState).toBe('ready');
});

test('a paused download stays paused after a restart', async () => {
  const device = await createDevice();
  await (await startStalledDownload(device)).getState().pauseModelDownload();

  expect((await launchStore(device)).getState().downloadStatus.phase).toBe('idle');
});

test('launch does not wait for the digest of a complete partial file', async () => {
  const device = await createDevice({ settings: { modelState: 'downloading' } });
  const { modelPath, partialPath } = getDeviceModelPaths(installModel(device));
  fs.renameSync(modelPath, partialPath);
  device.fileHasher.computeSha256 = () => new Promise(() => {});
  const store = await launchStore(device);
  const state = await waitForState(store, next => next.downloadStatus.phase === 'verifying');

  expect(state).toMatchObject({ launchStatus: 'ready', settings: { modelState: 'downloading' } });
});

test('a verified file becomes ready when the app was killed before storing that', async () => {
  const device = installModel(await createDevice({ settings: { modelState: 'downloading' } }));

  expect((await launchStore(device)).getState().settings.modelState).toBe('ready');
});

test('a ready model whose file has vanished is absent at launch', async () => {
  const device = await createDevice({ settings: { modelState: 'ready', modelBytesDone: 4500 } });

  expect((await launchStore(device)).getState().settings).toMatchObject({
    modelState: 'absent',
    modelBytesDone: 0,
  });
});

test('a model file that vanishes after launch is absent once the load fails', async () => {
  const device = installModel(await createDevice());
  const store = await launchStore(device);
  fs.rmSync(getDeviceModelPaths(device).modelPath);
  await store.getState().loadCoach();
  const state = await waitForState(store, ({ settings }) => settings.modelState !== 'ready');

  expect(state.settings.modelState).toBe('absent');
});

test('deleting during a download stops it and removes its files', async () => {
  const device = await createDevice();
  const store = await startStalledDownload(device);
  await store.getState().deleteModel();

  expect(fs.existsSync(getDeviceModelPaths(device).directory)).toBe(false);
  expect(await device.repositories.settings.load()).toMatchObject({
    modelState: 'absent',
    modelBytesDone: 0,
  });
});
