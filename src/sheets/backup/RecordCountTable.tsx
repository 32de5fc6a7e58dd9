import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { Notebook, RecordCounts } from '../../storage/sql/notebookRepository';
import { formatInteger } from '../../text/textFormat';
import { spacing } from '../../theme/measures';

type Props = {
  notebook: Notebook;
  /** `null` hides the column of what is on the phone. */
  storedCounts: RecordCounts | null;
};

const ROWS: { key: keyof Notebook; label: string }[] = [
  { key: 'profiles', label: 'Players' },
  { key: 'games', label: 'Games' },
  { key: 'pastSeasons', label: 'Past seasons' },
  { key: 'practiceSessions', label: 'Practices' },
  { key: 'formAnalyses', label: 'Clips' },
  { key: 'coachMessages', label: 'Messages' },
];

/** What a backup holds, beside what it would replace. */
export function RecordCountTable({ notebook, storedCounts }: Props): ReactElement {
  return (
    <Card hasTape>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {storedCounts && (
          <AppText variant="label" color="textSecondary" align="right" style={styles.count}>
            Now
          </AppText>
        )}
        <AppText variant="label" color="primary" align="right" style={styles.count}>
          Backup
        </AppText>
      </View>
      <Divider />
      {ROWS.map(({ key, label }) => {
        const count = formatInteger(notebook[key].length);
        const storedCount = storedCounts && formatInteger(storedCounts[key]);
        const storedText = storedCount ? `, ${storedCount} on this phone` : '';
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${count} in the backup${storedText}`}
            style={styles.row}
          >
            <AppText style={styles.label}>{label}</AppText>
            {storedCount && (
              <AppText color="textSecondary" align="right" style={styles.count}>
                {storedCount}
              </AppText>
            )}
            <AppText variant="bodyStrong" align="right" style={styles.count}>
              {count}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  count: { minWidth: 64, fontVariant: ['tabular-nums'] },
});
