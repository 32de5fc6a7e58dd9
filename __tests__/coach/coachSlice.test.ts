import { buildGame, buildProfile, PROFILE_ID } from '../../test/builders';
import { installModel } from '../../test/coachFakes';
import { waitForState } from '../../test/storeState';
import { createDevice, launchStore } from '../../test/testDevice';

const SIBLING = buildProfile({ id: 'sibling', name: 'Sam', createdAt: '2026-02-01T00:00:00.000Z' });

async function launchCoach(options = {}) {
  const device = installModel(
    await createDevice({ profiles: [buildProfile(), SIBLING], games: [buildGame()], ...options }),
  );
  const store = await launchStore(device);
  return { device, store, actions: store.getState() };
}

const waitForAnswerEnd = store => waitForState(store, state => state.pendingAnswer === null);

async function askAndWait(store, question) {
  await store.getState().askCoach(question);
  return waitForAnswerEnd(store);
}

/** Returns a coach whose answer is paused after "Your AVG for". */
async function launchStreamingCoach() {
  const coach = await launchCoach();
  coach.device.coachModel.pauseAtToken = 3;
  await coach.actions.askCoach('What should I practise?');
  await waitForState(coach.store, state => state.pendingAnswerText === 'Your AVG for');
  return coach;
}

async function loadRoles(device, profileId = PROFILE_ID) {
  const { coachMessages } = await device.repositories.notebook.loadProfileRecords(profileId);
  return coachMessages.map(({ role }) => role);
}

test('an answer is stored with the summary that the model read', async () => {
  const { device, store } = await launchCoach();
  await askAndWait(store, 'What should I practise?');
  const [, answer] = (await launchStore(device)).getState().coachMessages;

  expect(answer.contextSummary).toContain('AVG .250');
  expect(device.coachModel.getLastPrompt()).toContain(answer.contextSummary);
});

test('a follow-up prompt extends the previous prompt, for the prefix cache', async () => {
  const { device, store } = await launchCoach();
  await askAndWait(store, 'What should I practise?');
  await askAndWait(store, 'Why?');
  const [[firstPrompt], [secondPrompt]] = device.coachModel.stream.mock.calls;

  expect(secondPrompt.slice(0, firstPrompt.length)).toBe(firstPrompt);
});

test('the model is loaded once for several questions', async () => {
  const { device, store, actions } = await launchCoach();
  actions.activateCoach();
  await askAndWait(store, 'First?');
  await askAndWait(store, 'Second?');

  expect(device.coachModel.load).toHaveBeenCalledTimes(1);
});

test('a question sends its analytics event after opt-in', async () => {
  const { device, store } = await launchCoach({ settings: { analyticsEnabled: true } });
  await askAndWait(store, 'What should I practise?');

  expect(device.analytics.track.mock.calls).toEqual([['coach_question_asked']]);
});

test.each(['  ', 'a'.repeat(251)])('an empty or overlong question is refused (%#)', async text => {
  const { device, actions } = await launchCoach();

  await expect(actions.askCoach(text)).rejects.toThrow(RangeError);
  expect(await loadRoles(device)).toEqual([]);
});

test('a question is refused until the model is ready', async () => {
  const store = await launchStore(await createDevice());

  await expect(store.getState().askCoach('Hello?')).rejects.toThrow('modelState is absent');
});

test('a second question is refused while an answer is pending', async () => {
  const { actions } = await launchStreamingCoach();

  await expect(actions.askCoach('And then?')).rejects.toThrow('already pending');
});

test('stopping stores the part that has arrived', async () => {
  const { store, actions } = await launchStreamingCoach();
  actions.stopAnswer();

  expect((await waitForAnswerEnd(store)).coachMessages.at(-1).text).toBe('Your AVG for…');
});

test('an empty answer is a generation failure', async () => {
  const { device, store } = await launchCoach();
  device.coachModel.stream.mockResolvedValueOnce(undefined);

  expect((await askAndWait(store, 'Hello?')).answerFailure.stage).toBe('generation');
});

test('an answer stays with its profile when the user switches mid-stream', async () => {
  const { device, store, actions } = await launchStreamingCoach();
  await actions.switchProfile(SIBLING);
  device.coachModel.resume();

  expect((await waitForAnswerEnd(store)).coachMessages).toEqual([]);
  expect(await loadRoles(device)).toEqual(['user', 'coach']);
});

test('the prompt holds the records of the profile that asked, after an immediate switch', async () => {
  const { device, store, actions } = await launchCoach();
  await Promise.all([actions.askCoach('Hello?'), actions.switchProfile(SIBLING)]);
  await waitForAnswerEnd(store);

  expect(device.coachModel.getLastPrompt()).toContain('Riley');
});

test('deleting the profile mid-stream leaves no message and no failure', async () => {
  const { device, store, actions } = await launchStreamingCoach();
  await actions.deleteProfile(buildProfile());

  expect(store.getState()).toMatchObject({ pendingAnswer: null, answerFailure: null });
  expect(await device.database.query('SELECT * FROM coachMessages')).toEqual([]);
});

test('discarding for another profile leaves the answer streaming', async () => {
  const { store, actions } = await launchStreamingCoach();
  await actions.discardAnswer(SIBLING.id);

  expect(store.getState().pendingAnswer).toEqual({ profileId: PROFILE_ID, isStopping: false });
});

test('clearing mid-stream leaves no message', async () => {
  const { device, actions } = await launchStreamingCoach();
  await actions.clearCoachMessages();

  expect(await loadRoles(device)).toEqual([]);
});

test('clearing keeps the messages of other profiles', async () => {
  const { device, store, actions } = await launchCoach();
  await askAndWait(store, 'Hello?');
  await actions.switchProfile(SIBLING);
  await actions.clearCoachMessages();

  expect(await loadRoles(device)).toEqual(['user', 'coach']);
});

test('the background discards the answer and releases the model', async () => {
  const { device, store, actions } = await launchStreamingCoach();
  actions.observeModelLifecycle();
  device.appLifecycle.setForeground(false);
  await waitForState(store, state => state.engineStatus === 'unloaded');

  expect(device.coachModel.isLoaded()).toBe(false);
  expect(await loadRoles(device)).toEqual(['user']);
});

test.each([
  ['open', true],
  ['closed', false],
])('the foreground with the tab %s sets isLoaded to %s', async (_tabState, isTabOpen) => {
  const { device, actions } = await launchCoach();
  actions.observeModelLifecycle();
  const deactivateCoach = actions.activateCoach();
  if (!isTabOpen) deactivateCoach();
  device.appLifecycle.setForeground(false);
  device.appLifecycle.setForeground(true);
  // This is queued behind the unload and the load.
  await actions.discardAnswer();

  expect(device.coachModel.isLoaded()).toBe(isTabOpen);
});

test('deleting the model mid-stream releases it', async () => {
  const { device, store, actions } = await launchStreamingCoach();
  await actions.deleteModel();

  expect(device.coachModel.isLoaded()).toBe(false);
  expect(store.getState().pendingAnswer).toBeNull();
});
