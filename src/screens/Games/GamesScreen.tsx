import { useCallback, useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { DiamondArt } from '../../components/art/DiamondArt';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView, useContentPadding } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TabHeader } from '../../components/TabHeader';
import type { TabScreenProps } from '../../navigationTypes';
import { GameSheet } from '../../sheets/game/GameSheet';
import { PastSeasonSheet } from '../../sheets/pastSeason/PastSeasonSheet';
import { groupBySeason } from '../../stats/totals';
import { useCareer } from '../../store/useCareer';
import { spacing } from '../../theme/measures';
import { SeasonHeader } from './SeasonHeader';
import { SeasonRow } from './SeasonRow';

export function GamesScreen({ navigation }: TabScreenProps<'Games'>): ReactElement {
  const openSheet = useOpenSheet();
  const contentPadding = useContentPadding();
  const career = useCareer();
  const sections = useMemo(
    () =>
      groupBySeason(career).map(season => ({
        key: String(season.year),
        season,
        data: [...season.games, ...season.pastSeasons],
      })),
    [career],
  );
  const openGame = useCallback(
    (gameId: string) => navigation.navigate('GameDetail', { gameId }),
    [navigation],
  );
  const openGameSheet = (): void => openSheet(<GameSheet />);
  const openPastSeasonSheet = (): void => openSheet(<PastSeasonSheet />);

  const header = (
    <TabHeader title="Games">
      {sections.length > 0 && (
        <>
          <IconButton
            icon="book"
            label="Add season totals"
            variant="outlined"
            onPress={openPastSeasonSheet}
          />
          <IconButton
            icon="chart"
            label="Stats"
            variant="outlined"
            onPress={() => navigation.navigate('Stats')}
          />
        </>
      )}
      <IconButton icon="plus" label="Add game" variant="primary" onPress={openGameSheet} />
    </TabHeader>
  );
  const pastSeasonButton = (
    <Button
      variant="secondary"
      icon="book"
      label="Add a past season"
      onPress={openPastSeasonSheet}
    />
  );

  if (sections.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState
            Art={DiamondArt}
            caption="Play ball!"
            message="Log a game, or catch up with the totals of an earlier season."
          >
            <Button icon="plus" label="Add your first game" onPress={openGameSheet} />
            {pastSeasonButton}
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SectionList
        sections={sections}
        initialNumToRender={12}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentPadding}
        renderSectionHeader={({ section }) => <SeasonHeader season={section.season} />}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
        renderItem={({ item, index, section }) => (
          <SeasonRow
            record={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onOpenGame={openGame}
          />
        )}
        ListFooterComponent={pastSeasonButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionGap: { height: spacing.xl },
});
