import { screen } from '@testing-library/react-native';
import { buildGame } from '../../test/builders';
import { expectStats } from '../../test/gameSheetDriver';
import { pressControl, renderApp } from '../../test/renderApp';
import { createDevice } from '../../test/testDevice';

test('a database that fails to open can be retried, with its records intact', async () => {
  const device = await createDevice({ games: [buildGame()] });
  device.database.openError = new Error('unable to open database file');
  await renderApp(device);
  expect(screen.getByText(/Its records are still on this phone/)).toBeOnTheScreen();

  device.database.openError = null;
  await pressControl('Try again');

  expectStats({ AVG: '.250' });
});

test('a database from a newer version asks for an update', async () => {
  const device = await createDevice();
  await device.database.query('PRAGMA user_version = 999');
  await renderApp(device);

  expect(screen.getByText(/update the app/)).toBeOnTheScreen();
});

test('a render error shows the error boundary instead of a blank screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const unrenderableGame = buildGame({ batting: { ab: 4, h: { toString: null } } });
  const device = await createDevice({ games: [unrenderableGame] });
  await renderApp(device);

  expect(screen.getByText(/Something went wrong on this screen/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
