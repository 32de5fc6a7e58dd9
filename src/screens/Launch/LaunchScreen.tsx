import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotebookArt } from '../../components/art/NotebookArt';
import { FailureView } from '../../components/FailureView';
import { Screen } from '../../components/Screen';
import { NewerDatabaseError } from '../../storage/sql/migrations';
import { isStorageFullError } from '../../storage/storageErrors';
import { useAppStore } from '../../store/useAppStore';

function describeLaunchError(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'It was saved by a newer Inningbook, so update the app to open it.';
  }
  return isStorageFullError(error)
    ? 'Your phone is out of storage, so free some space and try again.'
    : 'Try again, and restart your phone if it keeps happening.';
}

export function LaunchScreen(): ReactElement {
  const hasFailed = useAppStore(state => state.launchStatus === 'failed');
  const error = useAppStore(state => state.launchError);
  const launch = useAppStore(state => state.launch);

  if (hasFailed) {
    return (
      <FailureView
        caption="Rain delay"
        message={`Your notebook didn’t open. Its records are still on this phone. ${describeLaunchError(error)}`}
        onRetry={launch}
      />
    );
  }
  return (
    <Screen>
      <View role="progressbar" aria-label="Opening your notebook" style={styles.center}>
        <NotebookArt size={160} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
