import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GameRowContent } from '../../components/games/GameRowContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { describeGame } from '../../games/gameSummary';
import type { Game } from '../../games/types';
import { spacing } from '../../theme/measures';

export function LastGame({ game, onPress }: { game: Game; onPress(): void }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title="Last game" />
      <Touchable aria-label={describeGame(game)} onPress={onPress}>
        <Card>
          <View style={styles.row}>
            <GameRowContent game={game} />
          </View>
          {game.note !== '' && (
            <AppText variant="script" color="primary" numberOfLines={2}>
              {game.note}
            </AppText>
          )}
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
