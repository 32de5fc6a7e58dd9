import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormAnalysis } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { AnalysisProgressBar } from '../../components/form/AnalysisProgressBar';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { ClipPhoto } from './ClipPhoto';

/** A queued or running analysis. */
export function ProgressView({ analysis }: { analysis: FormAnalysis }): ReactElement {
  const cancelAnalysis = useAppStore(state => state.cancelAnalysis);
  const { run, isRunning } = useAsyncAction();
  const isQueued = analysis.status === 'queued';
  return (
    <View style={styles.content}>
      <ClipPhoto analysis={analysis} caption={isQueued ? 'On deck' : 'Analysing…'} />
      <AnalysisProgressBar analysisId={analysis.id} />
      <AppText color="textSecondary" align="center">
        {isQueued
          ? 'This clip starts as soon as the one before it is finished.'
          : 'It all happens on this phone. You can look around the app while you wait.'}
      </AppText>
      <Button
        variant="secondary"
        label="Cancel"
        isBusy={isRunning}
        onPress={() => run(() => cancelAnalysis(analysis.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
