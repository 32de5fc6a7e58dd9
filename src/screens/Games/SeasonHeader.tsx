import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { formatTeamRecord } from '../../games/gameSummary';
import { formatHeadlineRate } from '../../stats/headlineRate';
import { sumTotals, type Season } from '../../stats/totals';
import { formatCount, joinDetails } from '../../text/textFormat';
import { spacing } from '../../theme/measures';

export const SeasonHeader = memo(function SeasonHeader({
  season,
}: {
  season: Season;
}): ReactElement {
  const totals = sumTotals(season.games, season.pastSeasons);
  const detail = joinDetails([
    formatCount(totals.gameCount, 'game'),
    formatTeamRecord(season.games),
    formatHeadlineRate(totals),
  ]);
  return <SectionHeader title={String(season.year)} detail={detail} style={styles.header} />;
});

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
