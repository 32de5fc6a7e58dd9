import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { findQuestionErrors, QUICK_PROMPTS } from '../../coach/questionRules';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useAppStore } from '../../store/useAppStore';
import { radii, sizes, spacing } from '../../theme/measures';
import { createFieldStyle } from '../../theme/surfaces';
import { textStyles } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';

export function Composer(): ReactElement {
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const { run, errorMessage } = useAsyncAction();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isAnswering = useAppStore(state => state.pendingAnswer !== null);
  const isStopping = useAppStore(state => state.pendingAnswer?.isStopping);
  const hasLoadFailed = useAppStore(state => state.engineStatus === 'failed');
  const otherPlayerName = useAppStore(
    ({ profiles, activeProfile, pendingAnswer }) =>
      profiles.find(({ id }) => id === pendingAnswer?.profileId && id !== activeProfile?.id)?.name,
  );
  const askCoach = useAppStore(state => state.askCoach);
  const stopAnswer = useAppStore(state => state.stopAnswer);
  const draftError = findQuestionErrors(draft).text;

  function sendDraft(): void {
    if (draftError || isAnswering) return;
    run(async () => {
      await askCoach(draft);
      setDraft('');
      Keyboard.dismiss();
    });
  }

  return (
    <View style={styles.composer}>
      {otherPlayerName !== undefined && (
        <AppText variant="caption" color="textSecondary">
          The coach is finishing an answer for {otherPlayerName}.
        </AppText>
      )}
      {!isKeyboardVisible && !isAnswering && !hasLoadFailed && (
        <ChipScroller>
          {QUICK_PROMPTS.map(prompt => (
            <Chip key={prompt} label={prompt} onPress={() => run(() => askCoach(prompt))} />
          ))}
        </ChipScroller>
      )}
      <FieldError message={(draft.trim() !== '' && draftError) || errorMessage || undefined} />
      <View style={styles.row}>
        <AppTextInput
          aria-label="Ask your coach"
          placeholder="Ask your coach"
          value={draft}
          onChangeText={setDraft}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          size={sizes.input}
          icon={isAnswering ? 'stop' : 'arrowUp'}
          label={isAnswering ? 'Stop answering' : 'Send'}
          disabled={isAnswering ? isStopping : draftError !== undefined}
          onPress={isAnswering ? stopAnswer : sendDraft}
        />
      </View>
      <AppText variant="label" color="textSecondary" align="center">
        The coach is an AI and can be wrong.
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    ...createFieldStyle(colors),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
}));
