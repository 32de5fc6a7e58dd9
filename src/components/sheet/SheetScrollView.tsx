import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '../../theme/measures';
import { FieldErrorRegistryContext, type FieldErrorRegistry } from '../fieldErrorRegistry';

type Props = PropsWithChildren<{ resetKey: unknown; onHeightChange(height: number): void }>;

/** Keeps the field above an error message in view. */
const ERROR_TOP_MARGIN = 120;

export function SheetScrollView({ resetKey, onHeightChange, children }: Props): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [errorRegistry] = useState<FieldErrorRegistry>(() => new Set());

  useEffect(() => {
    const content = contentRef.current;
    if (!content) return;
    if (errorRegistry.size === 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
    let firstErrorY = Infinity;
    for (const errorRef of errorRegistry) {
      errorRef.current?.measureLayout(content, (_x, y) => {
        firstErrorY = Math.min(firstErrorY, y);
        const offset = Math.max(0, firstErrorY - ERROR_TOP_MARGIN);
        scrollRef.current?.scrollTo({ y: offset, animated: false });
      });
    }
  }, [resetKey, errorRegistry]);

  /** The keyboard shrinks the viewport, and iOS does not scroll the focused input back into it. */
  function revealFocusedInput(event: LayoutChangeEvent): void {
    // iOS resizes the sheet before it reports the keyboard as visible.
    if (!contentRef.current || (Platform.OS !== 'ios' && !Keyboard.isVisible())) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = Math.max(0, y + height / 2 - viewportHeight / 2);
      scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <View style={styles.viewport} onLayout={revealFocusedInput}>
      <BottomSheetScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // A number pad has no key that dismisses it. "on-drag" would also dismiss on our own scrolling.
        onScrollBeginDrag={Keyboard.dismiss}
      >
        <View
          ref={contentRef}
          style={styles.content}
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        >
          <FieldErrorRegistryContext value={errorRegistry}>{children}</FieldErrorRegistryContext>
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
