import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  selectOption,
} from '../../test/renderApp';
import { createEmptyDevice } from '../../test/testDevice';

async function openProfileStep() {
  const device = await renderApp(await createEmptyDevice());
  await pressControl('Get started');
  return device;
}

async function submitProfile(name, height) {
  enterText('Name', name);
  enterText('Height (cm)', height);
  await pressControl('Continue');
}

test('name and height are required to continue', async () => {
  await openProfileStep();
  await pressControl('Continue');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a height from 100 to 220 cm.')).toBeOnTheScreen();
});

test.each([
  ['175', 175],
  [' 175 ', 175],
  ['175,5', 175.5],
])('height "%s" is stored as %d', async (text, heightCm) => {
  const device = await openProfileStep();
  await submitProfile('Riley', text);
  await pressControl('Open my notebook');

  expect(await device.repositories.notebook.loadProfiles()).toMatchObject([{ heightCm }]);
});

test('the theme applies as soon as it is chosen', async () => {
  await openProfileStep();
  await submitProfile('Riley', '170');
  await selectOption('Dark');

  expect(screen.getByText('Day or night game?')).toHaveStyle({ color: '#F3EFE4' });
});

test('going back keeps the entered profile', async () => {
  await openProfileStep();
  await submitProfile('Riley', '170');
  await pressControl('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Riley');
});

test('onboarding does not show again after it is finished', async () => {
  const device = await openProfileStep();
  await submitProfile('Riley', '170');
  await pressControl('Open my notebook');
  await relaunchApp(device);

  expect(screen.getByRole('button', { name: 'Riley, switch player' })).toBeOnTheScreen();
});

test('a retry after a failed preference write creates one profile', async () => {
  const device = await openProfileStep();
  await submitProfile('Riley', '170');
  device.keyValueStore.setItem.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Open my notebook');
  await screen.findByText(/out of storage/);
  await pressControl('Open my notebook');

  expect(await device.repositories.notebook.loadProfiles()).toHaveLength(1);
});
