import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StickyNote } from '../../components/StickyNote';
import { getStreaks, getTotalMinutes } from '../../practice/practiceStats';
import { useAppStore } from '../../store/useAppStore';
import { formatInteger, selectNoun } from '../../text/textFormat';
import { spacing } from '../../theme/measures';

export function PracticeTotals(): ReactElement {
  const sessions = useAppStore(state => state.practiceSessions);
  const today = useAppStore(state => state.today);
  const totalMinutes = useMemo(() => getTotalMinutes(sessions), [sessions]);
  const { current, longest } = useMemo(() => getStreaks(sessions, today), [sessions, today]);
  return (
    <View style={styles.row}>
      <StickyNote
        title="Streak"
        value={formatInteger(current)}
        unit={selectNoun(current, 'day')}
        color="highlight"
        tilt="left"
      />
      <StickyNote
        title="Longest"
        value={formatInteger(longest)}
        unit={selectNoun(longest, 'day')}
        color="primaryContainer"
        tilt="right"
      />
      <StickyNote
        title="Total min"
        value={formatInteger(totalMinutes)}
        color="surface"
        tilt="left"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
