import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/measures';

/** Two steppers a row: a third would shrink their buttons below the minimum touch target. */
export function StepperGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
