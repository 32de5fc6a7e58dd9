import type { Backup } from '../storage/backup/backupFormat';
import { createExportService } from '../storage/services/exportService';
import { createImportService, type ImportPreview } from '../storage/services/importService';
import { removeSharedFiles } from '../storage/sharedFiles';
import { commitRecordChange } from './commitRecordChange';
import { createDeletionSlice, type DeletionSlice } from './deletionSlice';
import { requireActiveProfile } from './profileSlice';
import type { SliceContext } from './types';

export type BackupSlice = DeletionSlice & {
  /** Writes the export file and opens the share sheet. */
  exportData(): Promise<'shared' | 'cancelled'>;
  /** Lets the user pick a file, and validates it. Resolves with `null` when the user cancels. */
  pickBackup(): Promise<ImportPreview | null>;
  importBackup(backup: Backup): Promise<void>;
  /** Removes the exports and photos that were written for the share sheet, except a recent export. */
  removeSharedFiles(): Promise<void>;
};

export function createBackupSlice(context: SliceContext): BackupSlice {
  const { get, dependencies, repositories } = context;
  const { clock, documentPicker, fileSystem, shareSheet } = dependencies;
  const exportService = createExportService(repositories.notebook, fileSystem);
  const importService = createImportService(repositories.notebook, fileSystem);

  return {
    ...createDeletionSlice(context),

    async exportData() {
      const now = clock.now();
      const settings = {
        theme: get().preferences.theme,
        activeProfileId: requireActiveProfile(get()).id,
        units: get().settings.units,
      };
      const path = await exportService.writeExportFile(settings, now);
      const result = await shareSheet.shareFile(path, 'application/json');
      if (result === 'shared') {
        await get().recordSettings({ lastExportedAt: clock.now().toISOString() });
        get().trackEvent('data_exported');
      }
      return result;
    },

    removeSharedFiles: () =>
      removeSharedFiles(fileSystem, get().settings.lastExportedAt, clock.now()),

    async pickBackup() {
      const document = await documentPicker.pickDocument();
      return document && importService.previewImport(document);
    },

    async importBackup(backup) {
      const { theme, activeProfileId } = backup.settings;
      await commitRecordChange(context, {
        preferences: { theme, activeProfileId, onboardingDone: true },
        write: () => importService.replaceRecords(backup),
      });
      get().trackEvent('data_imported');
    },
  };
}
