import { screen } from '@testing-library/react-native';
import { buildBatting, buildGame, buildPitching, buildProfile } from '../../test/builders';
import { expectStats, loadStoredGames } from '../../test/gameSheetDriver';
import { enterText, openTab, pressControl, relaunchApp, renderAppWith } from '../../test/renderApp';

const listRowLabels = () =>
  screen.getAllByRole('button', { name: /-for-/ }).map(row => row.props.accessibilityLabel);

test('a season header gives its games, record and average', async () => {
  const games = [
    buildGame({ teamScore: 7, oppScore: 4 }),
    buildGame({ teamScore: 2, oppScore: 2 }),
    buildGame({ teamScore: null, oppScore: null }),
    buildGame({ date: '2025-12-31', teamScore: 0, oppScore: 1 }),
  ];
  await renderAppWith({ games });
  await openTab('Games');

  expect(screen.getByText('3 games · 1–0–1 · .250 AVG')).toBeOnTheScreen();
  expect(screen.getByText('1 game · 0–1 · .250 AVG')).toBeOnTheScreen();
});

test('the games of a doubleheader keep their order after an edit and a relaunch', async () => {
  const games = [
    buildGame({ batting: buildBatting({ ab: 3, h: 0 }) }),
    buildGame({ batting: buildBatting({ ab: 3, h: 3 }) }),
  ];
  const device = await renderAppWith({ games });
  await openTab('Games');
  await pressControl(/0-for-3/);
  await pressControl('Edit game');
  enterText('Note', 'Tough opener');
  await pressControl('Save game');
  await relaunchApp(device);
  await openTab('Games');

  expect(listRowLabels()).toEqual([
    expect.stringContaining('3-for-3'),
    expect.stringContaining('0-for-3'),
  ]);
});

test('the box score shows an edit at once', async () => {
  await renderAppWith({ games: [buildGame()] });
  await pressControl(/Harbor Owls/);
  await pressControl('Edit game');
  enterText('Hits', '3');
  await pressControl('Save game');

  expectStats({ H: '3', AB: '4' });
});

test('erasing both scores leaves the game without a score', async () => {
  const device = await renderAppWith({ games: [buildGame()] });
  await pressControl(/Harbor Owls/);
  await pressControl('Edit game');
  enterText('Our score', '');
  enterText('Their score', '');
  await pressControl('Save game');

  expect(await loadStoredGames(device)).toMatchObject([{ teamScore: null, oppScore: null }]);
});

test('a game is deleted after confirmation', async () => {
  const device = await renderAppWith({ games: [buildGame()] });
  await pressControl(/Harbor Owls/);
  await pressControl('Delete game');
  await pressControl('Delete');

  expect(await loadStoredGames(device)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Add your first game' })).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the game', async () => {
  const device = await renderAppWith({ games: [buildGame()] });
  await pressControl(/Harbor Owls/);
  await pressControl('Delete game');
  await pressControl('Cancel');

  expect(await loadStoredGames(device)).toHaveLength(1);
});

test('Home puts a pitcher’s pitching line first', async () => {
  await renderAppWith({
    profiles: [buildProfile({ role: 'pitcher' })],
    games: [buildGame({ pitching: buildPitching({ outs: 3 }) })],
  });

  const [first, second] = screen.getAllByRole('heading', { name: /^Career/ });
  expect(first).toHaveTextContent('Career pitching');
  expect(second).toHaveTextContent('Career batting');
});
