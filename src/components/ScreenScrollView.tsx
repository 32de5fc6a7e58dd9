import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/measures';

/** The padding of a screen's scrolling content. Under a tab, the tab bar takes the bottom inset. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl + (isInTab ? 0 : bottom),
  };
}

export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
