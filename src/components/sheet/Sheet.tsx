import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useCloseSheet, useOpenSheet } from './sheetContexts';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

type Props = SheetFrameProps & {
  /** Closing then asks before it discards them. */
  hasUnsavedEdits?: boolean;
  /** The user cannot close the sheet, for example during a write that cannot be cancelled. */
  isLocked?: boolean;
};

/** The root of every component passed to `openSheet`. */
export function Sheet({ hasUnsavedEdits, isLocked, ...frameProps }: Props): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function requestClose(): void {
    if (isLocked) return;
    if (!hasUnsavedEdits) return closeSheet();
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={async () => closeSheet()}
      />,
    );
  }

  return (
    <SheetFrame
      {...frameProps}
      canSwipeToClose={!hasUnsavedEdits && !isLocked}
      onRequestClose={requestClose}
    />
  );
}
