import { useEffect, type ReactElement } from 'react';
import { isFinished, isInProgress } from '../../analysis/analysisStatus';
import { formatAnalysisDate, KIND_LABELS } from '../../analysis/analysisText';
import { useAnalysis } from '../../components/form/useAnalysis';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigationTypes';
import { DeleteClipSheet } from '../../sheets/form/DeleteClipSheet';
import { useAppStore } from '../../store/useAppStore';
import { joinDetails } from '../../text/textFormat';
import { FinishedView } from './FinishedView';
import { ProgressView } from './ProgressView';
import { StoppedView } from './StoppedView';

export function AnalysisDetailScreen({
  route,
  navigation,
}: StackScreenProps<'AnalysisDetail'>): ReactElement {
  const { analysisId } = route.params;
  const openSheet = useOpenSheet();
  const today = useAppStore(state => state.today);
  const analysis = useAnalysis(analysisId);
  const isDeleted = analysis === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <Screen />;

  const confirmDeletion = (): void => openSheet(<DeleteClipSheet analysis={analysis} />);
  const openComparison = (otherAnalysisId: string): void =>
    navigation.navigate('CompareClips', { analysisId, otherAnalysisId });
  const isStopped = !isFinished(analysis) && !isInProgress(analysis);

  return (
    <Screen
      header={
        <StackHeader
          title={joinDetails([KIND_LABELS[analysis.kind], formatAnalysisDate(analysis, today)])}
          onBack={navigation.goBack}
          action={
            !isStopped && <IconButton icon="trash" label="Delete clip" onPress={confirmDeletion} />
          }
        />
      }
    >
      {/* The key resets the scroll offset when the status changes. */}
      <ScreenScrollView key={`${analysisId}-${analysis.status}`}>
        {isFinished(analysis) && <FinishedView analysis={analysis} onCompare={openComparison} />}
        {isInProgress(analysis) && <ProgressView analysis={analysis} />}
        {isStopped && <StoppedView analysis={analysis} onDelete={confirmDeletion} />}
      </ScreenScrollView>
    </Screen>
  );
}
