import { toLocalDate } from '../../calendar/calendarDate';
import type { FileSystem } from '../../platform/FileSystem';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupSettings,
} from '../backup/backupFormat';
import { serializeBackup } from '../backup/serializeBackup';
import { prepareSharedPath } from '../sharedFiles';
import type { NotebookRepository } from '../sql/notebookRepository';

type ExportService = {
  /** Resolves with the path of the file, ready to share. */
  writeExportFile(settings: BackupSettings, now: Date): Promise<string>;
};

export function createExportService(
  repository: NotebookRepository,
  fileSystem: FileSystem,
): ExportService {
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
      const path = await prepareSharedPath(fileSystem, `inningbook-${toLocalDate(now)}.json`);
      try {
        await writeFile(path, settings, now);
        return path;
      } catch (error) {
        await fileSystem.remove(path);
        throw error;
      }
    },
  };
}
