import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';

type Props = { label: string; percent: number; style?: StyleProp<ViewStyle> };

export function ProgressBar({ label, percent, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
}));
