import { expect, type Page } from '@playwright/test';
import { getControl, pressControl } from './preview';

/** The model runs on the CPU, at a few frames a second on a busy machine. */
const ANALYSIS_TIMEOUT_MS = 180_000;

async function openPicker(page: Page, choice: string) {
  await pressControl(page, 'Add a clip');
  await page
    .getByRole('dialog', { name: 'Video picker' })
    .getByRole('button', { name: choice })
    .click();
}

/** Picks a drawn clip, and waits for its options sheet. */
export async function pickSampleClip(page: Page, kind = 'swing') {
  await openPicker(page, `Sample ${kind}`);
  await expect(getControl(page, 'New clip', 'dialog')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

/** `file` is a path, or a name with a MIME type and a buffer. */
export async function pickVideoFile(page: Page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await openPicker(page, 'Choose a video file');
  await (await fileChooser).setFiles(file);
}

/** Waits for a done or failed analysis on the detail screen. */
export async function waitForAnalysis(page: Page) {
  await expect(getControl(page, /^(Sequence photo|Try again)$/)).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

/** Waits until every video has decoded the frame that it was told to show. */
export async function waitForVideoFrames(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every(
      video =>
        video.currentTime > 0 && !video.seeking && video.readyState >= video.HAVE_CURRENT_DATA,
    ),
  );
}
