import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme/measures';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionHeader title={title} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
