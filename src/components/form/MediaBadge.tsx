import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/measures';
import { AppText } from '../AppText';
import { mediaColors } from './mediaColors';

/** A label in the top left corner of a picture. */
export function MediaBadge({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: mediaColors.scrim,
    pointerEvents: 'none',
  },
  label: { color: mediaColors.onScrim, fontVariant: ['tabular-nums'] },
});
