import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
}>;

/** One slice of a card, so that the rows of a virtualised list join into one card. */
export function ListRow(props: Props): ReactElement {
  const { isFirst, isLast, onPress, accessibilityLabel, children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {onPress ? (
        <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.row}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.row}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: `0 5px 6px -2px ${colors.shadow}`,
  },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
