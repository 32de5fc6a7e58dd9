import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { buildGame, buildSession } from '../../test/builders';
import { openTab, pressControl, renderAppWith, selectOption } from '../../test/renderApp';

const LIGHT_BACKGROUNDS = [lightPalette.background, lightPalette.surface];

/** Lists one style property of every mounted element. */
function listStyleValues(property: string) {
  return screen.root
    .findAll(element => typeof element.type === 'string')
    .map(element => StyleSheet.flatten(element.props.style)?.[property]);
}

test.each([
  ['Home', []],
  ['Home', ['Riley, switch player']],
  ['Home', ['Riley, switch player', 'Add player']],
  ['Home', ['All stats', /^wOBA/]],
  ['Games', ['Add game', 'Date: Today']],
  ['Games', ['Add season totals']],
  ['Games', [/Harbor Owls/, 'Delete game']],
  ['Practice', ['Log practice']],
  ['Form', ['Add a clip']],
  ['Coach', ['Set up the coach']],
])('check 11: with the dark theme, %s and %p render dark', async (tab, controlNames) => {
  await renderAppWith({ games: [buildGame()], practiceSessions: [buildSession()] });
  await pressControl('Settings');
  await selectOption('Dark');
  await pressControl('Back');
  await openTab(tab);
  for (const name of controlNames) await pressControl(name);

  const backgrounds = listStyleValues('backgroundColor');
  expect(backgrounds).toContain(darkPalette.background);
  expect(backgrounds.filter(color => LIGHT_BACKGROUNDS.includes(color))).toEqual([]);
  expect(listStyleValues('color')).not.toContain(lightPalette.text);
});
