import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBatting, buildGame, buildProfile } from '../../test/builders';
import {
  enterCounts,
  expectStats,
  loadStoredGames,
  openGameSheet,
  pressOutcomes,
} from '../../test/gameSheetDriver';
import { enterText, pressControl, renderAppWith, selectOption } from '../../test/renderApp';

async function renderGameSheet(options = {}) {
  const device = await renderAppWith(options);
  await openGameSheet();
  return device;
}

test('five outcome taps enter 2-for-4 with a double and a walk', async () => {
  const device = await renderGameSheet();
  await pressOutcomes('1B', '2B', 'BB', 'Out', 'Out');
  await pressControl('Save game');

  const [game] = await loadStoredGames(device);
  expect(game.batting).toEqual(buildBatting({ pa: 5, ab: 4, h: 2, d2: 1, bb: 1 }));
});

test('undo takes back the last outcome', async () => {
  await renderGameSheet();
  await pressOutcomes('1B', 'HR');
  await pressControl('Undo');

  expect(screen.getByText('1-for-1')).toBeOnTheScreen();
});

test('the stepper buttons change a count by one', async () => {
  await renderGameSheet();
  await pressControl('Increase stolen bases');
  await pressControl('Increase stolen bases');
  await pressControl('Decrease stolen bases');

  expect(screen.getByLabelText('Stolen bases')).toHaveDisplayValue('1');
});

test('typed text that is not a whole number blocks the save', async () => {
  await renderGameSheet();
  await pressControl('Pitched in this game', 'switch');
  enterText('Whole innings', '6.2');
  await pressControl('Save game');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter whole innings. For 6.2, enter 6 here and 2 outs.',
  );
});

test('the footer shows what the line does to the season average', async () => {
  await renderGameSheet({ games: [buildGame({ batting: buildBatting({ ab: 3, h: 1 }) })] });
  await pressOutcomes('1B');

  expect(screen.getByText('2026 AVG .333 → .500')).toBeOnTheScreen();
});

test('a plate appearance by interference saves with a warning', async () => {
  await renderGameSheet({ games: [] });
  enterCounts({ 'Plate appearances': 4, 'At-bats': 3, Hits: 1 });
  await pressControl('Save game');

  expect(screen.getByText(/PA is 4, but AB \+ BB \+ HBP \+ SF \+ SH is 3/)).toBeOnTheScreen();
  expectStats({ OBP: '.333' });
});

test('a game without any line is blocked', async () => {
  await renderGameSheet();
  await pressControl('Save game');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a batting line or a pitching line.');
});

test('a failed save keeps the entries and says why', async () => {
  const device = await renderGameSheet();
  enterText('Opponent', 'Red Pines');
  await pressOutcomes('HR');
  device.database.simulateFullDisk();
  await pressControl('Save game');

  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Red Pines');
  expect(screen.getByLabelText('Home runs')).toHaveDisplayValue('1');
});

test('a double tap on Save stores one game', async () => {
  const device = await renderGameSheet();
  await pressOutcomes('1B');
  const saveButton = screen.getByRole('button', { name: 'Save game' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await loadStoredGames(device)).toHaveLength(1);
});

test('"Save and add another" keeps the date and opponent and clears the line', async () => {
  await renderGameSheet();
  await pressControl('Date: Today');
  await selectOption('Saturday, 26 September 2026');
  enterText('Opponent', 'Red Pines');
  await pressOutcomes('1B');
  await pressControl('Save and add another');

  expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Red Pines');
  expect(screen.getByLabelText('Hits')).toHaveDisplayValue('0');
});

test('the calendar disables future days', async () => {
  await renderGameSheet();
  await pressControl('Date: Today');

  expect(screen.getByRole('radio', { name: 'Monday, 28 September 2026' })).toBeDisabled();
});

test('the calendar jumps to another year and month', async () => {
  await renderGameSheet();
  await pressControl('Date: Today');
  await pressControl(/change year/);
  await selectOption('2020');
  await selectOption('Feb');
  await selectOption('Saturday, 29 February 2020');

  expect(screen.getByRole('button', { name: 'Date: 29 Feb 2020' })).toBeOnTheScreen();
});

test('a recent opponent is suggested', async () => {
  await renderGameSheet({ games: [buildGame({ opponent: 'Red Pines' })] });
  await pressControl('Use opponent Red Pines');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Red Pines');
});

test('the category of the last entered game is preselected', async () => {
  const games = [buildGame(), buildGame({ date: '2019-05-01', category: 'school' })];
  await renderGameSheet({ games });

  expect(screen.getByRole('radio', { name: 'School' })).toBeChecked();
});

test('the sheet names the player when there are several', async () => {
  await renderGameSheet({ profiles: [buildProfile(), buildProfile({ id: 'sam', name: 'Sam' })] });

  expect(screen.getByText('For Riley')).toBeOnTheScreen();
});
