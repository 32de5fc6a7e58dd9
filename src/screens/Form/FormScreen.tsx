import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { KIND_PLURAL_LABELS } from '../../analysis/analysisText';
import { findTrends } from '../../analysis/metricTrends';
import { ANALYSIS_KINDS, type AnalysisKind } from '../../analysis/types';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { useContentWidth } from '../../components/useContentWidth';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView, useContentPadding } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import type { TabScreenProps } from '../../navigationTypes';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { AnalysisCard } from './AnalysisCard';
import { FilmingArt } from './FilmingArt';
import { FormEmptyState } from './FormEmptyState';
import { TrendCharts } from './TrendCharts';
import { useAddClip } from './useAddClip';

type Filter = 'all' | AnalysisKind | 'trends';

const FILTER_LABELS: Record<Filter, string> = {
  all: 'All',
  ...KIND_PLURAL_LABELS,
  trends: 'Trends',
};
const CLIP_FILTERS: Filter[] = ['all', ...ANALYSIS_KINDS];
const COLUMN_GAP = spacing.lg;

export function FormScreen({ navigation }: TabScreenProps<'Form'>): ReactElement {
  const { colors } = useTheme();
  const contentPadding = useContentPadding();
  const cardWidth = (useContentWidth() - COLUMN_GAP) / 2;
  const analyses = useAppStore(state => state.formAnalyses);
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const trends = useMemo(() => findTrends(analyses), [analyses]);
  const filters: Filter[] = trends.length > 0 ? [...CLIP_FILTERS, 'trends'] : CLIP_FILTERS;
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const visibleAnalyses = useMemo(
    () => analyses.filter(({ kind }) => filter === 'all' || kind === filter),
    [analyses, filter],
  );

  const openAnalysis = useCallback(
    (analysisId: string) => navigation.navigate('AnalysisDetail', { analysisId }),
    [navigation],
  );
  const { addClip, isPicking } = useAddClip(analysisId => {
    setSelectedFilter('all');
    openAnalysis(analysisId);
  });

  const header = (
    <TabHeader title="Form">
      {isPicking && <ActivityIndicator aria-label="Opening the video" color={colors.primary} />}
      <IconButton variant="primary" icon="plus" label="Add a clip" onPress={addClip} />
    </TabHeader>
  );

  if (analyses.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <FormEmptyState onAddClip={addClip} />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.filters}>
        <ChipGroup<Filter>
          label="Show"
          isLabelHidden
          isScrollable
          options={filters}
          value={filter}
          getLabel={option => FILTER_LABELS[option]}
          onChange={setSelectedFilter}
        />
      </View>
      {filter === 'trends' ? (
        <ScreenScrollView>
          <TrendCharts trends={trends} />
        </ScreenScrollView>
      ) : (
        <FlatList
          key={filter}
          data={visibleAnalyses}
          numColumns={2}
          initialNumToRender={3}
          windowSize={7}
          columnWrapperStyle={styles.row}
          contentContainerStyle={[contentPadding, styles.list]}
          renderItem={({ item, index }) => (
            <AnalysisCard
              analysis={item}
              width={cardWidth}
              tilt={index % 4 === 0 || index % 4 === 3 ? 'left' : 'right'}
              onOpen={openAnalysis}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              Art={FilmingArt}
              caption={`No ${FILTER_LABELS[filter].toLowerCase()} yet`}
              message="Film one from the side, with the whole body in view."
            >
              <Button label="Choose a video" icon="video" onPress={addClip} />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  list: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.lg },
  row: { gap: COLUMN_GAP },
});
