import { downloadExport, pickBackupFile } from './backupFiles';
import { expect, test } from './fixtures';
import { expectAccessible, getControl, loadSampleCareer, pressControl } from './preview';

/** A backup has no videos, so the names of media files do not survive deleting all data. */
const VOLATILE_KEYS = ['exportedAt', 'videoUri', 'thumbnailUri', 'sequenceUri'];

const parseRecords = (text: string) =>
  JSON.parse(text, (key, value) => (VOLATILE_KEYS.includes(key) ? undefined : value));

test('a career survives export, deleting all data and a restore', async ({ page }) => {
  await loadSampleCareer(page);
  await pressControl(page, 'Settings');
  await expectAccessible(page);
  const backup = await downloadExport(page);
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete everything');

  await pickBackupFile(page, 'Restore from a backup', backup);
  await expect(getControl(page, 'Replace my data')).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Replace my data');
  await pressControl(page, 'Settings');

  expect(parseRecords((await downloadExport(page)).text)).toEqual(parseRecords(backup.text));
});
