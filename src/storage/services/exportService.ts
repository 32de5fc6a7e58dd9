import { toLocalDate } from '../../calendar/calendarDate';
import type { FileSystem } from '../../platform/FileSystem';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupSettings,
} from '../backup/backupFormat';
import { serializeBackup } from '../backup/serializeBackup';
import type { NotebookRepository } from '../sql/notebookRepository';

export type ExportService = {
  /** Resolves with the file's path. It stays until the next export, since a share target reads it late. */
  writeExportFile(settings: BackupSettings, now: Date): Promise<string>;
  removeExportFiles(): Promise<void>;
};

export function createExportService(
  repository: NotebookRepository,
  fileSystem: FileSystem,
): ExportService {
  const getDirectory = (): string => `${fileSystem.cacheDirectory}/exports`;
  const removeExportFiles = (): Promise<void> => fileSystem.remove(getDirectory());

  async function writeFile(path: string, settings: BackupSettings, now: Date): Promise<void> {
    await repository.readSnapshot(snapshot =>
      serializeBackup({ exportedAt: now.toISOString(), settings }, snapshot, text =>
        fileSystem.appendText(path, text),
      ),
    );
    if ((await fileSystem.getSize(path)) > MAX_BACKUP_BYTES) {
      throw new BackupError({
        message: `This backup would be over ${MAX_BACKUP_MEGABYTES} MB, too large to restore. Delete some old clips in the Form tab, then export again.`,
      });
    }
  }

  return {
    async writeExportFile(settings, now) {
      await removeExportFiles();
      await fileSystem.makeDirectory(getDirectory());
      const path = `${getDirectory()}/inningbook-${toLocalDate(now)}.json`;
      try {
        await writeFile(path, settings, now);
        return path;
      } catch (error) {
        await removeExportFiles();
        throw error;
      }
    },
    removeExportFiles,
  };
}
