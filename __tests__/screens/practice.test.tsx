import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '../../src/calendar/calendarDate';
import { buildSession } from '../../test/builders';
import {
  enterText,
  openTab,
  pressControl,
  renderAppWith,
  selectOption,
} from '../../test/renderApp';
import { loadNotebook } from '../../test/testDevice';

const TEE = { type: 'tee', minutes: 20, reps: 50, note: 'Hands inside' };
const RUNNING = { type: 'running', minutes: 15, reps: null, note: '' };

const loadSessions = async device => (await loadNotebook(device)).practiceSessions;

async function openNewSession(options = {}) {
  const device = await renderAppWith(options);
  await pressControl('Log practice');
  return device;
}

async function openStoredSession(session = buildSession({ items: [TEE, RUNNING] })) {
  const device = await renderAppWith({ practiceSessions: [session] });
  await openTab('Practice');
  await pressControl(/minutes: Tee/);
  return device;
}

test('the empty tab leads to the sheet', async () => {
  await renderAppWith();
  await openTab('Practice');
  await pressControl('Log your first practice');

  expect(screen.getByRole('button', { name: 'Save practice' })).toBeOnTheScreen();
});

test('a session stores each item and the sum of their minutes', async () => {
  const device = await openNewSession();
  await selectOption('Tee');
  enterText('Minutes', '20');
  enterText('Reps', '50');
  enterText('Note', ' Hands inside ');
  await pressControl('Add a drill');
  await selectOption('Running');
  await selectOption('15 minutes');
  await pressControl('Save practice');

  expect(await loadSessions(device)).toMatchObject([
    { date: '2026-09-27', items: [TEE, RUNNING], totalMinutes: 35 },
  ]);
});

test('the running total follows the items', async () => {
  await openNewSession();
  await pressControl('Add a drill');
  await pressControl('Increase minutes');

  expect(screen.getByLabelText('Total: 65 minutes')).toBeOnTheScreen();
});

test('three taps from Home repeat the last session today, without its notes', async () => {
  const device = await openNewSession({
    practiceSessions: [buildSession({ items: [TEE, RUNNING] })],
  });
  await pressControl('Repeat last session');
  await pressControl('Save practice');

  const [session] = await loadSessions(device);
  expect(session).toMatchObject({ date: '2026-09-27', items: [{ ...TEE, note: '' }, RUNNING] });
});

test('repeating is not offered over entered items', async () => {
  await openNewSession({ practiceSessions: [buildSession()] });
  enterText('Note', 'New grip');

  expect(screen.queryByRole('button', { name: 'Repeat last session' })).not.toBeOnTheScreen();
});

test.each(['0', '601', '', 'ten'])('minutes "%s" block the save', async text => {
  const device = await openNewSession();
  enterText('Minutes', text);
  await pressControl('Save practice');

  expect(screen.getByText('Enter 1 to 600 minutes.')).toBeOnTheScreen();
  expect(await loadSessions(device)).toEqual([]);
});

test('a blocked save opens the item with the error', async () => {
  await openNewSession();
  enterText('Minutes', '601');
  await pressControl('Add a drill');
  await pressControl('Save practice');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('601');
});

test('a failed save keeps the sheet and what was typed', async () => {
  const device = await openNewSession();
  enterText('Note', 'New grip');
  device.database.simulateFullDisk();
  await pressControl('Save practice');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New grip');
});

test('a double tap saves once', async () => {
  const device = await openNewSession();
  const button = screen.getByRole('button', { name: 'Save practice' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await loadSessions(device)).toHaveLength(1);
});

test('removing an item updates the session in the list', async () => {
  await openStoredSession();
  await pressControl('Edit Running, 15 min');
  await pressControl('Remove drill');
  await pressControl('Save practice');

  expect(screen.getAllByRole('button', { name: /minutes: Tee/ })).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Yesterday, 20 minutes/ })).toBeOnTheScreen();
});

test('a session that travel put in the future stays editable', async () => {
  const device = await openStoredSession(buildSession({ date: '2026-09-28' }));
  await selectOption('60 minutes');
  await pressControl('Save practice');

  expect(await loadSessions(device)).toMatchObject([{ date: '2026-09-28', totalMinutes: 60 }]);
});

test('a session is deleted only after confirmation', async () => {
  const device = await openStoredSession();
  await pressControl('Delete session');
  expect(await loadSessions(device)).toHaveLength(1);
  await pressControl('Delete');

  expect(await loadSessions(device)).toEqual([]);
  expect(screen.getByText('Every rep counts')).toBeOnTheScreen();
});

test('tapping a bar shows that week by drill', async () => {
  await renderAppWith({
    practiceSessions: [buildSession({ date: '2026-09-15', items: [TEE, RUNNING] })],
  });
  await openTab('Practice');
  await selectOption('14 Sep to 20 Sep: 35 minutes');

  expect(screen.getByText('Tee 20 min')).toBeOnTheScreen();
  expect(screen.getByText('Running 15 min')).toBeOnTheScreen();
});

test('a list of 10,000 sessions renders only its first rows', async () => {
  const practiceSessions = Array.from({ length: 10_000 }, (_, index) =>
    buildSession({ date: addDays('2026-09-27', -index) }),
  );
  await renderAppWith({ practiceSessions });
  await openTab('Practice');

  expect(screen.getByLabelText('Longest: 10,000 days')).toBeOnTheScreen();
  expect(screen.getAllByText('Tee 30').length).toBeLessThan(100);
});
