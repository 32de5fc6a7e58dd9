import type { FormAnalysis } from '../../analysis/types';
import type { PickedDocument } from '../../platform/DocumentPicker';
import type { FileSystem } from '../../platform/FileSystem';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from '../backup/backupFormat';
import { linkMediaFiles } from '../backup/linkMediaFiles';
import { parseBackup } from '../backup/parseBackup';
import { getMediaDirectory } from '../mediaDirectory';
import type { NotebookRepository, RecordCounts } from '../sql/notebookRepository';

/** A validated file, and what importing it would replace. */
export type ImportPreview = {
  fileName: string;
  backup: Backup;
  storedCounts: RecordCounts;
  /** The number of videos on this phone that no analysis of the backup refers to. */
  removedVideoCount: number;
};

export type ImportService = {
  /** Changes nothing. Rejects with a `BackupError` when the file is refused. */
  previewImport(document: PickedDocument): Promise<ImportPreview>;
  /** Replaces every record in one transaction. The caller removes the orphaned media afterwards. */
  replaceRecords(backup: Backup): Promise<void>;
};

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  throw new BackupError({
    message: `This file is over ${MAX_BACKUP_MEGABYTES} MB, larger than any Inningbook backup. Choose a file made with Export data.`,
  });
}

export function createImportService(
  repository: NotebookRepository,
  fileSystem: FileSystem,
): ImportService {
  async function readDocument(document: PickedDocument): Promise<string> {
    assertSizeWithinLimit(document.sizeBytes ?? 0);
    const path = await document.copyToCache();
    try {
      assertSizeWithinLimit(await fileSystem.getSize(path));
      return await fileSystem.readText(path);
    } finally {
      await fileSystem.remove(path);
    }
  }

  async function linkAnalyses(
    backup: Backup,
    storedAnalyses: FormAnalysis[],
  ): Promise<FormAnalysis[]> {
    const directory = getMediaDirectory(fileSystem);
    const fileNames = (await fileSystem.exists(directory))
      ? await fileSystem.listFileNames(directory)
      : [];
    return linkMediaFiles(backup.notebook.formAnalyses, storedAnalyses, fileNames);
  }

  return {
    async previewImport(document) {
      const backup = parseBackup(await readDocument(document));
      const storedAnalyses = await repository.loadAnalyses();
      const linkedAnalyses = await linkAnalyses(backup, storedAnalyses);
      const keptVideos = new Set(linkedAnalyses.map(analysis => analysis.videoUri));
      return {
        fileName: document.name,
        backup,
        storedCounts: await repository.countRecords(),
        removedVideoCount: storedAnalyses.filter(
          ({ videoUri }) => videoUri && !keptVideos.has(videoUri),
        ).length,
      };
    },

    async replaceRecords(backup) {
      const formAnalyses = await linkAnalyses(backup, await repository.loadAnalyses());
      await repository.replaceAll({ ...backup.notebook, formAnalyses }, backup.tracksByAnalysisId, {
        units: backup.settings.units,
      });
    },
  };
}
