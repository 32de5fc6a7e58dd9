import { test } from '../fixtures';
import {
  clickPanelControl,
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

const LONG_NAME = 'Maximiliana Émilie 佐々木 Núñez-Ó';
const LONG_OPPONENT = '北海道ジュニアファイターズ São João Athletics Club';

const getHeading = (page, name) => getControl(page, name, 'heading');

test('first game, with long text', async ({ page }) => {
  await completeOnboarding(page, { name: LONG_NAME });
  await captureState(page, 'home-empty');
  await openTab(page, 'Games');
  await captureState(page, 'games-empty');
  await pressControl(page, 'Add your first game');
  await captureState(page, 'game-sheet-empty');
  await enterText(page, 'Opponent', LONG_OPPONENT);
  await pressControl(page, /^HR:/);
  await enterText(page, 'Hits', '5');
  await pressControl(page, 'Save game');
  await captureState(page, 'game-sheet-error', page.getByRole('alert'));
  await enterText(page, 'Hits', '1');
  await enterText(page, 'Plate appearances', '2');
  await pressControl(page, 'Pitched in this game', 'switch');
  await enterText(page, 'Extra outs', '1');
  await enterText(page, 'Earned runs', '5');
  await enterText(page, 'Strikeouts pitched', '1');
  await enterText(page, 'Note', '初ホームラン！ Très content. Grandpa kept the ball for me.');
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Save game');
  await captureState(page, 'game-sheet-save-failed', getHeading(page, 'Pitching'));
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Save game');
  await waitForSheetsToClose(page);
  await captureState(page, 'games-milestone-toast');
  await pressControl(page, /no score/);
  await captureState(page, 'game-detail-long-text');
  await pressControl(page, 'Back');
  await openTab(page, 'Home');
  await captureState(page, 'home-long-text');
  await pressControl(page, 'All stats');
  await captureState(page, 'stats-one-game');
  await pressControl(page, /First home run/);
  await pressControl(page, 'Delete game');
  await pressControl(page, 'Delete');
  await waitForSheetsToClose(page);
  await captureState(page, 'stats-empty');
});

test('home and games of a career', async ({ page }) => {
  await loadSampleCareer(page);
  await captureState(page, 'home');
  await pressControl(page, /Rest until/);
  await captureState(page, 'glossary-arm-care');
  await pressControl(page, 'Close');
  await pressControl(page, 'Add game');
  await pressControl(page, 'Use opponent Harbor Owls');
  await enterText(page, 'Our score', '7');
  await enterText(page, 'Their score', '4');
  for (const outcome of ['1B', 'Out', '2B', 'BB', 'Out']) {
    await pressControl(page, new RegExp(`^${outcome}:`));
  }
  await captureState(page, 'game-sheet', getControl(page, 'Opponent', 'textbox'));
  await pressControl(page, 'Date: Today');
  await captureState(page, 'calendar-days');
  await pressControl(page, 'Close');
  await pressControl(page, 'Pitched in this game', 'switch');
  await enterText(page, 'Pitch count', '101');
  await captureState(page, 'game-sheet-pitch-limit', getControl(page, 'Pitch count', 'textbox'));
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');
  await openTab(page, 'Games');
  await captureState(page, 'games');
  await getControl(page, /IP,/).first().click();
  await captureState(page, 'game-detail');
  await pressControl(page, 'Delete game');
  await captureState(page, 'game-delete');
});

test('stats and past seasons', async ({ page }) => {
  await loadSampleCareer(page);
  await pressControl(page, 'All stats');
  await captureState(page, 'stats');
  await captureState(page, 'stats-by-year', getControl(page, /^AVG column/));
  await captureState(page, 'stats-pitching', getHeading(page, 'Pitching'));
  await captureState(page, 'stats-highlights', getControl(page, /Most strikeouts/));
  await pressControl(page, /^wOBA/);
  await captureState(page, 'glossary-woba');
  await pressControl(page, 'Close');
  await selectOption(page, 'School');
  await captureState(page, 'stats-filtered');
  await pressControl(page, 'Back');
  await openTab(page, 'Games');
  await pressControl(page, 'Add season totals');
  await enterText(page, 'Year', String(new Date().getFullYear() - 1));
  await captureState(page, 'past-season');
  await enterText(page, 'Games played', '12');
  await enterText(page, 'Innings pitched', '20.5');
  await pressControl(page, 'Save season');
  await captureState(page, 'past-season-error', page.getByRole('alert'));
});

test('arm care and imperial units', async ({ page }) => {
  await loadSampleCareer(page);
  await pressControl(page, / IP,/);
  await pressControl(page, 'Edit game');
  await enterText(page, 'Pitch count', '');
  await pressControl(page, 'Save game');
  await pressControl(page, 'Back');
  const uncountedNote = getControl(page, /Pitch count missing/);
  await captureState(page, 'arm-care-uncounted', uncountedNote);
  await uncountedNote.click();
  await enterText(page, 'Pitch count', '12');
  await pressControl(page, 'Save game');
  await waitForSheetsToClose(page);
  await captureState(page, 'arm-care-ready', getControl(page, /Ready to pitch/));
  await pressControl(page, 'Settings');
  await selectOption(page, /^Imperial/);
  await pressControl(page, 'Edit Riley');
  await captureState(page, 'profile-sheet-imperial');
});
