import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useAsyncAction } from '../../components/useAsyncAction';
import { BackupError, type BackupErrorDetail } from '../../storage/backup/backupFormat';
import { describeStorageError, isStorageFullError } from '../../storage/storageErrors';
import { useAppStore } from '../../store/useAppStore';
import { ImportRefusedSheet } from './ImportRefusedSheet';
import { ImportSheet } from './ImportSheet';

type ImportAction = { startImport(): void; isReading: boolean };

function toErrorDetail(error: unknown): BackupErrorDetail {
  if (error instanceof BackupError) return error.detail;
  if (isStorageFullError(error)) return { message: describeStorageError(error) };
  return {
    message:
      'This file couldn’t be read. Check that it’s an Inningbook backup, saved on this phone.',
  };
}

/** `startImport` opens the file picker, then the sheet that previews the file or says why it is refused. */
export function useImport(): ImportAction {
  const openSheet = useOpenSheet();
  const pickBackup = useAppStore(state => state.pickBackup);
  const { run, isRunning } = useAsyncAction();

  function startImport(): void {
    run(async () => {
      try {
        const preview = await pickBackup();
        if (preview) openSheet(<ImportSheet preview={preview} />);
      } catch (error) {
        openSheet(<ImportRefusedSheet detail={toErrorDetail(error)} onRetry={startImport} />);
      }
    });
  }

  return { startImport, isReading: isRunning };
}
