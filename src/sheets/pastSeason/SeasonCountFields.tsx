import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/TextField';
import { formatFieldLabel, type FieldLabel } from '../../games/fieldLabels';
import type { PastSeasonDraft } from '../../games/pastSeasonDraft';
import type { PastSeasonErrors, PastSeasonField } from '../../games/pastSeasonRules';
import { spacing } from '../../theme/measures';

type Props = {
  /** `blankValue` is what the count is taken to be while its field is blank. */
  fields: { field: PastSeasonField; label: FieldLabel; blankValue?: number }[];
  draft: PastSeasonDraft;
  errors: PastSeasonErrors;
  onChange(changes: Partial<PastSeasonDraft>): void;
};

export function SeasonCountFields({ fields, draft, errors, onChange }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {fields.map(({ field, label, blankValue }) => (
        <TextField
          key={field}
          label={formatFieldLabel(label)}
          aria-label={label.name}
          inputMode={field === 'pitching.outs' ? 'decimal' : 'numeric'}
          placeholder={String(blankValue || 0)}
          selectTextOnFocus
          value={draft[field] ?? ''}
          error={errors[field]}
          onChangeText={text => onChange({ [field]: text })}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  field: { width: '50%', padding: spacing.xs },
});
