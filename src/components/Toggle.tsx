import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';

type Props = { label: string; value: boolean; onChange(value: boolean): void };

/** The platform's switch is below the minimum touch target and takes few of the theme's colours. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: 52,
    padding: 3,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
