import type { ReactElement } from 'react';
import { isFinished, type FinishedAnalysis } from '../../analysis/analysisStatus';
import { formatAnalysisDate } from '../../analysis/analysisText';
import { ClipLoadingView } from '../../components/form/ClipLoadingView';
import { useClip } from '../../components/form/useClip';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigationTypes';
import { useAppStore } from '../../store/useAppStore';
import { ComparisonPlayer } from './ComparisonPlayer';
import { DifferenceTable } from './DifferenceTable';

type Props = { earlier: FinishedAnalysis; later: FinishedAnalysis };

function Comparison({ earlier, later }: Props): ReactElement {
  const today = useAppStore(state => state.today);
  const earlierClip = useClip(earlier);
  const laterClip = useClip(later);
  if (earlierClip.status !== 'loaded') return <ClipLoadingView state={earlierClip} />;
  if (laterClip.status !== 'loaded') return <ClipLoadingView state={laterClip} />;

  const earlierDate = formatAnalysisDate(earlier, today);
  const laterDate = formatAnalysisDate(later, today);
  const isSameDate = earlierDate === laterDate;
  const { timeline, videoUri } = earlierClip.value;
  const { timeline: laterTimeline, videoUri: laterVideoUri } = laterClip.value;
  return (
    <>
      {timeline && laterTimeline ? (
        <ComparisonPlayer
          clip={{ label: isSameDate ? 'Earlier' : earlierDate, timeline, videoUri }}
          otherClip={{
            label: isSameDate ? 'Later' : laterDate,
            timeline: laterTimeline,
            videoUri: laterVideoUri,
          }}
        />
      ) : (
        <Notice
          tone="info"
          title={`From ${earlierDate} to ${laterDate}`}
          message="A clip was restored without its frames, so only the numbers can be compared."
        />
      )}
      <DifferenceTable earlier={earlier} later={later} />
    </>
  );
}

export function CompareClipsScreen({
  route,
  navigation,
}: StackScreenProps<'CompareClips'>): ReactElement {
  const { analysisId, otherAnalysisId } = route.params;
  const analyses = useAppStore(state => state.formAnalyses);
  const [later, earlier] = analyses
    .filter(isFinished)
    .filter(({ id }) => id === analysisId || id === otherAnalysisId);
  return (
    <Screen header={<StackHeader title="Compare" onBack={navigation.goBack} />}>
      <ScreenScrollView>
        {earlier && later ? (
          <Comparison earlier={earlier} later={later} />
        ) : (
          <Notice
            tone="info"
            message="One of these clips is no longer here. Go back and choose another."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
