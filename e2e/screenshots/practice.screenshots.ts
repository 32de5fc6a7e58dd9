import { test } from '../fixtures';
import {
  completeOnboarding,
  enterText,
  getControl,
  loadSampleCareer,
  openTab,
  pressControl,
  selectOption,
  waitForSheetsToClose,
} from '../preview';
import { captureState } from './capture';

test('first practice', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Practice');
  await captureState(page, 'practice-empty');
  await pressControl(page, 'Log your first practice');
  await captureState(page, 'practice-sheet-new');
  await enterText(page, 'Minutes', '600');
  await enterText(page, 'Reps', '9999');
  await enterText(page, 'Note', '素振り with José, keeping the hands inside the ball on every rep');
  await pressControl(page, 'Add a drill');
  await enterText(page, 'Minutes', '601');
  await pressControl(page, 'Save practice');
  await captureState(page, 'practice-sheet-error', getControl(page, 'Minutes', 'textbox'));
  await enterText(page, 'Minutes', '600');
  await pressControl(page, 'Save practice');
  await waitForSheetsToClose(page);
  await page.getByText('Practice saved').waitFor({ state: 'hidden' });
  await captureState(page, 'practice-one-session');
});

test('a season of practice', async ({ page }) => {
  await loadSampleCareer(page);
  await openTab(page, 'Practice');
  await captureState(page, 'practice-full');
  await getControl(page, / to /, 'radio').nth(2).click();
  await captureState(
    page,
    'practice-week-selected',
    page.getByRole('heading', { name: 'Sessions' }),
  );
  await selectOption(page, /^This week/);
  await getControl(page, 'Log practice').last().click();
  await captureState(page, 'practice-sheet-repeat');
  await pressControl(page, 'Close');
  await waitForSheetsToClose(page);
  await getControl(page, /minutes: .* · /)
    .first()
    .click();
  await captureState(page, 'practice-sheet-edit');
  await pressControl(page, 'Delete session');
  await captureState(page, 'practice-delete');
});
