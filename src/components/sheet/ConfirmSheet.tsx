import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseSheet } from './sheetContexts';
import { SheetFrame } from './SheetFrame';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
};

/** Asks before a destructive action. */
export function ConfirmSheet(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm } = props;
  const closeSheet = useCloseSheet();
  const { run, isRunning, errorMessage } = useAsyncAction();
  return (
    <SheetFrame
      title={title}
      errorMessage={errorMessage}
      canSwipeToClose={!isRunning}
      onRequestClose={() => !isRunning && closeSheet()}
      footer={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            isBusy={isRunning}
            onPress={() => run(() => onConfirm().then(closeSheet))}
          />
          <Button
            variant="secondary"
            label={cancelLabel}
            disabled={isRunning}
            onPress={closeSheet}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </SheetFrame>
  );
}
