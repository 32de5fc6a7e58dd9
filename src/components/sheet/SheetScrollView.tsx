import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../../theme/measures';

type Props = PropsWithChildren<{ resetKey: unknown; onHeightChange(height: number): void }>;

export function SheetScrollView({ resetKey, onHeightChange, children }: Props): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [resetKey]);

  /** The keyboard shrinks the viewport, and iOS does not scroll the focused input back into it. */
  function revealFocusedInput(event: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _w, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height / 2 - viewportHeight / 2),
          animated: false,
        }),
    );
  }

  return (
    <View style={styles.viewport} onLayout={revealFocusedInput}>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View
          ref={contentRef}
          style={styles.content}
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
});
