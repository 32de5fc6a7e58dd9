import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import type { BackupErrorDetail } from '../../storage/backup/backupFormat';

type Props = { detail: BackupErrorDetail; onRetry(): void };

export function ImportRefusedSheet({ detail, onRetry }: Props): ReactElement {
  const closeSheet = useCloseSheet();
  const { recordLabel, fieldLabel, message } = detail;

  function chooseAnotherFile(): void {
    closeSheet();
    onRetry();
  }

  return (
    <Sheet
      title="Can’t import this file"
      footer={<Button label="Choose another file" onPress={chooseAnotherFile} />}
    >
      <Notice
        tone="error"
        title={recordLabel && `${recordLabel} · ${fieldLabel}`}
        message={message}
      />
      <AppText color="textSecondary">
        Nothing on this phone was changed.
        {fieldLabel && ' Correct that entry in the file, or use another backup.'}
      </AppText>
    </Sheet>
  );
}
