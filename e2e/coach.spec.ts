import { getPhoneText, startModelDownload, waitForCoach } from './coach';
import { expect, test } from './fixtures';
import {
  clickPanelControl,
  expectAccessible,
  getControl,
  loadSampleCareer,
  openTab,
  pressControl,
} from './preview';

test.beforeEach(({ page }) => loadSampleCareer(page));

test('a download that waits offline resumes after a reload', async ({ page }) => {
  await clickPanelControl(page, 'Offline');
  await startModelDownload(page);
  await expect(getPhoneText(page, 'No connection')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Coach');
  await clickPanelControl(page, 'Offline');
  await waitForCoach(page);

  await expect(getControl(page, 'What should I practise?')).toBeVisible();
});

test('the coach answers offline from the records that it shows', async ({ page }) => {
  await startModelDownload(page);
  await waitForCoach(page);
  await clickPanelControl(page, 'Offline');
  await pressControl(page, 'What should I practise?');
  await expect(getControl(page, 'What the coach saw')).toBeVisible();
  await expect(getPhoneText(page, /^Your AVG for \d{4} is/)).toBeVisible();
  await expectAccessible(page);

  await pressControl(page, 'What the coach saw');
  await expect(getPhoneText(page, 'Do not suggest pitching or throwing.')).toBeVisible();
  await expectAccessible(page);
});
