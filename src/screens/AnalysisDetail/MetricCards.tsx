import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { findComparableAnalyses, type FinishedAnalysis } from '../../analysis/analysisStatus';
import { METRIC_KEYS, type MetricKey } from '../../analysis/metricDisplay';
import { useContentWidth } from '../../components/useContentWidth';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { MetricCard } from './MetricCard';

type Props = {
  analysis: FinishedAnalysis;
  /** The file time of each maximum, where it is known. */
  metricTimesMs?: Record<MetricKey, number | null>;
  onJump?(timeMs: number): void;
};

const MIN_COLUMN_WIDTH = 110;

export function MetricCards({ analysis, metricTimesMs, onJump }: Props): ReactElement {
  const analyses = useAppStore(state => state.formAnalyses);
  const previous = findComparableAnalyses(analyses, analysis).find(
    other => other.createdAt < analysis.createdAt,
  );
  const keys = METRIC_KEYS[analysis.kind];
  const hasColumns =
    useContentWidth() / keys.length >= MIN_COLUMN_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={[styles.cards, hasColumns && styles.columns]}>
      {keys.map(key => {
        const timeMs = metricTimesMs?.[key] ?? null;
        return (
          <MetricCard
            key={key}
            analysis={analysis}
            previousMetrics={previous?.metrics}
            metricKey={key}
            layout={hasColumns ? 'column' : 'row'}
            onJump={timeMs === null ? undefined : () => onJump?.(timeMs)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
});
