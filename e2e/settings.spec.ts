import { expect, test } from './fixtures';
import { completeOnboarding, enterText, expectAccessible, pressControl } from './preview';

test('deleting the last player returns to the profile step', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Edit Riley');
  await pressControl(page, 'Delete player');
  await enterText(page, 'Type the player’s name to confirm', ' riley ');
  await expectAccessible(page);
  await pressControl(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Who’s playing?' })).toBeVisible();
});

test('About lists the licences', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'About');

  await expect(page.getByText('MIT License')).toBeAttached();
  await expectAccessible(page);
});
