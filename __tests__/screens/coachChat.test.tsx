import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { buildGame, buildMessage, buildProfile } from '../../test/builders';
import { installModel } from '../../test/coachFakes';
import { enterText, openTab, pressControl, relaunchApp, renderApp } from '../../test/renderApp';
import { createDevice } from '../../test/testDevice';

const QUICK_PROMPT = 'What should I practise?';

async function openCoach({ model = {}, ...records } = {}) {
  const device = installModel(await createDevice({ games: [buildGame()], ...records }));
  Object.assign(device.coachModel, model);
  await renderApp(device);
  await openTab('Coach');
  return device;
}

const findAnswer = () => screen.findByRole('button', { name: 'What the coach saw' });

test('a typed question is answered and leaves the field empty', async () => {
  await openCoach();
  enterText('Ask your coach', 'How do I hit a curve?');
  await pressControl('Send');
  await findAnswer();

  expect(screen.getByText('How do I hit a curve?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask your coach')).toHaveDisplayValue('');
});

test('an overlong question cannot be sent, and is kept', async () => {
  await openCoach();
  enterText('Ask your coach', 'a'.repeat(253));

  expect(screen.getByText('Keep it to 250 characters (3 too many).')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a question that cannot be stored stays in the field', async () => {
  const device = await openCoach();
  device.database.simulateFullDisk();
  enterText('Ask your coach', 'Any tips?');
  await pressControl('Send');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask your coach')).toHaveDisplayValue('Any tips?');
});

test('bold text is shown in the bold font, without its markers', async () => {
  await openCoach({ coachMessages: [buildMessage({ role: 'coach', text: '1. **Tee.** Go' })] });

  expect(screen.getByText('Tee.')).toHaveStyle({ fontFamily: 'Rubik-Bold' });
});

test('the context summary of an answer can be viewed', async () => {
  await openCoach();
  await pressControl(QUICK_PROMPT);
  await pressControl('What the coach saw');

  expect(screen.getByText(/AVG .250, OBP .250/)).toBeOnTheScreen();
});

test('a token does not render the message list again', async () => {
  const { coachModel } = await openCoach({ model: { pauseAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  await screen.findByText('Your AVG');
  const listProps = screen.UNSAFE_getByType(FlatList).props;
  coachModel.pauseAtToken = 4;
  await act(async () => coachModel.resume());
  await screen.findByText('Your AVG for 2026');

  expect(screen.UNSAFE_getByType(FlatList).props).toBe(listProps);
});

test('a finished answer is announced to screen readers', async () => {
  await openCoach();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressControl(QUICK_PROMPT);
  await findAnswer();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The coach has answered.',
  );
});

test('the stop button keeps the text so far', async () => {
  await openCoach({ model: { pauseAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  await pressControl('Stop answering');

  expect(await screen.findByText('Your AVG…')).toBeOnTheScreen();
});

test('a failed answer is retried without repeating the question', async () => {
  const device = await openCoach({ model: { failAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  await screen.findByText('The coach couldn’t finish');
  device.coachModel.failAtToken = null;
  await pressControl('Try again');
  await findAnswer();

  expect(await device.database.query('SELECT role FROM coachMessages')).toHaveLength(2);
});

test('an answer that cannot be stored is reported', async () => {
  const device = await openCoach({ model: { pauseAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  device.database.simulateFullDisk();
  await act(async () => device.coachModel.resume());

  expect(await screen.findByText('The answer wasn’t saved')).toBeOnTheScreen();
});

test('a load failure is explained and can be retried', async () => {
  const device = await openCoach({ model: { isMemoryLow: true } });
  await screen.findByText(/short of memory/);
  device.coachModel.isMemoryLow = false;
  await pressControl('Try again');

  expect(await screen.findByText('Ask away')).toBeOnTheScreen();
});

test('a question interrupted by a restart can be answered afterwards', async () => {
  const device = await openCoach({ model: { pauseAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  await relaunchApp(device);
  device.coachModel.pauseAtToken = null;
  await openTab('Coach');
  await pressControl('Try again');

  expect(await findAnswer()).toBeOnTheScreen();
});

test('another player sees whose answer is pending, but not its text', async () => {
  const sibling = buildProfile({ id: 'sam', name: 'Sam' });
  await openCoach({ profiles: [buildProfile(), sibling], model: { pauseAtToken: 2 } });
  await pressControl(QUICK_PROMPT);
  await openTab('Home');
  await pressControl('Riley, switch player');
  await pressControl('Switch to Sam');
  await openTab('Coach');

  expect(screen.getByText('The coach is finishing an answer for Riley.')).toBeOnTheScreen();
  expect(screen.queryByText('Your AVG')).not.toBeOnTheScreen();
});

test('clearing the chat asks first, then empties it', async () => {
  await openCoach({ coachMessages: [buildMessage({ text: 'Old question' })] });
  await pressControl('Clear chat');
  await pressControl('Delete messages');

  expect(await screen.findByText('Ask away')).toBeOnTheScreen();
});
