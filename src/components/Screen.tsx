import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/useTheme';

/** The page: its background, the top inset, and a header that stays above the content. */
export function Screen({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
