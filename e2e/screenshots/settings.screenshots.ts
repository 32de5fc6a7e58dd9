import { downloadExport, pickBackupFile } from '../backupFiles';
import { test } from '../fixtures';
import {
  clickPanelControl,
  completeOnboarding,
  enterText,
  getControl,
  loadSampleCareer,
  openTab,
  pressControl,
  waitForSheetsToClose,
} from '../preview';
import { captureState } from './capture';

const LONG_NAME = 'José 大谷 Featherstonehaugh-Ñúñez'.slice(0, 30);

test('settings', async ({ page }) => {
  await completeOnboarding(page, { name: LONG_NAME });
  await pressControl(page, 'Settings');
  await captureState(page, 'settings-top');
  await captureState(page, 'settings-bottom', getControl(page, 'About'));
  await pressControl(page, 'About');
  await captureState(page, 'about-top');
  await captureState(page, 'about-libraries', page.getByRole('heading', { name: 'Libraries' }));
  await pressControl(page, 'Back');
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Export data');
  await captureState(page, 'settings-export-failed', getControl(page, 'Export data'));
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, `Edit ${LONG_NAME}`);
  await pressControl(page, 'Delete player');
  await enterText(page, 'Type the player’s name to confirm', LONG_NAME);
  await captureState(page, 'delete-player');
});

test('coach model', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Coach');
  await pressControl(page, 'Set up the coach');
  await pressControl(page, /^Download /);
  await getControl(page, 'Ask your coach', 'textbox').waitFor({ timeout: 120_000 });
  await page.reload();
  await pressControl(page, 'Settings');
  await captureState(page, 'settings-model-ready', getControl(page, 'Delete coach model'));
  await pressControl(page, 'Delete coach model');
  await captureState(page, 'delete-model');
});

test('backup', async ({ page }) => {
  await loadSampleCareer(page);
  await pressControl(page, 'Settings');
  const file = await downloadExport(page);
  await page.getByText('Backup exported').waitFor();
  await page.getByText('Backup exported').waitFor({ state: 'hidden' });
  await captureState(page, 'settings-exported');

  const invalidBackup = JSON.parse(file.text);
  invalidBackup.games.at(-1).batting.h = 9;
  await pickBackupFile(page, 'Import data', { ...file, text: JSON.stringify(invalidBackup) });
  await getControl(page, 'Choose another file').waitFor();
  await captureState(page, 'import-refused');
  const backupWithoutClips = { ...JSON.parse(file.text), formAnalyses: [] };
  await pickBackupFile(page, 'Choose another file', {
    ...file,
    text: JSON.stringify(backupWithoutClips),
  });
  await getControl(page, 'Replace my data').waitFor();
  await captureState(page, 'import-preview');
  await pressControl(page, 'Close');
  await waitForSheetsToClose(page);

  await pressControl(page, 'Delete all data');
  await captureState(page, 'delete-all');
  await pressControl(page, 'Delete everything');
  await pickBackupFile(page, 'Restore from a backup', file);
  await getControl(page, 'Replace my data').waitFor();
  await captureState(page, 'import-preview-welcome');
});
