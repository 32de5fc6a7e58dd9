import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import { createProfileDraft, parseProfileDraft } from '../../profiles/profileDraft';
import type { Profile } from '../../profiles/types';
import { useAppStore } from '../../store/useAppStore';
import { hasErrors } from '../../text/fieldErrors';
import { spacing } from '../../theme/measures';
import { DateField } from '../DateField';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { ProfileFields } from './ProfileFields';

/** Edits `profile`, or adds a player when it is omitted. */
export function ProfileSheet({ profile }: { profile?: Profile }): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const units = useAppStore(state => state.settings.units);
  const addProfile = useAppStore(state => state.addProfile);
  const updateProfile = useAppStore(state => state.updateProfile);
  const { draft, updateDraft, hasEdits } = useDraft(() => createProfileDraft(profile));
  const [submitCount, setSubmitCount] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction();
  const { input, errors } = parseProfileDraft(draft, units, profile);

  async function saveProfile(): Promise<void> {
    if (hasErrors(errors)) return setSubmitCount(submitCount + 1);
    await (profile ? updateProfile(input, profile) : addProfile(input));
    showToast('success', profile ? 'Player saved' : `Switched to ${input.name}`);
    closeSheet();
  }

  return (
    <Sheet
      title={profile ? 'Edit player' : 'Add player'}
      size="full"
      isLocked={isRunning}
      hasUnsavedEdits={hasEdits}
      errorMessage={errorMessage}
      scrollResetKey={submitCount}
      footer={<Button label="Save player" isBusy={isRunning} onPress={() => run(saveProfile)} />}
    >
      <ProfileFields
        draft={draft}
        errors={submitCount > 0 ? errors : {}}
        units={units}
        onChange={updateDraft}
      />
      <View style={styles.birthDate}>
        <DateField
          label="Birth date"
          value={draft.birthDate}
          initialView="years"
          onChange={birthDate => updateDraft({ birthDate })}
        />
        <AppText variant="caption" color="textSecondary">
          Optional. For pitchers aged 7 to 18, it turns on pitch limits and rest days.
        </AppText>
        {draft.birthDate !== null && (
          <Button
            variant="text"
            label="Remove birth date"
            onPress={() => updateDraft({ birthDate: null })}
          />
        )}
      </View>
      {profile && (
        <Button
          variant="dangerText"
          icon="trash"
          label="Delete player"
          onPress={() => openSheet(<DeleteProfileSheet profile={profile} onDeleted={closeSheet} />)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  birthDate: { gap: spacing.xs },
});
