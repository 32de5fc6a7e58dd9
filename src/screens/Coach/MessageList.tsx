import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import type { CoachMessage } from '../../coach/types';
import { AppText } from '../../components/AppText';
import { useAppStore } from '../../store/useAppStore';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { StoredAnswer } from './AnswerCard';
import { ChatStatus } from './ChatStatus';

const MessageRow = memo(function MessageRow({ message }: { message: CoachMessage }): ReactElement {
  const styles = useStyles();
  if (message.role === 'coach') return <StoredAnswer message={message} />;
  return (
    <View style={styles.question}>
      <AppText variant="bodyStrong" color="onPrimary">
        {message.text}
      </AppText>
    </View>
  );
});

function renderMessage({ item }: ListRenderItemInfo<CoachMessage>): ReactElement {
  return <MessageRow message={item} />;
}

/** Inverted, so that it opens at the latest message and follows a growing answer without scrolling. */
export function MessageList(): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const messages = useAppStore(state => state.coachMessages);
  const latestFirstMessages = useMemo(() => [...messages].reverse(), [messages]);
  const latestMessage = messages.at(-1);

  useEffect(() => {
    if (latestMessage?.role !== 'user') return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestMessage]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={latestFirstMessages}
      renderItem={renderMessage}
      ListHeaderComponent={ChatStatus}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // In an inverted list `flex-end` is the top, where a short chat should start.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: radii.paper,
    backgroundColor: colors.primary,
  },
}));
