import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import type { StatDefinition } from '../../stats/statDefinition';
import type { StatTotals } from '../../stats/totals';
import { radii, sizes, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

type Row = { label: string; totals: StatTotals };

type Props = {
  title: string;
  stats: StatDefinition[];
  /** Latest first. The table shows them oldest first, above the career row. */
  seasons: Row[];
  careerTotals: StatTotals;
  onPressStat(stat: StatDefinition): void;
};

const COLLAPSED_SEASON_COUNT = 8;

/** One row per season. It is built of columns, so that each is as wide as its widest value. */
export function SeasonTable(props: Props): ReactElement {
  const { title, stats, seasons, careerTotals, onPressStat } = props;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSeasons = isExpanded ? seasons : seasons.slice(0, COLLAPSED_SEASON_COUNT);
  const rows = [...[...shownSeasons].reverse(), { label: 'Career', totals: careerTotals }];

  function renderCells(getText: (row: Row) => string, stat?: StatDefinition): ReactElement[] {
    return rows.map((row, index) => {
      const isCareer = index === rows.length - 1;
      return (
        <AppText
          key={row.label}
          variant="captionStrong"
          align={stat && 'right'}
          accessibilityLabel={stat && `${row.label} ${stat.abbreviation} ${getText(row)}`}
          style={[styles.cell, index % 2 === 1 && styles.stripe, isCareer && styles.careerCell]}
        >
          {getText(row)}
        </AppText>
      );
    });
  }

  return (
    <Card>
      <SectionHeader title={title} detail="Swipe for more" />
      <View style={styles.table}>
        <View>
          <View style={styles.headerCell}>
            <AppText variant="label" color="primary">
              Year
            </AppText>
          </View>
          {renderCells(row => row.label)}
        </View>
        <ScrollView horizontal>
          {stats.map(stat => (
            <View key={stat.name}>
              <Touchable
                aria-label={`${stat.abbreviation} column, ${stat.name}`}
                onPress={() => onPressStat(stat)}
                style={styles.headerCell}
              >
                <AppText variant="label" color="primary" align="right">
                  {stat.abbreviation}
                </AppText>
              </Touchable>
              {renderCells(row => stat.formatValue(row.totals), stat)}
            </View>
          ))}
        </ScrollView>
      </View>
      {shownSeasons.length < seasons.length && (
        <Button
          variant="text"
          label={`Show all ${seasons.length} seasons`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.control },
  headerCell: {
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  cell: { padding: spacing.sm, fontVariant: ['tabular-nums'] },
  stripe: { backgroundColor: colors.background },
  careerCell: { backgroundColor: colors.highlight },
}));
