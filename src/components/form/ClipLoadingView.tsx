import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { AsyncValue } from '../useAsyncValue';

/** Shown until a clip has loaded: a spinner, or the failure with a retry. */
export function ClipLoadingView({ state }: { state: AsyncValue<unknown> }): ReactElement {
  const { colors } = useTheme();
  if (state.status !== 'failed') {
    return (
      <ActivityIndicator
        aria-label="Opening the clip"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      caption="Rain delay"
      message="This clip didn’t open. Nothing was changed, so try again."
    >
      <Button label="Try again" icon="repeat" onPress={state.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, minHeight: 120 },
});
