import type { ReactElement } from 'react';
import type { FormAnalysis } from '../../analysis/types';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/toast';
import { useAppStore } from '../../store/useAppStore';

export function DeleteClipSheet({ analysis }: { analysis: FormAnalysis }): ReactElement {
  const deleteAnalysis = useAppStore(state => state.deleteAnalysis);

  async function deleteClip(): Promise<void> {
    await deleteAnalysis(analysis);
    showToast('success', 'Clip deleted');
  }

  return (
    <ConfirmSheet
      title={`Delete this ${analysis.kind}?`}
      message="Its numbers and Inningbook’s copy of the video are deleted for good. Your photo library isn’t changed."
      confirmLabel="Delete"
      onConfirm={deleteClip}
    />
  );
}
