import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import type { ProfileDraft } from '../../profiles/profileDraft';
import { HAND_LABELS, ROLE_LABELS, type ProfileErrors } from '../../profiles/profileRules';
import { BATTING_HANDS, PLAYER_ROLES, THROWING_HANDS } from '../../profiles/types';
import type { UnitSystem } from '../../settings/types';
import { spacing } from '../../theme/measures';

type Props = {
  draft: ProfileDraft;
  errors: ProfileErrors;
  units: UnitSystem;
  onChange(changes: Partial<ProfileDraft>): void;
};

const HEIGHT_HINT = 'Used to estimate swing speed from video.';

/** The fields shared by onboarding and the profile sheet. */
export function ProfileFields({ draft, errors, units, onChange }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.name}
        error={errors.name}
        onChangeText={name => onChange({ name })}
      />
      {units === 'metric' ? (
        <TextField
          label="Height (cm)"
          inputMode="decimal"
          value={draft.centimeters}
          hint={HEIGHT_HINT}
          error={errors.heightCm}
          onChangeText={centimeters => onChange({ centimeters })}
        />
      ) : (
        <View style={styles.height}>
          <View style={styles.row}>
            <TextField
              label="Height (feet)"
              inputMode="numeric"
              value={draft.feet}
              onChangeText={feet => onChange({ feet })}
              style={styles.half}
            />
            <TextField
              label="Inches"
              inputMode="decimal"
              value={draft.inches}
              onChangeText={inches => onChange({ inches })}
              style={styles.half}
            />
          </View>
          <FieldError message={errors.heightCm} />
        </View>
      )}
      <ChipGroup
        label="Bats"
        options={BATTING_HANDS}
        value={draft.bats}
        getLabel={hand => HAND_LABELS[hand]}
        onChange={bats => onChange({ bats })}
      />
      <ChipGroup
        label="Throws"
        options={THROWING_HANDS}
        value={draft.throws}
        getLabel={hand => HAND_LABELS[hand]}
        onChange={throws => onChange({ throws })}
      />
      <ChipGroup
        label="Role"
        options={PLAYER_ROLES}
        value={draft.role}
        getLabel={role => ROLE_LABELS[role]}
        onChange={role => onChange({ role })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  height: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
});
