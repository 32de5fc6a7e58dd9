import { screen } from '@testing-library/react-native';
import { buildGame } from '../../test/builders';
import {
  enterCounts,
  expectStats,
  loadStoredGames,
  openGameSheet,
} from '../../test/gameSheetDriver';
import { enterText, pressControl, renderApp, renderAppWith } from '../../test/renderApp';
import { createEmptyDevice } from '../../test/testDevice';

test('check 1: a fresh install shows onboarding, then the empty Home with both buttons', async () => {
  await renderApp(await createEmptyDevice());
  await pressControl('Get started');
  enterText('Name', 'Riley');
  enterText('Height (cm)', '170');
  await pressControl('Continue');
  await pressControl('Open my notebook');

  expect(screen.getByRole('button', { name: 'Add your first game' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log practice' })).toBeOnTheScreen();
});

test('check 2: 2-for-4 with a double and a walk gives .500 / .600 / .750 and 1.350', async () => {
  await renderAppWith();
  await openGameSheet();
  enterCounts({ 'Plate appearances': 5, 'At-bats': 4, Hits: 2, Doubles: 1, Walks: 1 });
  await pressControl('Save game');

  expectStats({ AVG: '.500', OBP: '.600', SLG: '.750', OPS: '1.350' });
});

test('check 3: H 5 with AB 4 is blocked, with an error on H', async () => {
  const device = await renderAppWith();
  await openGameSheet();
  enterCounts({ 'Plate appearances': 4, 'At-bats': 4, Hits: 5 });
  await pressControl('Save game');

  expect(screen.getByRole('alert')).toHaveTextContent('Hits (5) can’t be more than at-bats (4).');
  expect(await loadStoredGames(device)).toEqual([]);
});

test('check 4: 20 outs, ER 5, H 6, BB 2, SO 9 gives 6.2 IP, 6.75, 1.20 and 12.15', async () => {
  await renderAppWith();
  await openGameSheet();
  await pressControl('Pitched in this game', 'switch');
  enterCounts({
    'Whole innings': 6,
    'Extra outs': 2,
    'Earned runs': 5,
    'Hits allowed': 6,
    'Walks allowed': 2,
    'Strikeouts pitched': 9,
  });
  await pressControl('Save game');

  expectStats({ IP: '6.2', ERA: '6.75', WHIP: '1.20', 'K/9': '12.15' });
});

test('check 5: tapping wOBA on Stats shows its definition and formula', async () => {
  await renderAppWith({ games: [buildGame()] });
  await pressControl('All stats');
  await pressControl(/^wOBA/);

  expect(screen.getByText(/Each way of reaching base is weighted/)).toBeOnTheScreen();
  expect(screen.getByText(/^\(0\.69 × \(BB − IBB\) \+ 0\.72 × HBP/)).toBeOnTheScreen();
});
