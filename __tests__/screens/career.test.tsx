import { screen } from '@testing-library/react-native';
import {
  buildBatting,
  buildGame,
  buildPastSeason,
  buildPitching,
  buildProfile,
} from '../../test/builders';
import { enterCounts, expectStats, openGameSheet, pressOutcomes } from '../../test/gameSheetDriver';
import { enterText, openTab, pressControl, relaunchApp, renderAppWith } from '../../test/renderApp';
import { loadNotebook } from '../../test/testDevice';

describe('past seasons', () => {
  test('typed totals count in the career stats after a relaunch', async () => {
    const device = await renderAppWith({ games: [buildGame()] });
    await openTab('Games');
    await pressControl('Add season totals');
    enterCounts({ Year: 2019, 'Games played': 20, 'At-bats': 56, Hits: 20 });
    enterCounts({ 'Games pitched': 8, 'Innings pitched': '42.2', 'Earned runs': 16 });
    enterCounts({ 'Hits allowed': 40, 'Walks allowed': 12, 'Strikeouts pitched': 41 });
    await pressControl('Save season');
    await relaunchApp(device);

    expectStats({ AVG: '.350', IP: '42.2', ERA: '3.38' });
  });

  test('the sheet says that totals add to the logged games of that year', async () => {
    await renderAppWith({ games: [buildGame()] });
    await openTab('Games');
    await pressControl('Add season totals');
    enterText('Year', '2026');

    expect(screen.getByText(/2026 already has 1 game\. The two add up/)).toBeOnTheScreen();
  });

  test('totals stay out of the rolling chart', async () => {
    await renderAppWith({ pastSeasons: [buildPastSeason()] });
    await pressControl('All stats');

    expectStats({ AVG: '.300' });
    expect(screen.queryByText('Rolling 10 games')).not.toBeOnTheScreen();
  });

  test('totals are deleted after confirmation', async () => {
    const device = await renderAppWith({ pastSeasons: [buildPastSeason()] });
    await openTab('Games');
    await pressControl(/^2020 season totals/);
    await pressControl('Delete season');
    await pressControl('Delete totals');

    expect((await loadNotebook(device)).pastSeasons).toEqual([]);
  });
});

describe('arm care', () => {
  const MONDAY = '2026-09-21T18:00:00';
  const profiles = [buildProfile({ role: 'pitcher', birthDate: '2014-03-01' })];

  test('60 pitches on Monday at age 12 show "Rest until Friday"', async () => {
    await renderAppWith({ profiles, localTime: MONDAY });
    expect(screen.getByText('Ready to pitch')).toBeOnTheScreen();
    await openGameSheet();
    enterCounts({ 'Whole innings': 4, 'Pitch count': 60 });
    await pressControl('Save game');

    expect(screen.getByText('Rest until Friday')).toBeOnTheScreen();
  });

  test('the sheet warns when the day’s games together pass the maximum', async () => {
    const games = [buildGame({ date: '2026-09-21', pitching: buildPitching({ pitchCount: 50 }) })];
    await renderAppWith({ profiles, games, localTime: MONDAY });
    await openGameSheet();
    enterText('Pitch count', '40');

    expect(screen.getByText(/90 pitches in a day is above the maximum of 85/)).toBeOnTheScreen();
  });

  test('Home shows nothing about arm care without a birth date', async () => {
    await renderAppWith({ games: [buildGame({ pitching: buildPitching({ pitchCount: 90 }) })] });

    expect(screen.queryByText(/Pitch Smart/)).not.toBeOnTheScreen();
  });
});

describe('personal bests', () => {
  const games = [buildGame({ date: '2026-09-19', batting: buildBatting({ ab: 4, h: 2 }) })];

  test('saving a game that sets one says so', async () => {
    await renderAppWith({ games });
    await openGameSheet();
    await pressOutcomes('1B', '1B', '1B');
    await pressControl('Save game');

    expect(screen.getByText('Saved, with a personal best!')).toBeOnTheScreen();
    expect(screen.getByText(/3 hits in a game/)).toBeOnTheScreen();
  });

  test('a note on Stats opens the game that set the best', async () => {
    await renderAppWith({ games });
    await pressControl('All stats');
    await pressControl(/Most hits/);

    expect(screen.getByText('Saturday, 19 September 2026')).toBeOnTheScreen();
  });
});
