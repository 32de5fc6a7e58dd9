import { expect, test } from './fixtures';
import {
  completeOnboarding,
  expectAccessible,
  getControl,
  openTab,
  pressControl,
  selectOption,
  waitForSheetsToClose,
} from './preview';

test('a logged practice is in the chart and survives a reload', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Log practice');
  await selectOption(page, 'Tee');
  await selectOption(page, '45 minutes');
  await expectAccessible(page);
  await pressControl(page, 'Save practice');
  await waitForSheetsToClose(page);
  await page.reload();
  await openTab(page, 'Practice');

  await expect(getControl(page, /, 45 minutes: Tee 45$/)).toBeVisible();
  await expect(getControl(page, /: 45 minutes$/, 'radio')).toBeVisible();
  await expectAccessible(page);
});
