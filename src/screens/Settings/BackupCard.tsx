import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../calendar/calendarDate';
import { formatRelativeDate } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/icons/Icon';
import { Notice } from '../../components/Notice';
import { useExport } from '../../sheets/backup/useExport';
import { useImport } from '../../sheets/backup/useImport';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';

export function BackupCard(): ReactElement {
  const today = useAppStore(state => state.today);
  const lastExportedAt = useAppStore(state => state.settings.lastExportedAt);
  const { startExport, isExporting, errorMessage } = useExport();
  const { startImport, isReading } = useImport();
  const lastExportDate = lastExportedAt && toLocalDate(new Date(lastExportedAt));
  const statusColor = lastExportDate ? 'primary' : 'textSecondary';

  return (
    <Card hasTape>
      <View>
        <AppText variant="scriptLarge" role="heading">
          Keep a copy
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Your records live only on this phone. One file backs up every player. Videos aren’t
          included.
        </AppText>
      </View>
      <View style={styles.status}>
        <Icon name={lastExportDate ? 'check' : 'info'} size={16} color={statusColor} />
        <AppText variant="captionStrong" color={statusColor}>
          {lastExportDate
            ? `Last export: ${formatRelativeDate(lastExportDate, today)}`
            : 'No export yet'}
        </AppText>
      </View>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          icon="share"
          label="Export data"
          disabled={isReading}
          isBusy={isExporting}
          onPress={startExport}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="download"
          label="Import data"
          disabled={isExporting}
          isBusy={isReading}
          onPress={startImport}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
