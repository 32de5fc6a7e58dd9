import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppStore } from '../../store/useAppStore';
import { ChatStatus } from './ChatStatus';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { WhistleArt } from './WhistleArt';

function EmptyChat(): ReactElement {
  const hasGames = useAppStore(state => state.games.length > 0);
  const hasLoadFailed = useAppStore(state => state.engineStatus === 'failed');
  const message = hasGames
    ? 'Ask anything about your game. The coach reads your notebook first.'
    : 'Ask for general advice now. Log a few games to make it personal.';
  return (
    <ScreenScrollView>
      {hasLoadFailed ? (
        <ChatStatus />
      ) : (
        <EmptyState caption="Ready when you are" message={message} Art={WhistleArt} />
      )}
    </ScreenScrollView>
  );
}

export function CoachChat(): ReactElement {
  const hasMessages = useAppStore(state => state.coachMessages.length > 0);
  useFocusEffect(useAppStore(state => state.activateCoach));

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
