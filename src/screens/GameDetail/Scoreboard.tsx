import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLongDate } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ResultBadge } from '../../components/games/ResultBadge';
import { RowText } from '../../components/RowText';
import {
  CATEGORY_LABELS,
  getGameResult,
  getGameTitle,
  RESULT_LABELS,
} from '../../games/gameSummary';
import type { Game } from '../../games/types';
import { joinDetails } from '../../text/textFormat';
import { spacing } from '../../theme/measures';

function ScoreLine(props: { team: string; score: number | null; hasLost: boolean }): ReactElement {
  const color = props.hasLost ? 'textSecondary' : 'text';
  return (
    <View accessible style={styles.row}>
      <AppText variant="title" color={color} style={styles.team}>
        {props.team}
      </AppText>
      <AppText variant="statLarge" color={color}>
        {props.score}
      </AppText>
    </View>
  );
}

export function Scoreboard({ game }: { game: Game }): ReactElement {
  const result = getGameResult(game);
  return (
    <Card hasTape style={styles.card}>
      <View style={styles.row}>
        <ResultBadge result={result} />
        <RowText
          title={formatLongDate(game.date)}
          caption={joinDetails([
            result ? RESULT_LABELS[result] : 'No score entered',
            CATEGORY_LABELS[game.category],
          ])}
        />
      </View>
      <Divider />
      {result ? (
        <>
          <ScoreLine team="Us" score={game.teamScore} hasLost={result === 'L'} />
          <ScoreLine
            team={game.opponent || 'Them'}
            score={game.oppScore}
            hasLost={result === 'W'}
          />
        </>
      ) : (
        <AppText variant="title">{getGameTitle(game)}</AppText>
      )}
      {game.note !== '' && (
        <AppText variant="script" color="primary">
          {game.note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  team: { flex: 1 },
});
