import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDayAndMonth } from '../../calendar/dateFormat';
import {
  formatPlayerLine,
  formatScore,
  getGameResult,
  getGameTitle,
} from '../../games/gameSummary';
import type { Game } from '../../games/types';
import { AppText } from '../AppText';
import { RowText } from '../RowText';
import { ResultBadge } from './ResultBadge';

/** The cells of a game's row: result, opponent and line, score and date. */
export function GameRowContent({ game }: { game: Game }): ReactElement {
  const score = formatScore(game);
  return (
    <>
      <ResultBadge result={getGameResult(game)} />
      <RowText title={getGameTitle(game)} caption={formatPlayerLine(game)} />
      <View>
        {score && (
          <AppText variant="bodyStrong" align="right">
            {score}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" align="right">
          {formatDayAndMonth(game.date)}
        </AppText>
      </View>
    </>
  );
}
