import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayerLabel } from '../store/usePlayerSubtitle';
import { spacing } from '../theme/measures';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ title: ReactNode; subtitle?: ReactNode }>;

/** The header of a tab. Its children are the actions on the right. */
export function TabHeader({ title, subtitle, children }: Props): ReactElement {
  const playerLabel = usePlayerLabel();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {typeof title === 'string' && playerLabel && (
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {playerLabel}
          </AppText>
        )}
        {typeof title === 'string' ? (
          <AppText variant="screenTitle" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
});
