import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { isNameConfirmed } from '../../profiles/nameConfirmation';
import type { Profile } from '../../profiles/types';
import { useAppStore } from '../../store/useAppStore';

type Props = { profile: Profile; onDeleted(): void };

export function DeleteProfileSheet({ profile, onDeleted }: Props): ReactElement {
  const closeSheet = useCloseSheet();
  const deleteProfile = useAppStore(state => state.deleteProfile);
  const [typedName, setTypedName] = useState('');
  const { run, isRunning, errorMessage } = useAsyncAction();

  async function confirmDeletion(): Promise<void> {
    await deleteProfile(profile);
    showToast('success', `Deleted ${profile.name}`);
    closeSheet();
    onDeleted();
  }

  return (
    <Sheet
      title="Delete this player?"
      isLocked={isRunning}
      errorMessage={errorMessage}
      footer={
        <Button
          variant="danger"
          label="Delete for good"
          disabled={!isNameConfirmed(typedName, profile.name)}
          isBusy={isRunning}
          onPress={() => run(confirmDeletion)}
        />
      }
    >
      <AppText color="textSecondary">
        This removes <AppText variant="bodyStrong">{profile.name}</AppText> with every game, past
        season, practice, clip and coach message. It can’t be undone.
      </AppText>
      <TextField
        label="Type the player’s name to confirm"
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
