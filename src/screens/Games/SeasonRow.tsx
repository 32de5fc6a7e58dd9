import { memo, type ReactElement } from 'react';
import { GameRowContent } from '../../components/games/GameRowContent';
import { ResultBadge } from '../../components/games/ResultBadge';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { CATEGORY_LABELS, describeGame } from '../../games/gameSummary';
import type { Game, PastSeason } from '../../games/types';
import { PastSeasonSheet } from '../../sheets/pastSeason/PastSeasonSheet';
import { formatHeadlineRate } from '../../stats/headlineRate';
import { sumTotals } from '../../stats/totals';
import { formatCount, joinDetails } from '../../text/textFormat';

type Props = {
  record: Game | PastSeason;
  isFirst: boolean;
  isLast: boolean;
  onOpenGame(gameId: string): void;
};

/** A game, or a past season's totals. */
export const SeasonRow = memo(function SeasonRow(props: Props): ReactElement {
  const { record, onOpenGame, ...position } = props;
  const openSheet = useOpenSheet();

  if ('date' in record) {
    return (
      <ListRow
        {...position}
        accessibilityLabel={describeGame(record)}
        onPress={() => onOpenGame(record.id)}
      >
        <GameRowContent game={record} />
      </ListRow>
    );
  }

  const caption = joinDetails([
    CATEGORY_LABELS[record.category],
    formatCount(record.gameCount, 'game'),
    formatHeadlineRate(sumTotals([], [record])),
  ]);
  return (
    <ListRow
      {...position}
      accessibilityLabel={`${record.year} season totals, ${caption}`}
      onPress={() => openSheet(<PastSeasonSheet season={record} />)}
    >
      <ResultBadge result={null} fallbackIcon="book" />
      <RowText title="Season totals" caption={caption} />
      <Icon name="chevronRight" size={18} color="textSecondary" />
    </ListRow>
  );
});
