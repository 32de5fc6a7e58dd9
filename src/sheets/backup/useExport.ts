import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { BackupError } from '../../storage/backup/backupFormat';
import { describeStorageError } from '../../storage/storageErrors';
import { useAppStore } from '../../store/useAppStore';

type ExportAction = { startExport(): void; isExporting: boolean; errorMessage: string | null };

function describeExportError(error: unknown): string {
  return error instanceof BackupError ? error.detail.message : describeStorageError(error);
}

export function useExport(): ExportAction {
  const exportData = useAppStore(state => state.exportData);
  const { run, isRunning, errorMessage } = useAsyncAction(describeExportError);

  async function shareExport(): Promise<void> {
    if ((await exportData()) === 'shared') showToast('success', 'Backup exported');
  }

  return { startExport: () => run(shareExport), isExporting: isRunning, errorMessage };
}
