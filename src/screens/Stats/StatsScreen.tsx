import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiamondArt } from '../../components/art/DiamondArt';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { StackHeader } from '../../components/StackHeader';
import { CATEGORY_LABELS } from '../../games/gameSummary';
import { GAME_CATEGORIES, type GameCategory } from '../../games/types';
import type { StackScreenProps } from '../../navigationTypes';
import { GameSheet } from '../../sheets/game/GameSheet';
import { countGames, listDisciplines } from '../../stats/disciplines';
import { addTotals, filterCareer, groupBySeason, sumTotals } from '../../stats/totals';
import { useActiveProfile } from '../../store/useAppStore';
import { useCareer } from '../../store/useCareer';
import { spacing } from '../../theme/measures';
import { DisciplineSection } from './DisciplineSection';
import { HighlightNotes } from './HighlightNotes';

export function StatsScreen({ navigation }: StackScreenProps<'Stats'>): ReactElement {
  const openSheet = useOpenSheet();
  const { role } = useActiveProfile();
  const career = useCareer();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [selectedCategory, setSelectedCategory] = useState<GameCategory | null>(null);

  const categories = useMemo(() => {
    const records = [...career.games, ...career.pastSeasons];
    return GAME_CATEGORIES.filter(category => records.some(record => record.category === category));
  }, [career]);
  const category = categories.find(other => other === selectedCategory) ?? null;

  const { games, seasons, totals } = useMemo(() => {
    const filtered = filterCareer(career, { category });
    const seasons = groupBySeason(filtered).map(season => ({
      ...season,
      label: String(season.year),
      totals: sumTotals(season.games, season.pastSeasons),
    }));
    return {
      games: filtered.games,
      seasons,
      totals: addTotals(seasons.map(({ totals }) => totals)),
    };
  }, [career, category]);
  // A year without records in the chosen category falls back to the career.
  const season = seasons.find(({ year }) => year === selectedYear);
  const period = season ?? { year: null, games, totals };
  const disciplines = listDisciplines(role, period.totals).filter(
    discipline => countGames(period.totals, discipline) > 0,
  );

  return (
    <Screen header={<StackHeader title="Stats" onBack={navigation.goBack} />}>
      {seasons.length > 0 && (
        <View style={styles.filters}>
          <ChipGroup
            label="Season"
            isLabelHidden
            isScrollable
            options={[null, ...seasons.map(({ year }) => year)]}
            value={period.year}
            getLabel={year => String(year ?? 'Career')}
            onChange={setSelectedYear}
          />
        </View>
      )}
      <ScreenScrollView>
        {categories.length > 1 && (
          <View style={styles.categories}>
            <ChipGroup
              label="Category"
              isLabelHidden
              isScrollable
              options={[null, ...categories]}
              value={category}
              getLabel={option => (option ? CATEGORY_LABELS[option] : 'All games')}
              onChange={option => setSelectedCategory(option)}
            />
          </View>
        )}
        {disciplines.map((discipline, index) => (
          <DisciplineSection
            key={discipline}
            discipline={discipline}
            isFirst={index === 0}
            year={period.year}
            games={period.games}
            totals={period.totals}
            seasons={seasons}
          />
        ))}
        {!season && !category && (
          <HighlightNotes onOpenGame={gameId => navigation.navigate('GameDetail', { gameId })} />
        )}
        {seasons.length === 0 && (
          <EmptyState
            Art={DiamondArt}
            caption="Nothing on the board"
            message="Your stats appear here after your first game."
          >
            <Button icon="plus" label="Add game" onPress={() => openSheet(<GameSheet />)} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter },
  categories: { marginVertical: -spacing.sm },
});
