import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAILURE_MESSAGES, STATUS_LABELS } from '../../analysis/analysisText';
import type { FormAnalysis } from '../../analysis/types';
import { Button } from '../../components/Button';
import { useAsyncValue } from '../../components/useAsyncValue';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { ClipPhoto } from './ClipPhoto';
import { useOpenRerunSheet } from './useOpenRerunSheet';

type Props = { analysis: FormAnalysis; onDelete(): void };

/** A failed or cancelled analysis. */
export function StoppedView({ analysis, onDelete }: Props): ReactElement {
  const { status, failureReason, videoUri } = analysis;
  const rerunAnalysis = useAppStore(state => state.rerunAnalysis);
  const findMediaUri = useAppStore(state => state.findMediaUri);
  const openRerunSheet = useOpenRerunSheet(analysis);
  const { run, isRunning, errorMessage } = useAsyncAction();
  const video = useAsyncValue(useCallback(() => findMediaUri(videoUri), [findMediaUri, videoUri]));
  const isVideoMissing = videoUri === null || (video.status === 'loaded' && video.value === null);

  return (
    <>
      <ClipPhoto analysis={analysis} caption={STATUS_LABELS[status]} />
      {status === 'cancelled' ? (
        <Notice tone="info" message="This analysis was cancelled before it finished." />
      ) : (
        <Notice tone="error" message={FAILURE_MESSAGES[failureReason ?? 'estimationFailed']} />
      )}
      {isVideoMissing && (
        <Notice
          tone="info"
          message="The video isn’t on this phone. To analyse it, add it again from the Form tab."
        />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        {!isVideoMissing && (
          <>
            <Button
              label="Try again"
              icon="repeat"
              isBusy={isRunning}
              onPress={() => run(() => rerunAnalysis(analysis))}
            />
            <Button
              variant="secondary"
              icon="crop"
              label="Frame the player"
              onPress={() => openRerunSheet('reframe')}
            />
          </>
        )}
        <Button variant="dangerText" icon="trash" label="Delete clip" onPress={onDelete} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
