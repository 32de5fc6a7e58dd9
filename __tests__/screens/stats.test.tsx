import { fireEvent, screen } from '@testing-library/react-native';
import { buildBatting, buildGame, buildPitching } from '../../test/builders';
import { expectStats } from '../../test/gameSheetDriver';
import { pressControl, renderAppWith, selectOption } from '../../test/renderApp';

const GAMES = [
  buildGame({ date: '2025-05-01', category: 'school', batting: buildBatting({ ab: 4, h: 0 }) }),
  buildGame({ date: '2026-05-01', category: 'school', batting: buildBatting({ ab: 4, h: 1 }) }),
  buildGame({ date: '2026-05-08', category: 'youth', batting: buildBatting({ ab: 4, h: 3 }) }),
];

async function renderStats(games = GAMES) {
  await renderAppWith({ games });
  await pressControl('All stats');
}

test('the season filter limits the table to one year', async () => {
  await renderStats();
  await selectOption('2026');

  expectStats({ AVG: '.500', G: '2' });
});

test('the category filter combines with the season filter', async () => {
  await renderStats();
  await selectOption('2026');
  await selectOption('School');

  expectStats({ AVG: '.250', G: '1' });
});

test('the year-by-year table has a row for each season and the career', async () => {
  await renderStats();

  for (const cell of ['2025 AVG .000', '2026 AVG .500', 'Career AVG .333']) {
    expect(screen.getByLabelText(cell)).toBeOnTheScreen();
  }
});

test('the glossary works the formula with the player’s numbers', async () => {
  await renderStats([buildGame({ pitching: buildPitching({ outs: 20, er: 5 }) })]);
  await pressControl(/^ERA 6\.75/);

  expect(screen.getByText('9 × 5 ÷ 6⅔')).toBeOnTheScreen();
});

test('the chart has a sentence for screen readers', async () => {
  await renderStats();

  expect(screen.getByRole('img', { name: /^OPS/ })).toHaveAccessibleName(
    'OPS, Rolling 10 games: from .000 on 1 May 2025 to .667 on 8 May 2026. Career .667',
  );
});

test('the chart shows the value under the finger', async () => {
  await renderStats();
  const plot = screen.getByTestId('chart-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 100 } });

  expect(screen.getByRole('img', { name: /^OPS/ })).toHaveTextContent(/1 May 2026\.250/);
});
