import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openGameSheet, pressOutcomes } from '../../test/gameSheetDriver';
import { pressControl, renderAppWith } from '../../test/renderApp';

const querySheet = title => screen.queryByRole('heading', { name: title });

afterEach(() => jest.restoreAllMocks());

/** Returns the function that presses Android's back button. */
function simulateAndroid() {
  const handlers = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => act(async () => handlers.some(handler => handler()));
}

test('a sheet without edits closes at once', async () => {
  await renderAppWith();
  await openGameSheet();
  await pressControl('Close');

  expect(querySheet('New game')).not.toBeOnTheScreen();
});

test('"Keep editing" returns to the unsaved edits', async () => {
  await renderAppWith();
  await openGameSheet();
  await pressOutcomes('1B');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Hits')).toHaveDisplayValue('1');
});

test('"Discard" closes a sheet with unsaved edits', async () => {
  await renderAppWith();
  await openGameSheet();
  await pressOutcomes('1B');
  await pressControl('Close');
  await pressControl('Discard');

  expect(querySheet('New game')).not.toBeOnTheScreen();
});

test('a tap on the backdrop asks about unsaved edits', async () => {
  await renderAppWith();
  await openGameSheet();
  await pressOutcomes('1B');
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

  expect(querySheet('Discard your changes?')).toBeOnTheScreen();
});

test('screen readers cannot reach the screen under a sheet', async () => {
  await renderAppWith();
  await openGameSheet();

  expect(screen.queryByRole('button', { name: 'Settings' })).not.toBeOnTheScreen();
});

test('the Android back button closes only the top sheet', async () => {
  await renderAppWith();
  const pressBackButton = simulateAndroid();
  await openGameSheet();
  await pressControl('Date: Today');
  await pressBackButton();

  expect(querySheet('Date')).not.toBeOnTheScreen();
  expect(querySheet('New game')).toBeOnTheScreen();
});

test('a double tap opens one sheet', async () => {
  await renderAppWith();
  const addButton = screen.getByRole('button', { name: 'Add your first game' });
  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(screen.getAllByText('New game', { includeHiddenElements: true })).toHaveLength(1);
});
