import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findComparableAnalyses, type FinishedAnalysis } from '../../analysis/analysisStatus';
import {
  describeChange,
  formatMetric,
  getDisplayValue,
  METRIC_KEYS,
  METRIC_LABELS,
  type MetricKey,
} from '../../analysis/metricDisplay';
import { METRIC_GLOSSARY } from '../../analysis/metricGlossary';
import { AppText } from '../../components/AppText';
import { useContentWidth } from '../../components/form/useContentWidth';
import { Icon } from '../../components/icons/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Touchable } from '../../components/Touchable';
import { SPEED_UNIT_LABELS } from '../../settings/units';
import { GlossarySheet } from '../../sheets/GlossarySheet';
import { useAppStore } from '../../store/useAppStore';
import { sizes, spacing } from '../../theme/measures';
import { createPaperStyle } from '../../theme/surfaces';
import { createThemedStyles } from '../../theme/useTheme';

type Props = {
  analysis: FinishedAnalysis;
  /** The file time of each maximum. A card without one opens its glossary entry. */
  metricTimesMs?: Record<MetricKey, number | null>;
  onJump?(timeMs: number): void;
};

const MIN_CARD_WIDTH = 104;

export function MetricCards({ analysis, metricTimesMs, onJump }: Props): ReactElement {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const units = useAppStore(state => state.settings.units);
  const analyses = useAppStore(state => state.formAnalyses);
  const { metrics, kind, createdAt } = analysis;
  const previous = findComparableAnalyses(analyses, analysis).find(
    other => other.createdAt < createdAt,
  );
  const keys = METRIC_KEYS[kind];
  const isStacked = useContentWidth() / keys.length - spacing.sm < MIN_CARD_WIDTH;

  function renderCard(key: MetricKey): ReactElement {
    const entry = METRIC_GLOSSARY[key];
    const value = formatMetric(metrics, key, units);
    const change = describeChange(metrics, previous?.metrics, key, units);
    const timeMs = metricTimesMs?.[key] ?? null;
    const hasUnit = key === 'swingSpeedKmh' && metrics[key] !== null;
    const openGlossary = () =>
      openSheet(<GlossarySheet entry={entry} example={{ title: `This ${kind}`, value }} />);
    return (
      <View key={key} style={[styles.card, !isStacked && styles.column]}>
        <Touchable
          aria-label={`${METRIC_LABELS[key]}: ${value}, ${change}`}
          accessibilityHint={timeMs === null ? undefined : 'Shows the frame of this maximum'}
          onPress={timeMs === null ? openGlossary : () => onJump?.(timeMs)}
          style={styles.content}
        >
          <AppText variant="label" color="textSecondary" style={!isStacked && styles.label}>
            {METRIC_LABELS[key]}
          </AppText>
          <View style={styles.figure}>
            <AppText variant="statLarge">
              {hasUnit ? getDisplayValue(metrics, key, units) : value}
            </AppText>
            {hasUnit && (
              <AppText variant="label" color="textSecondary">
                {SPEED_UNIT_LABELS[units]}
              </AppText>
            )}
          </View>
          <AppText variant="label" color="textSecondary" style={styles.change}>
            {change}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={`About ${entry.name.toLowerCase()}`}
          onPress={openGlossary}
          style={styles.infoButton}
        >
          <Icon name="info" size={18} color="primary" />
        </Touchable>
      </View>
    );
  }

  return <View style={[styles.cards, !isStacked && styles.row]}>{keys.map(renderCard)}</View>;
}

const useStyles = createThemedStyles(colors => ({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  card: createPaperStyle(colors),
  column: { flex: 1 },
  content: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.sm, paddingVertical: 10 },
  label: { minHeight: 32 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  change: { paddingRight: 18 },
  infoButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
}));
