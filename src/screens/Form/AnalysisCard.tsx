import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveStatus } from '../../analysis/analysisStatus';
import { formatAnalysisDate, KIND_LABELS, summarizeAnalysis } from '../../analysis/analysisText';
import type { FormAnalysis } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { AnalysisProgressBar } from '../../components/form/AnalysisProgressBar';
import { MediaBadge } from '../../components/form/MediaBadge';
import { Thumbnail } from '../../components/form/Thumbnail';
import { PhotoFrame } from '../../components/PhotoFrame';
import { Touchable } from '../../components/Touchable';
import { THUMBNAIL_SIZE } from '../../storage/services/thumbnailFiles';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';

type Props = {
  analysis: FormAnalysis;
  width: number;
  tilt: 'left' | 'right';
  onOpen(analysisId: string): void;
};

export const AnalysisCard = memo(function AnalysisCard(props: Props): ReactElement {
  const { width, tilt, onOpen } = props;
  const today = useAppStore(state => state.today);
  const units = useAppStore(state => state.settings.units);
  const hasJob = useAppStore(state => props.analysis.id in state.analysisProgress);
  const analysis = resolveStatus(props.analysis, hasJob);
  const { id, kind, status } = analysis;
  const date = formatAnalysisDate(analysis, today);
  const summary = summarizeAnalysis(analysis, units);
  return (
    <Touchable
      aria-label={`${KIND_LABELS[kind]}, ${date}, ${summary}`}
      onPress={() => onOpen(id)}
      style={{ width }}
    >
      <PhotoFrame
        aspectRatio={THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height}
        tilt={tilt}
        style={styles.frame}
        caption={
          <>
            <View style={styles.heading}>
              <AppText variant="script" style={styles.kind}>
                {KIND_LABELS[kind]}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {date}
              </AppText>
            </View>
            {status === 'done' && <AppText variant="label">{summary}</AppText>}
            {status === 'running' && <AnalysisProgressBar analysisId={id} />}
          </>
        }
      >
        <Thumbnail analysis={analysis} />
        {status !== 'done' && <MediaBadge label={summary} />}
      </PhotoFrame>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1, gap: 2, padding: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  kind: { paddingRight: spacing.sm },
});
