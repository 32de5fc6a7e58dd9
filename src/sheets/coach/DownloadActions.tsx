import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useAppStore } from '../../store/useAppStore';

/** The buttons of a download that has started and is not finished. */
export function DownloadActions(): ReactElement {
  const openSheet = useOpenSheet();
  const hasFailed = useAppStore(state => state.settings.modelState === 'error');
  const phase = useAppStore(state => state.downloadStatus.phase);
  const startModelDownload = useAppStore(state => state.startModelDownload);
  const pauseModelDownload = useAppStore(state => state.pauseModelDownload);
  const deleteModel = useAppStore(state => state.deleteModel);

  if (phase !== 'idle' && phase !== 'failed') {
    return (
      <Button
        variant="secondary"
        icon="pause"
        label="Pause"
        disabled={phase === 'verifying'}
        onPress={pauseModelDownload}
      />
    );
  }

  function confirmCancel(): void {
    openSheet(
      <ConfirmSheet
        title="Cancel the download?"
        message="The part already downloaded will be removed. You can start again at any time."
        confirmLabel="Remove download"
        cancelLabel="Keep it"
        onConfirm={deleteModel}
      />,
    );
  }

  // The main button comes last, so that it stays under the finger that pressed "Pause".
  return (
    <>
      <Button variant="dangerText" label="Cancel download" onPress={confirmCancel} />
      <Button
        icon={hasFailed ? 'repeat' : 'play'}
        label={hasFailed ? 'Try again' : 'Resume'}
        onPress={startModelDownload}
      />
    </>
  );
}
