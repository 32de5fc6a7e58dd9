import { screen } from '@testing-library/react-native';
import { buildBatting, buildGame, buildProfile } from '../../test/builders';
import { expectStats } from '../../test/gameSheetDriver';
import { enterText, pressControl, relaunchApp, renderAppWith } from '../../test/renderApp';

const TWO_PLAYERS = {
  profiles: [buildProfile(), buildProfile({ id: 'sam', name: 'Sam' })],
  games: [
    buildGame({ batting: buildBatting({ ab: 4, h: 1 }) }),
    buildGame({ profileId: 'sam', batting: buildBatting({ ab: 4, h: 3 }) }),
  ],
};

async function switchToSam() {
  await pressControl('Riley, switch player');
  await pressControl('Switch to Sam');
}

test('switching shows only the other player’s records', async () => {
  await renderAppWith(TWO_PLAYERS);
  await switchToSam();

  expectStats({ AVG: '.750' });
});

test('the active player survives a relaunch', async () => {
  const device = await renderAppWith(TWO_PLAYERS);
  await switchToSam();
  await relaunchApp(device);

  expect(screen.getByRole('button', { name: 'Sam, switch player' })).toBeOnTheScreen();
});

test('an added player becomes active and starts empty', async () => {
  await renderAppWith({ games: [buildGame()] });
  await pressControl('Riley, switch player');
  await pressControl('Add player');
  enterText('Name', 'Sam');
  enterText('Height (cm)', '138');
  await pressControl('Save player');

  expect(screen.getByRole('button', { name: 'Sam, switch player' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your first game' })).toBeOnTheScreen();
});

test('with imperial units, height is typed in feet and inches and stored in centimetres', async () => {
  const device = await renderAppWith({ settings: { units: 'imperial' } });
  await pressControl('Riley, switch player');
  await pressControl('Add player');
  enterText('Name', 'Sam');
  enterText('Height (feet)', '5');
  enterText('Inches', '9');
  await pressControl('Save player');

  const profiles = await device.repositories.notebook.loadProfiles();
  expect(profiles.at(-1)).toMatchObject({ name: 'Sam', heightCm: 175.3 });
});
