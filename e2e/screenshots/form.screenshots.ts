import { downloadExport, pickBackupFile } from '../backupFiles';
import { expect, test } from '../fixtures';
import { pickVideoFile, pickSampleClip, waitForAnalysis, waitForVideoFrames } from '../formPreview';
import {
  clickPanelControl,
  completeOnboarding,
  getControl,
  loadSampleCareer,
  openTab,
  pressControl,
  selectOption,
  waitForSheetsToClose,
} from '../preview';
import { captureState } from './capture';

async function closeSheet(page) {
  await pressControl(page, 'Close');
  await waitForSheetsToClose(page);
}

test('finished clips', async ({ page }) => {
  await loadSampleCareer(page);
  await openTab(page, 'Form');
  await captureState(page, 'form-list');
  await selectOption(page, 'Trends');
  await captureState(page, 'form-trends');
  await selectOption(page, 'All');
  await getControl(page, /^Swing, /)
    .first()
    .click();
  await waitForAnalysis(page);
  await waitForVideoFrames(page);
  await captureState(page, 'form-detail');
  await captureState(page, 'form-detail-actions', getControl(page, 'Sequence photo'));
  await pressControl(page, 'About swing speed');
  await captureState(page, 'form-glossary');
  await closeSheet(page);
  await pressControl(page, 'Sequence photo');
  await expect(getControl(page, 'Save to photos')).toBeEnabled();
  await selectOption(page, 'Picture 4');
  await captureState(page, 'form-sequence');
  await closeSheet(page);
  await pressControl(page, 'Wrong person?');
  await captureState(page, 'form-reframe');
  await closeSheet(page);
  await pressControl(page, 'Delete clip');
  await captureState(page, 'form-delete');
  await closeSheet(page);
  await pressControl(page, 'Compare swings');
  await captureState(page, 'form-choose-clip');
  await getControl(page, /, about /)
    .last()
    .click();
  await getControl(page, 'Go to peak speed').waitFor();
  await waitForVideoFrames(page);
  await captureState(page, 'form-compare');
  await pressControl(page, 'Back');
  await clickPanelControl(page, 'Storage full');
  await pressControl(page, 'Change options');
  await pressControl(page, 'Analyse swing');
  await page.getByText('The earlier result is kept').waitFor({ timeout: 180_000 });
  await waitForVideoFrames(page);
  await captureState(page, 'form-rerun-failed');
});

test('adding a clip', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Form');
  await captureState(page, 'form-empty');
  await clickPanelControl(page, 'Photo permission denied');
  await pressControl(page, 'Add a clip');
  await captureState(page, 'form-permission');
  await pressControl(page, 'Open settings');
  await pickVideoFile(page, {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('text'),
  });
  await getControl(page, 'Choose a video').waitFor();
  await captureState(page, 'form-refusal');
  await closeSheet(page);

  await pickSampleClip(page);
  await captureState(page, 'form-options');
  await selectOption(page, '4× slow');
  await captureState(page, 'form-options-slow-motion', getControl(page, /^End of/, 'slider'));
  await selectOption(page, 'Normal');

  // Withholding the model keeps the first analysis running, and the second queued.
  await page.context().route('**/*.task', () => {});
  await pressControl(page, 'Analyse swing');
  await waitForSheetsToClose(page);
  await expect(getControl(page, 'Analysing…', 'heading')).toBeVisible();
  await captureState(page, 'form-running');
  await pressControl(page, 'Back');
  await pickSampleClip(page);
  await pressControl(page, 'Analyse swing');
  await waitForSheetsToClose(page);
  await captureState(page, 'form-queued');
  await pressControl(page, 'Cancel');
  await captureState(page, 'form-cancelled');
  await pressControl(page, 'Back');
  await captureState(page, 'form-list-unfinished');
  await selectOption(page, 'Pitches');
  await captureState(page, 'form-list-no-pitches');

  await page.reload();
  await openTab(page, 'Form');
  await pressControl(page, /Not analysed$/);
  await captureState(page, 'form-failed');
});

test('imported clips', async ({ page }) => {
  await loadSampleCareer(page);
  await pressControl(page, 'Settings');
  const file = await downloadExport(page);
  const backup = JSON.parse(file.text);
  backup.formAnalyses.find(({ kind }) => kind === 'pitch').poses = [];
  await Promise.all([
    page.waitForEvent('load'),
    clickPanelControl(page, 'Reset to a fresh install'),
  ]);
  await pickBackupFile(page, 'Restore from a backup', { ...file, text: JSON.stringify(backup) });
  await pressControl(page, 'Replace my data');

  await openTab(page, 'Form');
  await captureState(page, 'form-list-imported');
  await pressControl(page, /^Pitch, /);
  await captureState(page, 'form-detail-without-poses');
  await pressControl(page, 'Back');
  await getControl(page, /^Swing, /)
    .first()
    .click();
  await waitForAnalysis(page);
  await captureState(page, 'form-detail-without-video');
  await pressControl(page, 'Sequence photo');
  await captureState(page, 'form-sequence-without-video');
});
