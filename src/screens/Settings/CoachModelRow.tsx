import type { ReactElement } from 'react';
import { formatByteSize } from '../../coach/downloadText';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import type { ModelState } from '../../settings/types';
import { useAppStore } from '../../store/useAppStore';
import { SettingsRow } from './SettingsRow';

function describeModel(modelState: ModelState, downloadedBytes: number, isPaused: boolean): string {
  const size = formatByteSize(downloadedBytes);
  switch (modelState) {
    case 'absent':
      return 'Not downloaded. Get it in the Coach tab.';
    case 'downloading':
      return `${isPaused ? 'Paused' : 'Downloading'} · ${size} so far`;
    case 'error':
      return `Download stopped · ${size} so far`;
    case 'ready':
      return `Ready · ${size}`;
  }
}

export function CoachModelRow(): ReactElement {
  const openSheet = useOpenSheet();
  const modelState = useAppStore(state => state.settings.modelState);
  const downloadedBytes = useAppStore(state => state.settings.modelBytesDone);
  const isPaused = useAppStore(state => state.settings.isModelDownloadPaused);
  const deleteModel = useAppStore(state => state.deleteModel);

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title="Delete the coach model?"
        message="This frees its space. Your records and chats stay, and the coach is off until you download it again."
        confirmLabel="Delete model"
        onConfirm={async () => {
          await deleteModel();
          showToast('success', 'Coach model deleted');
        }}
      />,
    );
  }

  return (
    <SettingsRow
      isFirst
      icon="chat"
      title="Coach model"
      caption={describeModel(modelState, downloadedBytes, isPaused)}
    >
      {modelState !== 'absent' && (
        <IconButton
          variant="outlined"
          icon="trash"
          label="Delete coach model"
          onPress={confirmDeletion}
        />
      )}
    </SettingsRow>
  );
}
