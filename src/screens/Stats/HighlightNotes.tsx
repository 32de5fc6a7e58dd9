import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndMonth, formatShortDate } from '../../calendar/dateFormat';
import { SectionHeader } from '../../components/SectionHeader';
import { StickyNote } from '../../components/StickyNote';
import { Touchable } from '../../components/Touchable';
import { getGameTitle } from '../../games/gameSummary';
import { findHighlights, type Highlight } from '../../stats/highlights';
import { useCareer } from '../../store/useCareer';
import { spacing } from '../../theme/measures';

function HighlightNote({
  highlight,
  index,
}: {
  highlight: Highlight;
  index: number;
}): ReactElement {
  const { kind, title, value, unit, games, year } = highlight;
  const game = games.at(-1);
  const formatDate = kind === 'best' ? formatShortDate : formatDayAndMonth;
  return (
    <StickyNote
      title={title}
      value={String(kind === 'best' ? value : year)}
      unit={unit}
      caption={game ? `${formatDate(game.date)}\n${getGameTitle(game)}` : 'In season totals'}
      color={kind === 'best' ? 'highlight' : 'primaryContainer'}
      tilt={index % 3 === 0 ? 'left' : 'right'}
    />
  );
}

/** Personal bests and milestones of the whole career. A note opens the game that set it. */
export function HighlightNotes(props: { onOpenGame(gameId: string): void }): ReactElement | null {
  const career = useCareer();
  const highlights = useMemo(() => findHighlights(career), [career]);
  if (highlights.length === 0) return null;
  return (
    <>
      <SectionHeader title="Bests and milestones" />
      <View style={styles.notes}>
        {highlights.map((highlight, index) => {
          const game = highlight.games.at(-1);
          const note = <HighlightNote highlight={highlight} index={index} />;
          return game ? (
            <Touchable
              key={highlight.title}
              onPress={() => props.onOpenGame(game.id)}
              style={styles.cell}
            >
              {note}
            </Touchable>
          ) : (
            <View key={highlight.title} style={styles.cell}>
              {note}
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', margin: -6, marginTop: -spacing.md },
  cell: { width: '50%', padding: 6 },
});
