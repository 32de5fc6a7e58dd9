import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findComparableAnalyses, type FinishedAnalysis } from '../../analysis/analysisStatus';
import {
  FAILURE_MESSAGES,
  KIND_PLURAL_LABELS,
  LOW_FRAME_RATE_MESSAGE,
} from '../../analysis/analysisText';
import { hasLowFrameRate } from '../../analysis/clipRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ClipLoadingView } from '../../components/form/ClipLoadingView';
import { useClip } from '../../components/form/useClip';
import { Notice } from '../../components/Notice';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { ChooseClipSheet } from '../../sheets/form/ChooseClipSheet';
import { useAppStore } from '../../store/useAppStore';
import { joinDetails } from '../../text/textFormat';
import { spacing } from '../../theme/measures';
import { ClipPhoto } from './ClipPhoto';
import { ClipPlayer } from './ClipPlayer';
import { MetricCards } from './MetricCards';
import { useOpenRerunSheet } from './useOpenRerunSheet';

type Props = { analysis: FinishedAnalysis; onCompare(otherAnalysisId: string): void };

export function FinishedView({ analysis, onCompare }: Props): ReactElement {
  const openSheet = useOpenSheet();
  const openRerunSheet = useOpenRerunSheet(analysis);
  const analyses = useAppStore(state => state.formAnalyses);
  const rerunFailure = useAppStore(state => state.rerunFailures[analysis.id]);
  const clip = useClip(analysis);
  if (clip.status !== 'loaded') return <ClipLoadingView state={clip} />;

  const { timeline, videoUri } = clip.value;
  const { kind, fps, slowMotionFactor } = analysis;
  const comparableAnalyses = findComparableAnalyses(analyses, analysis);
  return (
    <>
      {rerunFailure && (
        <Notice
          tone="error"
          title="The earlier result is kept"
          message={FAILURE_MESSAGES[rerunFailure]}
        />
      )}
      {timeline ? (
        <ClipPlayer analysis={analysis} timeline={timeline} videoUri={videoUri} />
      ) : (
        <>
          <ClipPhoto analysis={analysis} caption="Numbers only" />
          <MetricCards analysis={analysis} />
          <Notice
            tone="info"
            message="This clip was restored without its frames, so it has no playback or sequence photo."
          />
        </>
      )}
      {timeline && videoUri === null && (
        <Notice tone="info" message="The video isn’t on this phone, so the skeleton plays alone." />
      )}
      <View style={styles.actions}>
        {comparableAnalyses.length > 0 && (
          <Button
            variant="secondary"
            icon="compare"
            label={`Compare ${KIND_PLURAL_LABELS[kind].toLowerCase()}`}
            onPress={() =>
              openSheet(<ChooseClipSheet analyses={comparableAnalyses} onChoose={onCompare} />)
            }
          />
        )}
        {videoUri !== null && (
          <View style={styles.links}>
            <Button
              variant="text"
              icon="crop"
              label="Wrong person?"
              onPress={() => openRerunSheet('reframe')}
            />
            <Button
              variant="text"
              icon="sliders"
              label="Change options"
              onPress={() => openRerunSheet('edit')}
            />
          </View>
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {joinDetails([
            `Filmed at ${Math.round(fps * slowMotionFactor)} fps`,
            slowMotionFactor > 1 && `${slowMotionFactor}× slow motion`,
            hasLowFrameRate(analysis) && LOW_FRAME_RATE_MESSAGE,
          ])}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
