import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { describeStorageError, isStorageFullError } from '../../storage/storageErrors';
import { useAppStore } from '../../store/useAppStore';
import { formatCount } from '../../text/textFormat';
import { useExport } from '../backup/useExport';

const FAILURE_MESSAGE =
  'Your phone’s storage didn’t respond. Your records are still here, so try again.';

/** On success the router replaces this sheet and every screen with the welcome step. */
export function DeleteAllSheet(): ReactElement {
  const closeSheet = useCloseSheet();
  const profileCount = useAppStore(state => state.profiles.length);
  const deleteAllData = useAppStore(state => state.deleteAllData);
  const { run, isRunning, errorMessage } = useAsyncAction(error =>
    isStorageFullError(error) ? describeStorageError(error) : FAILURE_MESSAGE,
  );
  const { startExport, isExporting, errorMessage: exportErrorMessage } = useExport();
  const isBusy = isRunning || isExporting;

  async function confirmDeletion(): Promise<void> {
    await deleteAllData();
    showToast('success', 'All data deleted');
  }

  return (
    <Sheet
      title="Delete all data?"
      isLocked={isBusy}
      errorMessage={errorMessage ?? exportErrorMessage}
      footer={
        <>
          <Button
            variant="danger"
            label="Delete everything"
            disabled={isExporting}
            isBusy={isRunning}
            onPress={() => run(confirmDeletion)}
          />
          <Button variant="secondary" label="Cancel" disabled={isBusy} onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">
        This removes {formatCount(profileCount, 'player')} with every game, practice, clip and coach
        message, along with the coach model and your settings. It can’t be undone.
      </AppText>
      <Button
        variant="text"
        icon="share"
        label="Export my data first"
        disabled={isRunning}
        isBusy={isExporting}
        onPress={startExport}
      />
    </Sheet>
  );
}
