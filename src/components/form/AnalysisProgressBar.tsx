import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../store/useAppStore';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';

/** The only subscriber to the percentage, so that progress re-renders nothing else. */
export function AnalysisProgressBar({ analysisId }: { analysisId: string }): ReactElement {
  const styles = useStyles();
  const percent = useAppStore(state => state.analysisProgress[analysisId] ?? 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Analysis progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="captionStrong" align="right" style={styles.percent}>
        {percent}%
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
  percent: { minWidth: 36, fontVariant: ['tabular-nums'] },
}));
