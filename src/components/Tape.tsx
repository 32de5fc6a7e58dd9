import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/useTheme';

/** A strip of tape across the top edge of its parent. */
export function Tape(): ReactElement {
  const styles = useStyles();
  return <View style={styles.tape} />;
}

const useStyles = createThemedStyles(colors => ({
  tape: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    width: 64,
    height: 18,
    backgroundColor: colors.decoration,
    opacity: 0.85,
    transform: [{ rotate: '-1.5deg' }],
    pointerEvents: 'none',
  },
}));
