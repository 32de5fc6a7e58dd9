import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/measures';
import { createPaperStyle } from '../theme/surfaces';
import { createThemedStyles } from '../theme/useTheme';
import { Tape } from './Tape';

type Props = PropsWithChildren<{ hasTape?: boolean; style?: StyleProp<ViewStyle> }>;

export function Card({ hasTape, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasTape && styles.tapeClearance, style]}>
      {children}
      {hasTape && <Tape />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { ...createPaperStyle(colors), padding: spacing.lg, gap: spacing.sm },
  tapeClearance: { marginTop: spacing.sm },
}));
