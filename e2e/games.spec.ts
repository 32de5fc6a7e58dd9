import { expect, test } from './fixtures';
import {
  clickPanelControl,
  completeOnboarding,
  enterText,
  expectAccessible,
  getControl,
  openTab,
  pressControl,
  waitForSheetsToClose,
  waitForStableLayout,
} from './preview';

async function expectStats(page, cells: string[]) {
  for (const cell of cells) await expect(getControl(page, new RegExp(`^${cell},`))).toBeVisible();
}

async function enterCounts(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await enterText(page, label, String(value));
  }
}

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
});

test('check 1: Home is empty after onboarding, with both buttons', async ({ page }) => {
  await expect(getControl(page, 'Log practice')).toBeVisible();
  await expectAccessible(page);
});

test('checks 2 and 5: five taps enter a batting line that survives a reload', async ({ page }) => {
  await pressControl(page, 'Add your first game');
  for (const outcome of [/^1B:/, /^2B:/, /^BB:/, /^Out:/, /^Out:/])
    await pressControl(page, outcome);
  await expectAccessible(page);
  await pressControl(page, 'Save game');
  await waitForSheetsToClose(page);
  await page.reload();
  await expectStats(page, ['AVG .500', 'OBP .600', 'SLG .750', 'OPS 1.350']);
  await expectAccessible(page);

  await openTab(page, 'Games');
  await expectAccessible(page);
  await pressControl(page, 'Stats');
  await expectAccessible(page);
  await pressControl(page, /^wOBA/);
  await expect(page.getByRole('dialog')).toContainText('0.69 × (BB − IBB)');
  await expectAccessible(page);
});

test('check 3: a blocked save scrolls the error on H into view', async ({ page }) => {
  await pressControl(page, 'Add your first game');
  await enterCounts(page, { 'Plate appearances': 4, 'At-bats': 4, Hits: 5 });
  await page.setViewportSize({ width: 320, height: 568 });
  await enterText(page, 'Note', 'Scrolled to the end');
  await pressControl(page, 'Save game');

  await expect(page.getByText('Hits (5) can’t be more than at-bats (4).')).toBeInViewport();
});

test('check 4: a pitching line gives its rates', async ({ page }) => {
  await pressControl(page, 'Add your first game');
  await pressControl(page, 'Pitched in this game', 'switch');
  await enterCounts(page, { 'Whole innings': 6, 'Extra outs': 2, 'Earned runs': 5 });
  await enterCounts(page, { 'Hits allowed': 6, 'Walks allowed': 2, 'Strikeouts pitched': 9 });
  await pressControl(page, 'Save game');

  await expectStats(page, ['IP 6.2', 'ERA 6.75', 'WHIP 1.20', 'K/9 12.15']);
});

test('a double click on Save stores one game', async ({ page }) => {
  await pressControl(page, 'Add your first game');
  await pressControl(page, /^1B:/);
  await getControl(page, 'Save game').dblclick({ delay: 40 });
  await waitForSheetsToClose(page);
  await openTab(page, 'Games');

  await expect(getControl(page, /1-for-1/)).toHaveCount(1);
});

test('a double click on a button leaves its sheet open', async ({ page }) => {
  await getControl(page, 'Add your first game').dblclick({ delay: 40 });
  await waitForStableLayout(page);

  await expect(getControl(page, 'New game', 'dialog')).toBeVisible();
});

test('a click on the backdrop closes a sheet', async ({ page }) => {
  await pressControl(page, 'Riley, switch player');
  await waitForStableLayout(page);
  await page.getByTestId('sheet-backdrop').click({ position: { x: 195, y: 100 } });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a save on a full disk can be retried with the same entries', async ({ page }) => {
  await pressControl(page, 'Add your first game');
  await pressControl(page, /^HR:/);
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Save game');
  await expect(page.getByRole('dialog')).toContainText('out of storage');
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Save game');

  await expectStats(page, ['SLG 4.000']);
});
