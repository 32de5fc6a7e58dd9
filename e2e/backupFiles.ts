import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { pressControl } from './preview';

/** Presses "Export data" and returns the downloaded file. */
export async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Export data'),
  ]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

/** Presses the button that opens the file picker, and picks a file with this name and text. */
export async function pickBackupFile(page: Page, buttonName: string, { name, text }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
