import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StickyNote } from '../../components/StickyNote';
import { getCurrentWeekMinutes, getStreaks } from '../../practice/practiceStats';
import { useAppStore } from '../../store/useAppStore';
import { formatInteger, selectNoun } from '../../text/textFormat';
import { spacing } from '../../theme/measures';

/** This week's minutes and the current streak. */
export function PracticeNotes(): ReactElement {
  const sessions = useAppStore(state => state.practiceSessions);
  const today = useAppStore(state => state.today);
  const minutes = useMemo(() => getCurrentWeekMinutes(sessions, today), [sessions, today]);
  const streak = useMemo(() => getStreaks(sessions, today).current, [sessions, today]);
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <StickyNote
          title="This week"
          value={formatInteger(minutes)}
          unit="min"
          color="highlight"
          tilt="left"
        />
      </View>
      <View style={styles.cell}>
        <StickyNote
          title="Practice streak"
          value={formatInteger(streak)}
          unit={selectNoun(streak, 'day')}
          color="primaryContainer"
          tilt="right"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
