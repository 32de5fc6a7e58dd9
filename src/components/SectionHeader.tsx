import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/measures';
import { AppText } from './AppText';

type Props = PropsWithChildren<{ title: string; detail?: string; style?: StyleProp<ViewStyle> }>;

/** A heading with a detail or a control on the right, which wraps below when the row is full. */
export function SectionHeader({ title, detail, style, children }: Props): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
