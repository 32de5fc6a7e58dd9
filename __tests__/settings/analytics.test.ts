import { buildSession } from '../../test/builders';
import { createDevice, launchStore } from '../../test/testDevice';

async function saveSession(settings, track = async () => {}) {
  const device = await createDevice({ settings });
  device.analytics.track.mockImplementation(track);
  const store = await launchStore(device);
  await store.getState().savePracticeSession(buildSession());
  return { calls: device.analytics.track.mock.calls, sessions: store.getState().practiceSessions };
}

test('nothing is tracked by default', async () => {
  expect((await saveSession({})).calls).toEqual([]);
});

test('after opt-in, only the event name is tracked', async () => {
  expect((await saveSession({ analyticsEnabled: true })).calls).toEqual([['practice_saved']]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Network request failed'))],
  ['never settles', () => new Promise(() => {})],
])('a save completes when tracking %s', async (_, track) => {
  expect((await saveSession({ analyticsEnabled: true }, track)).sessions).toHaveLength(1);
});
