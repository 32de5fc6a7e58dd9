import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { ClipRefusalSheet } from '../../sheets/form/ClipRefusalSheet';
import { NewClipSheet } from '../../sheets/form/NewClipSheet';
import { PhotoAccessSheet } from '../../sheets/form/PhotoAccessSheet';
import { useAppStore } from '../../store/useAppStore';

type AddClip = { addClip(): void; isPicking: boolean };

/** The flow from the permission prompt to the options sheet, or to the reason for a refusal. */
export function useAddClip(onAdded: (analysisId: string) => void): AddClip {
  const openSheet = useOpenSheet();
  const pickClip = useAppStore(state => state.pickClip);
  const { run, isRunning } = useAsyncAction();

  async function pickAndOpenSheet(): Promise<void> {
    const result = await pickClip();
    switch (result.outcome) {
      case 'cancelled':
        return;
      case 'picked':
        return openSheet(<NewClipSheet clip={result.clip} onAdded={onAdded} />);
      case 'permissionDenied':
        return openSheet(<PhotoAccessSheet purpose="pick" />);
      default:
        return openSheet(<ClipRefusalSheet refusal={result} onPickAgain={addClip} />);
    }
  }

  function addClip(): void {
    run(() =>
      pickAndOpenSheet().catch(() => showToast('error', 'Your videos didn’t open', 'Try again.')),
    );
  }

  return { addClip, isPicking: isRunning };
}
