import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { clamp } from '../../analysis/geometry';
import { spacing } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { computeAxisScale } from './chartScale';
import { buildLinePaths } from './linePaths';

type Props = {
  title: string;
  subtitle: string;
  /** Oldest first, at least one. `null` is a gap. */
  values: (number | null)[];
  /** The position on the horizontal axis and the value of a point, as text. */
  describePoint(index: number): { label: string; value: string };
  reference: { value: number; label: string } | null;
  minTickStep: number;
  formatTick(value: number): string;
};

const HEIGHT = 140;
const INSET = 8;

/** A line chart with its header, which shows the latest value or the one under the finger. */
export function LineChart(props: Props): ReactElement {
  const { title, subtitle, values, describePoint, reference, minTickStep, formatTick } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const lastIndex = values.length - 1;
  const referenceValue = reference?.value ?? null;

  const { ticks, toX, toY, paths } = useMemo(() => {
    const definedValues = [...values, referenceValue].filter(value => value !== null);
    const { min, max, ticks } = computeAxisScale(definedValues, minTickStep);
    const toX = (index: number): number =>
      INSET + (width - 2 * INSET) * (lastIndex === 0 ? 0.5 : index / lastIndex);
    const toY = (value: number): number =>
      INSET + ((HEIGHT - 2 * INSET) * (max - value)) / (max - min);
    const positions =
      width === 0
        ? []
        : values.map((value, index) => (value === null ? null : { x: toX(index), y: toY(value) }));
    return { ticks, toX, toY, paths: buildLinePaths(positions, toY(min)) };
  }, [values, referenceValue, minTickStep, width, lastIndex]);

  function handleTouch(event: GestureResponderEvent): void {
    const fraction = (event.nativeEvent.locationX - INSET) / (width - 2 * INSET);
    setTouchedIndex(Math.round(clamp(fraction, 0, 1) * lastIndex));
  }

  const shownIndex = Math.min(touchedIndex ?? lastIndex, lastIndex);
  const shownValue = values[shownIndex] ?? null;
  const shownPoint = describePoint(shownIndex);
  const firstPoint = describePoint(0);
  const lastPoint = describePoint(lastIndex);
  const summary =
    `${title}, ${subtitle}: from ${firstPoint.value} on ${firstPoint.label} ` +
    `to ${lastPoint.value} on ${lastPoint.label}. ${reference?.label ?? ''}`;

  return (
    <View accessible role="img" aria-label={summary.trim()} style={styles.chart}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {touchedIndex === null ? subtitle : shownPoint.label}
          </AppText>
        </View>
        <AppText variant="statLarge" color="primary">
          {shownPoint.value}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.verticalAxis}>
          {ticks.map(tick => (
            <AppText key={tick} variant="label" color="textSecondary">
              {formatTick(tick)}
            </AppText>
          ))}
        </View>
        <View style={styles.fill}>
          <View
            testID="chart-plot"
            style={styles.plot}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleTouch}
            onResponderMove={handleTouch}
            onResponderRelease={() => setTouchedIndex(null)}
            onResponderTerminate={() => setTouchedIndex(null)}
          >
            <Svg width={width} height={HEIGHT} style={styles.drawing}>
              {ticks.map(tick => (
                <Line key={tick} x2={width} y1={toY(tick)} y2={toY(tick)} stroke={colors.border} />
              ))}
              <Path d={paths.area} fill={colors.primaryContainer} opacity={0.65} />
              {referenceValue !== null && (
                <Path
                  d={`M0 ${toY(referenceValue)}H${width}`}
                  stroke={colors.textSecondary}
                  strokeDasharray="3 4"
                />
              )}
              <Path
                d={paths.line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={values.length > width / 2 ? 1.25 : 2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              {touchedIndex !== null && (
                <Path d={`M${toX(shownIndex)} 0V${HEIGHT}`} stroke={colors.inputBorder} />
              )}
              {shownValue !== null && (
                <Circle
                  cx={toX(shownIndex)}
                  cy={toY(shownValue)}
                  r={5.5}
                  fill={colors.primary}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              )}
            </Svg>
          </View>
          <View style={[styles.horizontalAxis, lastIndex === 0 && styles.centered]}>
            {(lastIndex === 0 ? [lastPoint] : [firstPoint, lastPoint]).map(({ label }, index) => (
              <AppText key={index} variant="label" color="textSecondary">
                {label}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      {reference && (
        <View style={styles.legend}>
          <Svg width={24} height={2}>
            <Path d="M0 1H24" stroke={colors.textSecondary} strokeDasharray="3 4" />
          </Svg>
          <AppText variant="label" color="textSecondary">
            {reference.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  body: { flexDirection: 'row', gap: spacing.sm },
  verticalAxis: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  horizontalAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
