import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/measures';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

type Props<T> = {
  label: string;
  options: readonly T[];
  value: T;
  getLabel(option: T): string;
  onChange(option: T): void;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  /** Scrolls sideways instead of wrapping. */
  isScrollable?: boolean;
};

/** A single choice among `options`. */
export function ChipGroup<T>(props: Props<T>): ReactElement {
  const { label, options, value, getLabel, onChange, isLabelHidden, isScrollable } = props;
  const chips = options.map(option => (
    <Chip
      key={String(option)}
      role="radio"
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={label}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {isScrollable ? (
        <ChipScroller>{chips}</ChipScroller>
      ) : (
        <View style={styles.row}>{chips}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
