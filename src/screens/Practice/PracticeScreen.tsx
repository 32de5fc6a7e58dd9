import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView, useContentPadding } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TabHeader } from '../../components/TabHeader';
import { PracticeSheet } from '../../sheets/practice/PracticeSheet';
import { useAppStore } from '../../store/useAppStore';
import { formatCount } from '../../text/textFormat';
import { spacing } from '../../theme/measures';
import { PracticeTotals } from './PracticeTotals';
import { SessionRow } from './SessionRow';
import { StopwatchArt } from './StopwatchArt';
import { WeeklyChart } from './WeeklyChart';

export function PracticeScreen(): ReactElement {
  const openSheet = useOpenSheet();
  const sessions = useAppStore(state => state.practiceSessions);
  const contentPadding = useContentPadding();
  const openNewSession = (): void => openSheet(<PracticeSheet />);

  return (
    <Screen
      header={
        <TabHeader title="Practice">
          <IconButton variant="primary" icon="plus" label="Log practice" onPress={openNewSession} />
        </TabHeader>
      }
    >
      {sessions.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            Art={StopwatchArt}
            caption="Every rep counts"
            message="Log what you worked on, and watch your weeks and your streak grow."
          >
            <Button label="Log your first practice" onPress={openNewSession} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlatList
          data={sessions}
          keyExtractor={session => session.id}
          renderItem={({ item, index }) => (
            <SessionRow
              session={item}
              isFirst={index === 0}
              isLast={index === sessions.length - 1}
            />
          )}
          ListHeaderComponent={
            <View style={styles.summary}>
              <WeeklyChart />
              <PracticeTotals />
              <SectionHeader title="Sessions" detail={formatCount(sessions.length, 'session')} />
            </View>
          }
          windowSize={7}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingBottom: spacing.sm },
});
