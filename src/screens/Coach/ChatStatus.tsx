import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { describeStorageError } from '../../storage/storageErrors';
import type { AnswerFailure } from '../../store/coachSlice';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { PendingAnswer } from './AnswerCard';

type NoticeContent = ComponentProps<typeof Notice>;

export const LOAD_FAILURE: NoticeContent = {
  tone: 'error',
  title: 'The coach couldn’t start',
  message: 'Your phone may be short of memory. Close other apps, then try again.',
};

/** `failure` is `null` when the answer was stopped, or the app was closed. */
function describeMissingAnswer(failure: AnswerFailure | null): NoticeContent {
  if (!failure) return { tone: 'info', message: 'The coach stopped before answering this one.' };
  return failure.stage === 'storage'
    ? {
        tone: 'error',
        title: 'The answer wasn’t saved',
        message: describeStorageError(failure.error),
      }
    : {
        tone: 'error',
        title: 'The coach couldn’t finish',
        message: 'Something went wrong partway. Your question is still here.',
      };
}

/** What follows the last message: the pending answer, or the reason why there is none. */
export function ChatStatus(): ReactElement | null {
  const profile = useActiveProfile();
  const pendingProfileId = useAppStore(state => state.pendingAnswer?.profileId);
  const lastMessage = useAppStore(state => state.coachMessages.at(-1));
  const hasLoadFailed = useAppStore(state => state.engineStatus === 'failed');
  const answerFailure = useAppStore(state => state.answerFailure);
  const retryAnswer = useAppStore(state => state.retryAnswer);
  const loadCoach = useAppStore(state => state.loadCoach);
  const isUnanswered = lastMessage?.role === 'user';

  if (pendingProfileId === profile.id) return <PendingAnswer />;
  if (!isUnanswered && !hasLoadFailed) return null;

  const failure = answerFailure?.questionId === lastMessage?.id ? answerFailure : null;
  return (
    <View style={styles.status}>
      <Notice {...(hasLoadFailed ? LOAD_FAILURE : describeMissingAnswer(failure))} />
      <Button
        variant="secondary"
        icon="repeat"
        label="Try again"
        disabled={pendingProfileId !== undefined}
        onPress={isUnanswered ? retryAnswer : loadCoach}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingVertical: spacing.sm },
});
