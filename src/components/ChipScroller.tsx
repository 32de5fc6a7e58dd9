import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/measures';

/** One line of chips that scrolls to the screen's edges. Its parent has the page gutter as padding. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, columnGap: spacing.sm },
});
