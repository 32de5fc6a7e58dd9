import { act, screen } from '@testing-library/react-native';
import { installModel } from '../../test/coachFakes';
import { openTab, pressControl, relaunchApp, renderApp } from '../../test/renderApp';
import { createDevice } from '../../test/testDevice';

async function startDownload(device) {
  await renderApp(device);
  await openTab('Coach');
  await pressControl('Set up the coach');
  await pressControl(/^Download \d/);
}

async function startStalledDownload() {
  const device = await createDevice();
  device.rangeDownloader.stallFromByte = 2000;
  await startDownload(device);
  await pressControl('Close');
  await screen.findByText('44%');
  return device;
}

const findComposer = () => screen.findByLabelText('Ask your coach');

test('the coach is off until the model is ready', async () => {
  await renderApp(await createDevice());
  await openTab('Coach');

  expect(screen.getByText('Picks your next drill')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ask your coach')).not.toBeOnTheScreen();
});

test('the sheet gives the size, the Wi-Fi advice and the terms before any request', async () => {
  const device = await createDevice();
  device.modelSource.sizeBytes = 1_629_509_152;
  await renderApp(device);
  await openTab('Coach');
  await pressControl('Set up the coach');

  expect(screen.getByRole('button', { name: 'Download 1.5 GB' })).toBeOnTheScreen();
  expect(screen.getByText(/Use Wi-Fi/)).toBeOnTheScreen();
  expect(screen.getByText(/subject to the Gemma Terms of Use/)).toBeOnTheScreen();
  expect(device.rangeDownloader.downloadRange).not.toHaveBeenCalled();
});

test('a finished download closes the sheet and opens the chat', async () => {
  await startDownload(await createDevice());

  expect(await findComposer()).toBeOnTheScreen();
  expect(screen.queryByText('Download your coach')).not.toBeOnTheScreen();
});

test('a paused download resumes after a restart when asked', async () => {
  const device = await startStalledDownload();
  await pressControl('Pause');
  device.rangeDownloader.stallFromByte = Infinity;
  await relaunchApp(device);
  await openTab('Coach');
  expect(screen.getByText('44%')).toBeOnTheScreen();
  await pressControl('Resume');

  expect(await findComposer()).toBeOnTheScreen();
});

test('an offline download finishes by itself while another tab is open', async () => {
  const device = await createDevice();
  device.rangeDownloader.isOffline = true;
  Object.assign(device.downloadPolicy, { firstRetryDelayMs: 600_000, maxRetryDelayMs: 600_000 });
  await startDownload(device);
  await pressControl('Close');
  await screen.findByText('No connection');
  await openTab('Games');
  device.rangeDownloader.isOffline = false;
  await act(async () => device.appLifecycle.setForeground(true));

  expect(await device.repositories.settings.load()).toMatchObject({ modelState: 'ready' });
});

test('cancelling a paused download returns to the start', async () => {
  await startStalledDownload();
  await pressControl('Pause');
  await pressControl('Cancel download');
  await pressControl('Remove download');

  expect(await screen.findByRole('button', { name: 'Set up the coach' })).toBeOnTheScreen();
});

test('too little storage says how much is needed', async () => {
  const device = await createDevice();
  device.fileSystem.freeBytes = 0;
  await startDownload(device);

  expect(await screen.findByText(/Not enough storage.*needs 0.3 GB free/)).toBeOnTheScreen();
});

test('a refused download can be retried', async () => {
  const device = await createDevice();
  device.rangeDownloader.statusCode = 403;
  await startDownload(device);
  await screen.findByText(/error 403/);
  device.rangeDownloader.statusCode = 206;
  await pressControl('Try again');

  expect(await findComposer()).toBeOnTheScreen();
});

test('the model is loaded when the tab opens, and not at launch', async () => {
  const device = await renderApp(installModel(await createDevice()));
  expect(device.coachModel.isLoaded()).toBe(false);
  await openTab('Coach');

  expect(device.coachModel.isLoaded()).toBe(true);
});
