import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/** The only subscriber to the percentage, so that progress re-renders nothing else. */
export function AnalysisProgressBar({ analysisId }: { analysisId: string }): ReactElement {
  const percent = useAppStore(state => state.analysisProgress[analysisId] ?? 0);
  return (
    <View style={styles.row}>
      <ProgressBar label="Analysis progress" percent={percent} style={styles.bar} />
      <AppText variant="captionStrong" align="right" style={styles.percent}>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
  percent: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
