import { DEFAULT_CROP } from '../../analysis/cropEditing';
import type { AnalysisOptions, FormAnalysis } from '../../analysis/types';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { ClipOptionsSheet } from '../../sheets/form/ClipOptionsSheet';
import { useAppStore } from '../../store/useAppStore';

/** Returns the function that opens the options of `analysis` for a new run. `reframe` adds a crop box. */
export function useOpenRerunSheet(analysis: FormAnalysis): (purpose: 'reframe' | 'edit') => void {
  const openSheet = useOpenSheet();
  const probeVideo = useAppStore(state => state.probeVideo);
  const rerunAnalysis = useAppStore(state => state.rerunAnalysis);
  const { videoUri, kind, heightCm, wristSide, slowMotionFactor, range } = analysis;

  async function openRerunSheet(purpose: 'reframe' | 'edit'): Promise<void> {
    if (videoUri === null) return;
    const crop = analysis.crop ?? (purpose === 'reframe' ? DEFAULT_CROP : null);
    const options: AnalysisOptions = { kind, heightCm, wristSide, slowMotionFactor, range, crop };
    openSheet(
      <ClipOptionsSheet
        title="Analyse again"
        videoName={videoUri}
        videoInfo={await probeVideo(videoUri)}
        initialOptions={options}
        onSubmit={changedOptions => rerunAnalysis(analysis, changedOptions)}
      />,
    );
  }

  return purpose =>
    void openRerunSheet(purpose).catch(() =>
      showToast('error', 'The video didn’t open', 'Add it again from your photo library.'),
    );
}
