import { MAX_BACKUP_BYTES } from '../../src/storage/backup/backupFormat';
import {
  buildTrack,
  buildTrackedAnalysis,
  exportText,
  listFileNamesUnder,
} from '../../test/backupFiles';
import { createDevice, launchStore } from '../../test/testDevice';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

async function launchOn(devicePromise) {
  const device = await devicePromise;
  return { device, store: await launchStore(device) };
}

test('an export holds every player, with poses inline', async () => {
  const { device, store } = await launchOn(createTwoPlayerDevice());

  expect(JSON.parse(await exportText(device, store))).toMatchObject({
    format: 'inningbook-export',
    schemaVersion: 1,
    exportedAt: device.clock.now().toISOString(),
    profiles: [{ name: 'Riley' }, { name: 'Sam' }],
    formAnalyses: [buildTrack(), buildTrack()],
  });
});

test('analytics consent and model state are not exported', async () => {
  const { device, store } = await launchOn(createDevice({ settings: { analyticsEnabled: true } }));

  const { settings } = JSON.parse(await exportText(device, store));
  expect(Object.keys(settings).sort()).toEqual(['activeProfileId', 'theme', 'units']);
});

test('a large export is written in chunks of about one pose track', async () => {
  const track = buildTrack(300);
  const formAnalyses = Array.from({ length: 10 }, () => buildTrackedAnalysis());
  const tracks = new Map(formAnalyses.map(({ id }) => [id, track]));
  const { device, store } = await launchOn(createDevice({ formAnalyses, tracks }));
  const appendText = jest.spyOn(device.fileSystem, 'appendText');
  const text = await exportText(device, store);

  const chunkLengths = appendText.mock.calls.map(([, chunk]) => chunk.length);
  expect(Math.max(...chunkLengths)).toBeLessThan(2 * JSON.stringify(track).length);
  expect(JSON.parse(text).formAnalyses).toHaveLength(10);
});

test('a second export on one day replaces the first file', async () => {
  const { device, store } = await launchOn(createDevice());
  const firstText = await exportText(device, store);

  expect(await exportText(device, store)).toBe(firstText);
});

test('an export that an import would refuse for its size is not shared', async () => {
  const { device, store } = await launchOn(createDevice());
  jest.spyOn(device.fileSystem, 'getSize').mockResolvedValue(MAX_BACKUP_BYTES + 1);

  await expect(store.getState().exportData()).rejects.toThrow(/too large to restore/);
  expect(device.shareSheet.sharedFiles).toEqual([]);
  expect(listFileNamesUnder(device.fileSystem.cacheDirectory)).toEqual([]);
});

describe('an export that was just shared', () => {
  async function exportAndDeleteAll() {
    const device = await createDevice();
    const store = await launchStore(device);
    await store.getState().exportData();
    await store.getState().deleteAllData();
    return device;
  }

  test('outlives the deletion of all data, since the receiving app may still read it', async () => {
    const device = await exportAndDeleteAll();

    expect(listFileNamesUnder(device.fileSystem.cacheDirectory)).toHaveLength(1);
  });

  test('is removed at the launch after that deletion', async () => {
    const device = await exportAndDeleteAll();
    await launchStore(device);
    await new Promise(setImmediate);

    expect(listFileNamesUnder(device.fileSystem.cacheDirectory)).toEqual([]);
  });
});

test('a shared export is a success even if its date cannot be stored', async () => {
  const device = await createDevice();
  const store = await launchStore(device);
  device.database.simulateFullDisk();

  expect(await store.getState().exportData()).toBe('shared');
});
