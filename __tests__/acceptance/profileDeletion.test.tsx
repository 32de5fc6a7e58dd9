import { screen } from '@testing-library/react-native';
import { listFileNamesUnder } from '../../test/backupFiles';
import { enterText, pressControl, renderApp } from '../../test/renderApp';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

const RECORD_TABLES = ['games', 'pastSeasons', 'practiceSessions', 'formAnalyses', 'coachMessages'];

test('check 12: deleting a profile leaves none of its records or files', async () => {
  const device = await renderApp(await createTwoPlayerDevice());
  await pressControl('Settings');
  await pressControl('Edit Riley');
  await pressControl('Delete player');
  enterText('Type the player’s name to confirm', 'Riley');
  await pressControl('Delete for good');
  await screen.findByText('Deleted Riley');

  const { query } = device.database;
  expect(await query('SELECT id FROM profiles')).toEqual([{ id: 'sam' }]);
  for (const table of RECORD_TABLES) {
    expect(await query(`SELECT profileId FROM ${table}`)).toEqual([{ profileId: 'sam' }]);
  }
  expect(await query('SELECT analysisId FROM poseTracks')).toEqual([{ analysisId: 'sam-clip' }]);
  expect(listFileNamesUnder(device.fileSystem.documentDirectory)).toEqual([
    'sam.jpg',
    'sam.mp4',
    'sam.png',
  ]);
});
