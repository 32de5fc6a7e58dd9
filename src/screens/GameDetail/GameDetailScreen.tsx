import { useState, type ReactElement } from 'react';
import { formatShortDate } from '../../calendar/dateFormat';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { StackHeader } from '../../components/StackHeader';
import { showToast } from '../../components/toast';
import { getGameTitle } from '../../games/gameSummary';
import type { Game } from '../../games/types';
import type { StackScreenProps } from '../../navigationTypes';
import { GameSheet } from '../../sheets/game/GameSheet';
import { useAppStore } from '../../store/useAppStore';
import { BoxScore } from './BoxScore';
import { Scoreboard } from './Scoreboard';

export function GameDetailScreen(props: StackScreenProps<'GameDetail'>): ReactElement {
  const { navigation, route } = props;
  const openSheet = useOpenSheet();
  const deleteGame = useAppStore(state => state.deleteGame);
  const storedGame = useAppStore(state => state.games.find(({ id }) => id === route.params.gameId));
  // Keeps the page filled while it slides away after a deletion.
  const [deletedGame, setDeletedGame] = useState<Game>();
  const game = storedGame ?? deletedGame;

  function confirmDeletion(target: Game): void {
    async function deleteAndGoBack(): Promise<void> {
      setDeletedGame(target);
      await deleteGame(target);
      showToast('success', 'Game deleted');
      navigation.goBack();
    }
    openSheet(
      <ConfirmSheet
        title="Delete this game?"
        message={`${getGameTitle(target)}, ${formatShortDate(target.date)}, will come out of your stats. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={deleteAndGoBack}
      />,
    );
  }

  const editButton = game && (
    <IconButton
      icon="edit"
      label="Edit game"
      onPress={() => openSheet(<GameSheet game={game} />)}
    />
  );
  return (
    <Screen
      header={<StackHeader title="Box score" onBack={navigation.goBack} action={editButton} />}
    >
      {game && (
        <ScreenScrollView>
          <Scoreboard game={game} />
          <BoxScore game={game} />
          <Button
            variant="dangerText"
            icon="trash"
            label="Delete game"
            onPress={() => confirmDeletion(game)}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
