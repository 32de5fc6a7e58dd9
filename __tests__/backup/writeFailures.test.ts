import {
  buildBackupText,
  buildExportedAnalysis,
  importText,
  readStoredState,
} from '../../test/backupFiles';
import {
  buildGame,
  buildMessage,
  buildPastSeason,
  buildSession,
  PROFILE_ID,
} from '../../test/builders';
import { launchStore } from '../../test/testDevice';
import { createTwoPlayerDevice, RILEY } from '../../test/twoPlayerDevice';

const BACKUP_TEXT = buildBackupText({
  settings: { theme: 'dark', units: 'imperial', activeProfileId: PROFILE_ID },
  games: [buildGame()],
  pastSeasons: [buildPastSeason()],
  practiceSessions: [buildSession()],
  formAnalyses: [buildExportedAnalysis()],
  coachMessages: [buildMessage()],
});

/** Counts SQL statements, preference writes and file removals, and fails the one at `failureIndex`. */
function injectWriteFailure(device, failureIndex: number) {
  const counter = { writeCount: 0 };
  function countWrite() {
    if (counter.writeCount++ === failureIndex) throw new Error('Injected write failure');
  }
  const countCalls =
    write =>
    async (...parameters) => {
      countWrite();
      return write(...parameters);
    };
  device.database.beforeWrite = countWrite;
  device.keyValueStore.setItem = countCalls(device.keyValueStore.setItem);
  device.fileSystem.remove = countCalls(device.fileSystem.remove);
  return counter;
}

/** The relaunch removes any media file that the action left orphaned. */
async function runAction(action, failureIndex = -1) {
  const device = await createTwoPlayerDevice();
  const store = await launchStore(device);
  const counter = injectWriteFailure(device, failureIndex);
  const [{ status }] = await Promise.allSettled([action(device, store)]);
  const { writeCount } = counter;
  const profilesInStore = store.getState().profiles;
  await launchStore(device);
  return { status, writeCount, profilesInStore, state: await readStoredState(device) };
}

test.each([
  ['an import', (device, store) => importText(device, store, BACKUP_TEXT)],
  ['a profile deletion', (_, store) => store.getState().deleteProfile(RILEY)],
  ['deleting all data', (_, store) => store.getState().deleteAllData()],
])('a failure at each write of %s leaves the old state or the new', async (_, action) => {
  const oldState = await readStoredState(await createTwoPlayerDevice());
  const { state: newState, writeCount } = await runAction(action);
  expect(newState).not.toEqual(oldState);
  expect(writeCount).toBeGreaterThan(3);

  for (let failureIndex = 0; failureIndex < writeCount; failureIndex += 1) {
    const { status, state, profilesInStore } = await runAction(action, failureIndex);

    expect(state).toEqual(status === 'rejected' ? oldState : newState);
    expect(profilesInStore).toEqual(state.profiles);
  }
});
