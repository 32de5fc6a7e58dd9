import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Role queries skip what a sheet or another screen covers. */
export function getControl(page: Page, name: string | RegExp, role = 'button') {
  return page.locator('#phone').getByRole(role, { name, exact: true });
}

export const pressControl = (page: Page, name: string | RegExp, role = 'button') =>
  getControl(page, name, role).click();
export const openTab = (page: Page, name: string) => pressControl(page, name, 'tab');
export const selectOption = (page: Page, name: string | RegExp) =>
  pressControl(page, name, 'radio');
export const enterText = (page: Page, label: string, text: string) =>
  getControl(page, label, 'textbox').fill(text);

export async function waitForSheetsToClose(page: Page) {
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Clicks a button or checkbox of the dev panel, which stays collapsed at phone size. */
export async function clickPanelControl(page: Page, name: string) {
  const panel = page.locator('#panel');
  const control = panel
    .getByRole('button', { name, includeHidden: true })
    .or(panel.getByLabel(name));
  await control.dispatchEvent('click');
}

export async function completeOnboarding(page: Page, { name = 'Riley', role = 'Two-way' } = {}) {
  await page.goto('/');
  await pressControl(page, 'Get started');
  await enterText(page, 'Name', name);
  await enterText(page, 'Height (cm)', '170');
  await selectOption(page, role);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Open my notebook');
  await expect(getControl(page, 'Add your first game')).toBeVisible();
}

export async function loadSampleCareer(page: Page, buttonName = 'Load sample career') {
  await page.goto('/');
  await expect(getControl(page, 'Get started')).toBeVisible();
  await clickPanelControl(page, buttonName);
  await expect(getControl(page, 'All stats')).toBeVisible({ timeout: 120_000 });
}

/** Waits for fonts, and for the top sheet to stop moving. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const readPositions = () =>
      [...document.querySelectorAll('[role=dialog]')]
        .map(dialog => JSON.stringify(dialog.getBoundingClientRect()))
        .join();
    let previousPositions;
    do {
      previousPositions = readPositions();
      await new Promise(resolve => setTimeout(resolve, 200));
    } while (readPositions() !== previousPositions);
  });
}

/** Fails on any serious or critical axe-core finding on the phone's screen. */
export async function expectAccessible(page: Page) {
  await waitForStableLayout(page);
  async function listFindings() {
    const { violations } = await new AxeBuilder({ page }).include('#phone').analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  }
  // A transition that has not ended yet has findings that the finished screen does not.
  await expect.poll(listFindings, { timeout: 60_000 }).toEqual([]);
}
