import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FinishedAnalysis } from '../../analysis/analysisStatus';
import {
  describeChange,
  formatMetric,
  METRIC_LABELS,
  type MetricKey,
} from '../../analysis/metricDisplay';
import { METRIC_GLOSSARY } from '../../analysis/metricGlossary';
import type { FormMetrics } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Touchable } from '../../components/Touchable';
import { GlossarySheet } from '../../sheets/GlossarySheet';
import { useAppStore } from '../../store/useAppStore';
import { sizes, spacing } from '../../theme/measures';
import { createPaperStyle } from '../../theme/surfaces';
import { createThemedStyles } from '../../theme/useTheme';

type Props = {
  analysis: FinishedAnalysis;
  previousMetrics: FormMetrics | undefined;
  metricKey: MetricKey;
  layout: 'column' | 'row';
  /** Without it, the whole card opens the glossary entry. */
  onJump?(): void;
};

/** In proportion to the labels, so that each takes two lines. */
const COLUMN_FLEX: Record<MetricKey, number> = {
  maxTrunkTiltDeg: 0.82,
  maxHipShoulderSepDeg: 1.17,
  swingSpeedKmh: 1,
};

export function MetricCard(props: Props): ReactElement {
  const { analysis, previousMetrics, metricKey, layout, onJump } = props;
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const units = useAppStore(state => state.settings.units);
  const entry = METRIC_GLOSSARY[metricKey];
  const value = formatMetric(analysis.metrics, metricKey, units);
  const [number, unit] = value.split(' ');
  const changeLines = describeChange(analysis.metrics, previousMetrics, metricKey, units);
  const isColumn = layout === 'column';

  const openGlossary = (): void =>
    openSheet(<GlossarySheet entry={entry} example={{ title: `This ${analysis.kind}`, value }} />);

  const label = (
    <AppText variant="label" style={isColumn && styles.columnLabel}>
      {METRIC_LABELS[metricKey]}
    </AppText>
  );
  const figure = (
    <View style={styles.figure}>
      <AppText variant="statLarge">{number}</AppText>
      {unit && (
        <AppText variant="label" color="textSecondary">
          {unit}
        </AppText>
      )}
    </View>
  );
  const change = (
    <AppText variant="label" color="textSecondary">
      {changeLines.join(isColumn ? '\n' : ' ')}
    </AppText>
  );

  return (
    <View style={[styles.card, isColumn && { flex: COLUMN_FLEX[metricKey] }]}>
      <Touchable
        aria-label={`${METRIC_LABELS[metricKey]}: ${value}, ${changeLines.join(' ')}`}
        accessibilityHint={onJump && 'Shows the frame of this maximum'}
        onPress={onJump ?? openGlossary}
        style={[styles.content, !isColumn && styles.rowContent]}
      >
        {isColumn ? (
          <>
            {label}
            {figure}
            {change}
          </>
        ) : (
          <>
            <View style={styles.rowText}>
              {label}
              {change}
            </View>
            {figure}
          </>
        )}
      </Touchable>
      <Touchable
        aria-label={`About ${entry.name.toLowerCase()}`}
        onPress={openGlossary}
        style={[styles.infoButton, isColumn && styles.cornerButton]}
      >
        <Icon name="info" size={16} color="primary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { ...createPaperStyle(colors), flexDirection: 'row' },
  content: { flex: 1, gap: 2, paddingLeft: 10, paddingRight: spacing.xs, paddingVertical: 10 },
  rowContent: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  rowText: { flex: 1 },
  columnLabel: { flexGrow: 1 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  infoButton: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
}));
