import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/measures';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; onBack?(): void; action?: ReactNode };

/** The header of a pushed screen. */
export function StackHeader({ title, onBack, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
      </View>
      <AppText variant="title" role="heading" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
