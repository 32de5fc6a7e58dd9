import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderAppWith, selectOption } from '../../test/renderApp';

async function logPractice(minutes: number, date?: string) {
  await pressControl('Log practice');
  await selectOption(`${minutes} minutes`);
  if (date) {
    await pressControl('Date: Today');
    await selectOption(date);
  }
  await pressControl('Save practice');
}

test('check 6: practice today, yesterday and 3 days ago gives a streak of 2 and a rising bar', async () => {
  await renderAppWith({ localTime: '2026-09-27T10:00:00' });
  await openTab('Practice');
  await logPractice(15, 'Thursday, 24 September 2026');
  await logPractice(45, 'Saturday, 26 September 2026');
  expect(screen.getByRole('radio', { name: 'This week: 60 minutes' })).toBeOnTheScreen();
  await logPractice(30);

  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total min: 90')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /: \d+ minutes$/ })).toHaveLength(8);
  expect(screen.getByRole('radio', { name: 'This week: 90 minutes' })).toBeOnTheScreen();
});
