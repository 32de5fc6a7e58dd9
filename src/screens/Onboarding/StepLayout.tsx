import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TouchGuard } from '../../components/TouchGuard';
import { useBackButton } from '../../components/useBackButton';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { spacing } from '../../theme/measures';

type Props = PropsWithChildren<{
  stepNumber: number;
  title: string;
  subtitle: string;
  footer: ReactNode;
  onBack(): void;
}>;

export function StepLayout(props: Props): ReactElement {
  const { stepNumber, title, subtitle, footer, onBack, children } = props;
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  useBackButton(onBack);
  return (
    <Screen header={<StackHeader title={`Step ${stepNumber} of 3`} onBack={onBack} />}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View>
            <AppText variant="screenTitle" role="heading">
              {title}
            </AppText>
            <AppText variant="script" color="primary">
              {subtitle}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      </KeyboardAvoidingView>
      <TouchGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.sm },
});
