import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DownloadStatus } from '../../coach/downloadStatus';
import { describeDownloadFailure, formatByteSize, formatTimeLeft } from '../../coach/downloadText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';

function describePhase(status: DownloadStatus): { title: string; detail: string } {
  switch (status.phase) {
    case 'transferring':
      return {
        title: 'Downloading',
        detail:
          status.remainingMs === null ? 'Working out the time' : formatTimeLeft(status.remainingMs),
      };
    case 'offline':
      return { title: 'No connection', detail: 'Resumes by itself' };
    case 'verifying':
      return { title: 'Checking the file', detail: 'Nearly there' };
    default:
      return { title: 'Paused', detail: 'Your progress is kept' };
  }
}

/** The only component that renders again on each progress write. */
export function DownloadProgress(): ReactElement {
  const status = useAppStore(state => state.downloadStatus);
  const hasFailed = useAppStore(state => state.settings.modelState === 'error');
  const downloadedBytes = useAppStore(state => state.settings.modelBytesDone);
  const sizeBytes = useAppStore(state => state.modelSizeBytes);
  const percent = Math.min(100, Math.floor((100 * downloadedBytes) / sizeBytes));
  const { title, detail } = describePhase(status);

  return (
    <Card hasTape>
      <SectionHeader title={hasFailed ? 'Stopped' : title}>
        <AppText variant="stat" color={hasFailed ? 'textSecondary' : 'primary'}>
          {percent}%
        </AppText>
      </SectionHeader>
      <ProgressBar label="Coach download" percent={percent} />
      <View style={styles.details}>
        <AppText variant="caption" color="textSecondary">
          {formatByteSize(downloadedBytes)} of {formatByteSize(sizeBytes)}
        </AppText>
        {!hasFailed && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {hasFailed && (
        <Notice
          tone="error"
          message={describeDownloadFailure(status.phase === 'failed' ? status.failure : null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
