import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { describeItems, formatMinutes } from '../../practice/practiceFormat';
import type { PracticeSession } from '../../practice/types';
import { PracticeSheet } from '../../sheets/practice/PracticeSheet';
import { useAppStore } from '../../store/useAppStore';
import { formatCount, joinDetails } from '../../text/textFormat';

type Props = { session: PracticeSession; isFirst: boolean; isLast: boolean };

export const SessionRow = memo(function SessionRow({
  session,
  isFirst,
  isLast,
}: Props): ReactElement {
  const openSheet = useOpenSheet();
  const today = useAppStore(state => state.today);
  const date = formatRelativeDate(session.date, today);
  const drills = describeItems(session.items);
  const notes = joinDetails(session.items.map(item => item.note));
  return (
    <ListRow
      isFirst={isFirst}
      isLast={isLast}
      accessibilityLabel={`${date}, ${formatCount(session.totalMinutes, 'minute')}: ${joinDetails([drills, notes])}`}
      onPress={() => openSheet(<PracticeSheet session={session} />)}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{date}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {drills}
        </AppText>
        {notes !== '' && (
          <AppText variant="script" color="primary" numberOfLines={1}>
            {notes}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong">{formatMinutes(session.totalMinutes)}</AppText>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
