import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import type { TabScreenProps } from '../../navigationTypes';
import { GameSheet } from '../../sheets/game/GameSheet';
import { PracticeSheet } from '../../sheets/practice/PracticeSheet';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { ArmCareNote } from './ArmCareNote';
import { CareerCard } from './CareerCard';
import { HomeHeader } from './HomeHeader';
import { LastGame } from './LastGame';
import { PracticeNotes } from './PracticeNotes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const openSheet = useOpenSheet();
  const lastGame = useAppStore(state => state.games[0]);
  const hasStats = useAppStore(state => state.games.length + state.pastSeasons.length > 0);
  const hasPractice = useAppStore(state => state.practiceSessions.length > 0);

  const buttons = (
    <>
      <Button
        icon="plus"
        label={hasStats ? 'Add game' : 'Add your first game'}
        onPress={() => openSheet(<GameSheet />)}
        style={hasStats && styles.action}
      />
      <Button
        variant="secondary"
        icon="stopwatch"
        label="Log practice"
        onPress={() => openSheet(<PracticeSheet />)}
        style={hasStats && styles.action}
      />
    </>
  );

  return (
    <Screen header={<HomeHeader onOpenSettings={() => navigation.navigate('Settings')} />}>
      <ScreenScrollView>
        {hasStats ? (
          <>
            <CareerCard onOpenStats={() => navigation.navigate('Stats')} />
            <PracticeNotes />
            <View style={styles.actions}>{buttons}</View>
          </>
        ) : (
          <>
            {hasPractice && <PracticeNotes />}
            <EmptyState
              caption="Page one is yours"
              message="Add a game and your average, OPS and ERA work themselves out."
            >
              {buttons}
            </EmptyState>
          </>
        )}
        <ArmCareNote />
        {lastGame && (
          <LastGame
            game={lastGame}
            onPress={() => navigation.navigate('GameDetail', { gameId: lastGame.id })}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
