import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from './renderApp';
import { loadNotebook } from './testDevice';

export const openGameSheet = () => pressControl(/^Add (your first )?game$/);

/** Types each value into the field with that accessible name. */
export function enterCounts(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) enterText(label, String(value));
}

export async function pressOutcomes(...outcomes: string[]) {
  for (const outcome of outcomes) await pressControl(new RegExp(`^${outcome}:`));
}

/** Asserts the visible stat cells, as in `{ AVG: '.500' }`. */
export function expectStats(valuesByAbbreviation) {
  const labels = screen.getAllByRole('button').map(button => button.props.accessibilityLabel ?? '');
  const cells = labels.map(label => label.split(', ')[0]);
  const expectedCells = Object.entries(valuesByAbbreviation).map(entry => entry.join(' '));
  expect(cells).toEqual(expect.arrayContaining(expectedCells));
}

export async function loadStoredGames(device) {
  return (await loadNotebook(device)).games;
}
