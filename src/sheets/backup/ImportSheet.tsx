import type { ReactElement } from 'react';
import { toLocalDate } from '../../calendar/calendarDate';
import { formatShortDate } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ImportPreview } from '../../storage/services/importService';
import { useAppStore } from '../../store/useAppStore';
import { formatCount } from '../../text/textFormat';
import { RecordCountTable } from './RecordCountTable';
import { useExport } from './useExport';

const MAX_NAME_COUNT = 5;

function describeOwners({ backup }: ImportPreview): string {
  const names = backup.notebook.profiles.map(profile => profile.name);
  const otherCount = names.length - MAX_NAME_COUNT;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return names.slice(0, MAX_NAME_COUNT).join(', ') + others;
}

function describeReplacement({ removedVideoCount }: ImportPreview): string {
  const warning = 'This replaces every record on this phone.';
  if (removedVideoCount === 0) return warning;
  return `${warning} It also deletes ${formatCount(removedVideoCount, 'video')} from clips that aren’t in the backup.`;
}

/** Shows what a validated backup holds and replaces, and imports it on confirmation. */
export function ImportSheet({ preview }: { preview: ImportPreview }): ReactElement {
  const { fileName, backup, storedCounts } = preview;
  const closeSheet = useCloseSheet();
  const importBackup = useAppStore(state => state.importBackup);
  const { run, isRunning, errorMessage } = useAsyncAction();
  const { startExport, isExporting, errorMessage: exportErrorMessage } = useExport();
  const hasStoredRecords = storedCounts.profiles > 0;

  async function restoreBackup(): Promise<void> {
    await importBackup(backup);
    showToast('success', 'Backup restored');
    closeSheet();
  }

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={fileName}
      isLocked={isRunning || isExporting}
      errorMessage={errorMessage ?? exportErrorMessage}
      footer={
        <>
          {hasStoredRecords && (
            <Button
              variant="text"
              icon="share"
              label="Export my data first"
              disabled={isRunning}
              isBusy={isExporting}
              onPress={startExport}
            />
          )}
          <Button
            variant={hasStoredRecords ? 'danger' : 'primary'}
            label="Replace my data"
            disabled={isExporting}
            isBusy={isRunning}
            onPress={() => run(restoreBackup)}
          />
        </>
      }
    >
      {hasStoredRecords && <Notice tone="warning" message={describeReplacement(preview)} />}
      <AppText color="textSecondary">
        Records of {describeOwners(preview)}, exported on{' '}
        {formatShortDate(toLocalDate(new Date(backup.exportedAt)))}.
      </AppText>
      <RecordCountTable
        notebook={backup.notebook}
        storedCounts={hasStoredRecords ? storedCounts : null}
      />
      {backup.notebook.formAnalyses.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          A backup has no videos. A clip keeps its video if it’s still on this phone, and otherwise
          plays as a skeleton.
        </AppText>
      )}
    </Sheet>
  );
}
