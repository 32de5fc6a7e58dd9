import { screen } from '@testing-library/react-native';
import { buildBackupText, offerDocument, readStoredState } from '../../test/backupFiles';
import { buildBatting, buildGame, buildProfile } from '../../test/builders';
import { pressControl, relaunchApp, renderApp } from '../../test/renderApp';
import { createEmptyDevice } from '../../test/testDevice';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

const BACKUP_TEXT = buildBackupText({
  profiles: [buildProfile({ name: 'Babe' })],
  games: [buildGame({ batting: buildBatting({ ab: 8, h: 3 }) })],
});

async function openSettings() {
  const device = await renderApp(await createTwoPlayerDevice());
  await pressControl('Settings');
  return device;
}

async function pickFile(text = BACKUP_TEXT) {
  const device = await openSettings();
  offerDocument(device, text);
  await pressControl('Import data');
  return device;
}

test('the date of the last export is shown, also after a relaunch', async () => {
  const device = await openSettings();
  await pressControl('Export data');
  expect(await screen.findByText('Backup exported')).toBeOnTheScreen();
  device.clock.setTime('2026-09-28T10:00:00');
  await relaunchApp(device);
  await pressControl('Settings');

  expect(screen.getByText('Last export: Yesterday')).toBeOnTheScreen();
});

test('a dismissed share sheet shows no success', async () => {
  const device = await openSettings();
  device.shareSheet.result = 'cancelled';
  await pressControl('Export data');

  expect(device.shareSheet.sharedFiles).toHaveLength(1);
  expect(screen.queryByText('Backup exported')).not.toBeOnTheScreen();
  expect(screen.getByText('No export yet')).toBeOnTheScreen();
});

test('an export on a full disk says so', async () => {
  const device = await openSettings();
  device.fileSystem.freeBytes = 0;
  await pressControl('Export data');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('the preview shows what the file holds and what it replaces', async () => {
  await pickFile();

  expect(await screen.findByLabelText('Games: 1 in the backup, 2 on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/deletes 2 videos/)).toBeOnTheScreen();
});

test('closing the preview changes nothing', async () => {
  const device = await pickFile();
  await pressControl('Close');

  expect(await readStoredState(device)).toEqual(
    await readStoredState(await createTwoPlayerDevice()),
  );
});

test('the current data can be exported from the preview', async () => {
  const device = await pickFile();
  await pressControl('Export my data first');

  expect(JSON.parse(device.shareSheet.sharedFiles[0].bytes).profiles).toMatchObject([
    { name: 'Riley' },
    { name: 'Sam' },
  ]);
  expect(screen.getByRole('button', { name: 'Replace my data' })).toBeEnabled();
});

test('replacing shows the players of the file', async () => {
  await pickFile();
  await pressControl('Replace my data');

  expect(await screen.findByRole('button', { name: 'Edit Babe' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit Riley' })).not.toBeOnTheScreen();
});

test('a failed import keeps the preview open with the reason', async () => {
  const device = await pickFile();
  device.database.simulateFullDisk();
  await pressControl('Replace my data');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('a refusal names the record and the field', async () => {
  await pickFile(
    buildBackupText({ games: [buildGame({ batting: buildBatting({ ab: 4, h: 5 }) })] }),
  );

  expect(await screen.findByText('Game 1 (26 Sep 2026, Harbor Owls) · Hits')).toBeOnTheScreen();
  expect(screen.getByText(/Hits \(5\) can’t be more than at-bats \(4\)/)).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const device = await pickFile('not JSON');
  offerDocument(device, BACKUP_TEXT);
  await pressControl('Choose another file');

  expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
});

test('a cancelled pick opens no sheet', async () => {
  await openSettings();
  await pressControl('Import data');

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('a backup restored from the welcome step opens Home with its totals', async () => {
  const device = await renderApp(await createEmptyDevice());
  offerDocument(device, BACKUP_TEXT);
  await pressControl('Restore from a backup');
  await pressControl('Replace my data');

  expect(await screen.findByRole('button', { name: 'Babe, switch player' })).toBeOnTheScreen();
  expect(screen.getAllByText('.375')[0]).toBeOnTheScreen();
});
