import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { listFileNamesUnder, readStoredState } from '../../test/backupFiles';
import { installModel } from '../../test/coachFakes';
import {
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  selectOption,
} from '../../test/renderApp';
import { createDevice, createEmptyDevice } from '../../test/testDevice';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

const NAME_FIELD = 'Type the player’s name to confirm';

async function openSettings(devicePromise = createTwoPlayerDevice()) {
  const device = await renderApp(await devicePromise);
  await pressControl('Settings');
  return device;
}

async function openDeletion(name: string) {
  await pressControl(`Edit ${name}`);
  await pressControl('Delete player');
}

async function deletePlayer(name: string) {
  await openDeletion(name);
  enterText(NAME_FIELD, name);
  await pressControl('Delete for good');
  await screen.findByText(`Deleted ${name}`);
}

test('imperial units change what is shown and leave the stored height metric', async () => {
  const device = await openSettings(createDevice());
  await selectOption(/^Imperial/);
  await relaunchApp(device);
  await pressControl('Settings');

  expect(screen.getByText(/5 ft 7 in/)).toBeOnTheScreen();
  expect(await device.repositories.notebook.loadProfiles()).toMatchObject([{ heightCm: 170 }]);
});

test('a setting that fails to save says so and stays unchanged', async () => {
  const device = await openSettings();
  device.database.simulateFullDisk();
  await pressControl('Usage analytics', 'switch');

  expect(await screen.findByText('That didn’t save')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Usage analytics' })).not.toBeChecked();
});

test('the analytics toggle stores the opt-in', async () => {
  const device = await openSettings();
  await pressControl('Usage analytics', 'switch');

  expect(await device.repositories.settings.load()).toMatchObject({ analyticsEnabled: true });
});

test('an added player is listed', async () => {
  await openSettings();
  await pressControl('Add player');
  enterText('Name', 'Jo');
  enterText('Height (cm)', '140');
  await pressControl('Save player');

  expect(screen.getByRole('button', { name: 'Edit Jo' })).toBeOnTheScreen();
});

test.each([
  ['', false],
  ['Rile', false],
  ['Sam', false],
  ['  rILEY ', true],
])('typing "%s" enables deleting Riley: %s', async (typedName, isEnabled) => {
  await openSettings();
  await openDeletion('Riley');
  enterText(NAME_FIELD, typedName);

  expect(
    screen.getByRole('button', { name: 'Delete for good', disabled: !isEnabled }),
  ).toBeOnTheScreen();
});

test.each([
  ['Riley', 'Sam'],
  ['Sam', 'Riley'],
])('after deleting %s, %s is the active player', async (deletedName, activeName) => {
  await openSettings();
  await deletePlayer(deletedName);
  await pressControl('Back');

  expect(screen.getByRole('button', { name: `${activeName}, switch player` })).toBeOnTheScreen();
});

test('deleting the last player returns to the profile step', async () => {
  await openSettings(createDevice());
  await deletePlayer('Riley');

  expect(screen.getByText('Who’s playing?')).toBeOnTheScreen();
});

test('the coach model is deleted after confirmation', async () => {
  const device = await openSettings(createDevice().then(installModel));
  await pressControl('Delete coach model');
  expect(listFileNamesUnder(device.fileSystem.documentDirectory)).toHaveLength(1);
  await pressControl('Delete model');

  expect(await screen.findByText(/^Not downloaded/)).toBeOnTheScreen();
  expect(listFileNamesUnder(device.fileSystem.documentDirectory)).toEqual([]);
});

test.each([
  [{ modelState: 'downloading', isModelDownloadPaused: true }, 'Paused · 320 MB so far'],
  [{ modelState: 'error' }, 'Download stopped · 320 MB so far'],
])('an unfinished download shows its state and size (case %#)', async (settings, caption) => {
  await openSettings(createDevice({ settings: { ...settings, modelBytesDone: 320 * 1024 ** 2 } }));

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('deleting all data returns to the state of a fresh install', async () => {
  const device = await openSettings(
    createTwoPlayerDevice({
      settings: { units: 'imperial', analyticsEnabled: true },
      preferences: { theme: 'dark' },
    }).then(installModel),
  );
  await pressControl('Export data');
  device.clock.setTime('2026-09-27T11:00:00');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await screen.findByText('All data deleted');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await readStoredState(device)).toEqual(await readStoredState(await createEmptyDevice()));
  expect(listFileNamesUnder(device.fileSystem.cacheDirectory)).toEqual([]);
});

test('About shows the version of package.json and the Gemma notice', async () => {
  await openSettings();
  await pressControl('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/subject to the Gemma Terms of Use/)).toBeOnTheScreen();
});
