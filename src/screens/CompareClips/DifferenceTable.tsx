import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FinishedAnalysis } from '../../analysis/analysisStatus';
import {
  formatDifference,
  formatMetric,
  getDisplayDifference,
  METRIC_KEYS,
  METRIC_LABELS,
  type MetricKey,
} from '../../analysis/metricDisplay';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';

type Props = { earlier: FinishedAnalysis; later: FinishedAnalysis };

/** Each metric under its clip, with the change from `earlier` to `later` between them. */
export function DifferenceTable({ earlier, later }: Props): ReactElement {
  const units = useAppStore(state => state.settings.units);
  const keys = METRIC_KEYS[later.kind];

  function describeDifference(key: MetricKey): string {
    const difference = getDisplayDifference(later.metrics, earlier.metrics, key, units);
    if (difference === null) return 'Not measured';
    return difference === 0 ? 'No change' : formatDifference(difference, key, units);
  }

  return (
    <View>
      {keys.map((key, index) => {
        const earlierValue = formatMetric(earlier.metrics, key, units);
        const laterValue = formatMetric(later.metrics, key, units);
        const difference = describeDifference(key);
        return (
          <ListRow key={key} isFirst={index === 0} isLast={index === keys.length - 1}>
            <View
              accessible
              role="group"
              aria-label={`${METRIC_LABELS[key]}: from ${earlierValue} to ${laterValue}, ${difference}`}
              style={styles.metric}
            >
              <AppText variant="label" color="textSecondary" align="center">
                {METRIC_LABELS[key]}
              </AppText>
              <View style={styles.values}>
                <AppText variant="stat">{earlierValue}</AppText>
                <AppText variant="captionStrong" align="center" style={styles.difference}>
                  {difference}
                </AppText>
                <AppText variant="stat">{laterValue}</AppText>
              </View>
            </View>
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flex: 1, gap: 2 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  difference: { flex: 1 },
});
