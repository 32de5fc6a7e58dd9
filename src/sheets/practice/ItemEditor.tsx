import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Stepper } from '../../components/Stepper';
import { StepperGrid } from '../../components/StepperGrid';
import { TextField } from '../../components/TextField';
import { DRILL_LABELS } from '../../practice/drillLabels';
import { MAX_ITEM_MINUTES, MAX_REPS, type ItemErrors } from '../../practice/practiceRules';
import { DRILL_TYPES, type PracticeItem } from '../../practice/types';
import { spacing } from '../../theme/measures';

type Props = {
  label: string;
  item: PracticeItem;
  errors: ItemErrors;
  onChange(item: PracticeItem): void;
  /** `null` for the only item of a session. */
  onRemove: (() => void) | null;
};

const MINUTE_PRESETS = [15, 30, 45, 60];

export function ItemEditor({ label, item, errors, onChange, onRemove }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <ChipGroup
        label={label}
        options={DRILL_TYPES}
        value={item.type}
        getLabel={type => DRILL_LABELS[type]}
        onChange={type => onChange({ ...item, type })}
      />
      <StepperGrid>
        <Stepper
          label="Minutes"
          name="minutes"
          value={item.minutes}
          max={MAX_ITEM_MINUTES}
          step={5}
          error={errors.minutes}
          onChange={minutes => onChange({ ...item, minutes })}
        />
        <Stepper
          label="Reps"
          name="reps"
          value={item.reps}
          max={MAX_REPS}
          step={10}
          error={errors.reps}
          onChange={reps => onChange({ ...item, reps: reps === 0 ? null : reps })}
        />
      </StepperGrid>
      <View role="radiogroup" aria-label="Usual lengths" style={styles.presets}>
        {MINUTE_PRESETS.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={`${minutes}m`}
            accessibilityLabel={`${minutes} minutes`}
            isSelected={item.minutes === minutes}
            onPress={() => onChange({ ...item, minutes })}
          />
        ))}
      </View>
      <TextField
        label="Note"
        placeholder="What did you work on?"
        value={item.note}
        error={errors.note}
        onChangeText={note => onChange({ ...item, note })}
      />
      {onRemove && <Button variant="dangerText" label="Remove drill" onPress={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
