import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { StatDefinition } from '../stats/statDefinition';
import type { StatTotals } from '../stats/totals';
import { sizes, spacing } from '../theme/measures';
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
/** Four large five-character values, such as "1.350", need this screen width. */
const MIN_WIDTH_FOR_LARGE_VALUES = 390;

export function StatGrid({ stats, totals, isLarge, onPressStat }: Props): ReactElement {
  const isWide = useSafeAreaFrame().width >= MIN_WIDTH_FOR_LARGE_VALUES;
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
        <AppText variant={isLarge && isWide ? 'statLarge' : 'stat'}>{value}</AppText>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -spacing.md },
  cell: {
    minWidth: '25%',
    minHeight: sizes.touchTarget,
    paddingRight: 6,
    justifyContent: 'center',
  },
});
