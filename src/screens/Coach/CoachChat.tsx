import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppStore } from '../../store/useAppStore';
import { LOAD_FAILURE } from './ChatStatus';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { WhistleArt } from './WhistleArt';

function EmptyChat(): ReactElement {
  const hasGames = useAppStore(state => state.games.length > 0);
  const hasLoadFailed = useAppStore(state => state.engineStatus === 'failed');
  const loadCoach = useAppStore(state => state.loadCoach);
  const message = hasGames
    ? 'Ask anything about your game. The coach reads your notebook first.'
    : 'Ask for general advice now. Log a few games to make it personal.';
  return (
    <ScreenScrollView>
      {hasLoadFailed ? (
        <EmptyState
          caption="Rain delay"
          message={`${LOAD_FAILURE.title}. ${LOAD_FAILURE.message}`}
          Art={WhistleArt}
        >
          <Button variant="secondary" icon="repeat" label="Try again" onPress={loadCoach} />
        </EmptyState>
      ) : (
        <EmptyState caption="Ask away" message={message} Art={WhistleArt} />
      )}
    </ScreenScrollView>
  );
}

/** Announces each answer that is stored while the chat is mounted. */
function useAnswerAnnouncement(): void {
  const lastMessage = useAppStore(state => state.coachMessages.at(-1));
  const initialMessageId = useRef(lastMessage?.id);
  const answerId = lastMessage?.role === 'coach' ? lastMessage.id : undefined;
  useEffect(() => {
    if (answerId === undefined || answerId === initialMessageId.current) return;
    AccessibilityInfo.announceForAccessibility('The coach has answered.');
  }, [answerId]);
}

export function CoachChat(): ReactElement {
  const hasMessages = useAppStore(state => state.coachMessages.length > 0);
  useFocusEffect(useAppStore(state => state.activateCoach));
  useAnswerAnnouncement();

  // The view pads itself by its overlap with the keyboard, which leaves out the tab bar below it.
  // It measures from its parent, so the parent must start at the top of the window. Android needs
  // the padding too, since an edge-to-edge window is not resized.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.chat}>
      {hasMessages ? <MessageList /> : <EmptyChat />}
      <Composer />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
});
