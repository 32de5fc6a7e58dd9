import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { spacing } from '../../theme/measures';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export type Bar = {
  value: number;
  label: string;
  /** A second line under `label`. */
  secondaryLabel: string;
  /** Read by screen readers. */
  description: string;
};

type Props = {
  /** Read by screen readers. */
  label: string;
  bars: Bar[];
  /** Drawn as a dashed line. It must not exceed the highest bar. */
  referenceValue: number;
  selectedIndex: number;
  onSelect(index: number): void;
};

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const VALUE_LABEL_HEIGHT = 24;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT;
/** Lets a label be wider than its column without wrapping. */
const LABEL_OVERHANG = 10;

/** Bars from zero, each with its value above it. One bar is selected. */
export function BarChart(props: Props): ReactElement {
  const { label, bars, referenceValue, selectedIndex, onSelect } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const toHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue);
  const referenceY = PLOT_HEIGHT - toHeight(referenceValue);

  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {referenceValue > 0 && (
        <Svg width="100%" height={PLOT_HEIGHT} style={styles.reference} aria-hidden>
          <Line
            x2="100%"
            y1={referenceY}
            y2={referenceY}
            stroke={colors.textSecondary}
            strokeDasharray="3 4"
          />
        </Svg>
      )}
      {bars.map((bar, index) => {
        const isSelected = index === selectedIndex;
        const height = toHeight(bar.value);
        const textColor = isSelected ? 'text' : 'textSecondary';
        const emptyFill = isSelected ? colors.primary : colors.border;
        const fill = isSelected ? colors.primary : colors.chartFill;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={bar.description}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View style={styles.label}>
                <AppText variant="label" color={textColor} style={styles.value}>
                  {bar.value}
                </AppText>
              </View>
              <Svg width="100%" height={height} aria-hidden>
                <Rect
                  x="14%"
                  width="72%"
                  height={height}
                  rx={Math.min(5, height / 2)}
                  fill={bar.value > 0 ? fill : emptyFill}
                />
              </Svg>
            </View>
            <View style={styles.label}>
              <AppText variant="label" color={textColor} style={isSelected && styles.selectedLabel}>
                {bar.label}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {bar.secondaryLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  reference: { position: 'absolute', pointerEvents: 'none' },
  column: { flex: 1, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', gap: 2 },
  label: { marginHorizontal: -LABEL_OVERHANG, alignItems: 'center', pointerEvents: 'none' },
  // Masks the reference line where it would cross the digits.
  value: { paddingHorizontal: 1, backgroundColor: colors.surface },
  selectedLabel: { borderBottomWidth: 2, borderBottomColor: colors.primary, marginBottom: -2 },
}));
