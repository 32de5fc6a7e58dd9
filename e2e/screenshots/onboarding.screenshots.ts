import { test } from '../fixtures';
import { clickPanelControl, enterText, getControl, pressControl, selectOption } from '../preview';
import { captureState } from './capture';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'Get started').waitFor();
  await captureState(page, 'onboarding-welcome');
  await pressControl(page, 'Get started');
  await pressControl(page, 'Continue');
  await captureState(page, 'onboarding-profile-errors');
  await enterText(page, 'Name', 'Riley');
  await enterText(page, 'Height (cm)', '170');
  await pressControl(page, 'Continue');
  await captureState(page, 'onboarding-theme');
  await pressControl(page, 'Open my notebook');
  await pressControl(page, 'Riley, switch player');
  await captureState(page, 'profile-switcher');
  await pressControl(page, 'Add player');
  await enterText(page, 'Name', 'Sam');
  await captureState(page, 'profile-sheet');
  await pressControl(page, 'Birth date: Not set');
  await captureState(page, 'calendar-years');
  await selectOption(page, String(new Date().getFullYear() - 12));
  await captureState(page, 'calendar-months');
  await pressControl(page, 'Close');
  await pressControl(page, 'Close');
  await captureState(page, 'discard-changes');
});

test('launch failure', async ({ page }) => {
  await page.goto('/');
  await clickPanelControl(page, 'Database fails to open');
  await page.reload();
  await getControl(page, 'Try again').waitFor();
  await captureState(page, 'launch-failure');
});
