import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/measures';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import { Touchable } from './Touchable';

/** A small link for a heading row. Negative margins keep its touch target from growing the row. */
export function LinkButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
      <Icon name="chevronRight" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
