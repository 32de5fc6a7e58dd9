import { MAX_BACKUP_BYTES } from '../../src/storage/backup/backupFormat';
import {
  buildBackupText,
  buildExportedAnalysis,
  buildTrack,
  exportText,
  importText,
  listFileNamesUnder,
  offerDocument,
  readStoredState,
} from '../../test/backupFiles';
import { buildBatting, buildGame } from '../../test/builders';
import { listMediaFiles, writeMediaFile } from '../../test/formBuilders';
import { createEmptyDevice, launchStore } from '../../test/testDevice';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

let device;
let store;

beforeEach(async () => {
  device = await createTwoPlayerDevice();
  store = await launchStore(device);
});

test.each([
  [
    'a file whose last game has H 5 and AB 4',
    buildBackupText({
      games: [buildGame(), buildGame({ batting: buildBatting({ ab: 4, h: 5 }) })],
    }),
  ],
  ['a truncated file', buildBackupText({ games: [buildGame()] }).slice(0, -30)],
])('%s changes nothing and leaves no copy', async (_, text) => {
  const oldState = await readStoredState(device);

  await expect(importText(device, store, text)).rejects.toThrow('Backup refused');
  expect(await readStoredState(device)).toEqual(oldState);
  expect(listFileNamesUnder(device.fileSystem.cacheDirectory)).toEqual([]);
});

test('a file above the size limit is refused before it is copied', async () => {
  const document = offerDocument(device, buildBackupText(), MAX_BACKUP_BYTES + 1);

  await expect(store.getState().pickBackup()).rejects.toThrow(/larger than any/);
  expect(document.copyToCache).not.toHaveBeenCalled();
});

test('a file of unreported size above the limit is refused before it is read', async () => {
  offerDocument(device, buildBackupText(), null);
  jest.spyOn(device.fileSystem, 'getSize').mockResolvedValue(MAX_BACKUP_BYTES + 1);
  const readText = jest.spyOn(device.fileSystem, 'readText');

  await expect(store.getState().pickBackup()).rejects.toThrow(/larger than any/);
  expect(readText).not.toHaveBeenCalled();
});

test('analytics consent and model state in a file are ignored', async () => {
  const settings = { theme: 'dark', analyticsEnabled: true, modelState: 'ready' };
  await importText(device, store, buildBackupText({ settings }));

  expect(await device.repositories.settings.load()).toMatchObject({
    analyticsEnabled: false,
    modelState: 'absent',
  });
});

test('videos that are still on this phone are kept', async () => {
  const { formAnalyses, fileNames } = await readStoredState(device);
  await importText(device, store, await exportText(device, store));

  expect(await readStoredState(device)).toMatchObject({ formAnalyses, fileNames });
});

test('videos are kept when the backup was re-exported by a phone without them', async () => {
  const { formAnalyses, fileNames } = await readStoredState(device);
  const otherDevice = await createEmptyDevice();
  const otherStore = await launchStore(otherDevice);
  await importText(otherDevice, otherStore, await exportText(device, store));
  await importText(device, store, await exportText(otherDevice, otherStore));

  expect(await readStoredState(device)).toMatchObject({ formAnalyses, fileNames });
});

test('an analysis without its video keeps its metrics and poses', async () => {
  const analysis = buildExportedAnalysis({ videoUri: 'elsewhere.mp4' });
  await importText(device, store, buildBackupText({ formAnalyses: [analysis] }));

  expect(store.getState().formAnalyses).toMatchObject([
    { videoUri: null, metrics: analysis.metrics },
  ]);
  expect(await device.repositories.formAnalyses.loadTrack(analysis.id)).toEqual(buildTrack());
});

test('a file that two analyses name stays with the one that owns it on this phone', async () => {
  const formAnalyses = ['copy', 'sam-clip'].map(id =>
    buildExportedAnalysis({ id, videoUri: 'sam.mp4' }),
  );
  await importText(device, store, buildBackupText({ formAnalyses }));

  expect(await device.database.query('SELECT id, videoUri FROM formAnalyses ORDER BY id')).toEqual([
    { id: 'copy', videoUri: null },
    { id: 'sam-clip', videoUri: 'sam.mp4' },
  ]);
});

test('only the media files that the backup refers to remain', async () => {
  writeMediaFile(device, 'named.mp4');
  await importText(
    device,
    store,
    buildBackupText({ formAnalyses: [buildExportedAnalysis({ videoUri: 'named.mp4' })] }),
  );

  expect(listMediaFiles(device)).toEqual(['named.mp4']);
});

test('a failed reload after the commit shows the launch failure, not the old records', async () => {
  device.database.beforeWrite = sql => {
    if (sql === 'COMMIT') void device.database.query('DROP TABLE pastSeasons');
  };
  await importText(device, store, buildBackupText());

  expect(store.getState().launchStatus).toBe('failed');
});
