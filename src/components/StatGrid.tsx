import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { StatDefinition } from '../stats/statDefinition';
import type { StatTotals } from '../stats/totals';
import { sizes, spacing } from '../theme/measures';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

type Props = {
  stats: StatDefinition[];
  totals: StatTotals;
  isLarge?: boolean;
  onPressStat(stat: StatDefinition): void;
};

const COLUMN_COUNT = 4;
const NARROW_SCREEN_WIDTH = 375;

/** Returns the largest size at which the longest of `values` fits its column. */
function selectValueVariant(values: string[], screenWidth: number, isLarge = false): TextVariant {
  const maxLength = Math.max(...values.map(value => value.length));
  if (screenWidth < NARROW_SCREEN_WIDTH) return maxLength <= 4 ? 'stat' : 'heading';
  return isLarge && maxLength <= 5 ? 'statMedium' : 'stat';
}

export function StatGrid({ stats, totals, isLarge, onPressStat }: Props): ReactElement {
  const values = stats.map(stat => stat.formatValue(totals));
  const valueVariant = selectValueVariant(values, useSafeAreaFrame().width, isLarge);
  const rows = Array.from({ length: Math.ceil(stats.length / COLUMN_COUNT) }, (_, index) =>
    stats.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );

  function renderStat(stat: StatDefinition): ReactElement {
    const value = stat.formatValue(totals);
    return (
      <Touchable
        key={stat.name}
        aria-label={`${stat.abbreviation} ${value}, ${stat.name}`}
        onPress={() => onPressStat(stat)}
        style={styles.cell}
      >
        <AppText variant={valueVariant}>{value}</AppText>
        <AppText variant="label" color="textSecondary">
          {stat.abbreviation}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.grid}>
          {index > 0 && <Divider />}
          <View style={styles.row}>{row.map(renderStat)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, marginRight: -spacing.md },
  cell: {
    minWidth: '25%',
    minHeight: sizes.touchTarget,
    paddingRight: 6,
    justifyContent: 'center',
  },
});
