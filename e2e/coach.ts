import { expect, type Page } from '@playwright/test';
import { getControl, openTab, pressControl, waitForSheetsToClose } from './preview';

export const getPhoneText = (page: Page, text: string | RegExp) =>
  page.locator('#phone').getByText(text).last();

export async function startModelDownload(page: Page) {
  await openTab(page, 'Coach');
  await pressControl(page, 'Set up the coach');
  await pressControl(page, 'Download 1.5 GB');
}

export async function waitForCoach(page: Page) {
  await expect(getControl(page, 'Ask your coach', 'textbox')).toBeVisible({ timeout: 120_000 });
  await waitForSheetsToClose(page);
}
