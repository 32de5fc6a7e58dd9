import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/measures';
import { Chip } from '../Chip';

type Props = {
  label: string;
  values: number[];
  selectedValue: number;
  maxValue: number;
  getLabel(value: number): string;
  onSelect(value: number): void;
};

/** The calendar's years or months, four to a row where they fit. */
export function ChoiceGrid(props: Props): ReactElement {
  const { label, values, selectedValue, maxValue, getLabel, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map(value => (
        <View key={value} style={styles.cell}>
          <Chip
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            disabled={value > maxValue}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: { minWidth: '25%', padding: spacing.xs },
});
