import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { useAsyncAction } from '../../components/useAsyncAction';
import { describeProfile } from '../../profiles/profileRules';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfileSheet } from './ProfileSheet';

export function ProfileSwitcherSheet(): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const activeProfile = useActiveProfile();
  const profiles = useAppStore(state => state.profiles);
  const units = useAppStore(state => state.settings.units);
  const switchProfile = useAppStore(state => state.switchProfile);
  const { run, errorMessage } = useAsyncAction();

  function openNewProfileSheet(): void {
    closeSheet();
    openSheet(<ProfileSheet />);
  }

  return (
    <Sheet
      title="Players"
      errorMessage={errorMessage}
      footer={
        <Button variant="secondary" icon="plus" label="Add player" onPress={openNewProfileSheet} />
      }
    >
      <View>
        {profiles.map((profile, index) => {
          const isActive = profile.id === activeProfile.id;
          return (
            <ListRow
              key={profile.id}
              isFirst={index === 0}
              isLast={index === profiles.length - 1}
              accessibilityLabel={
                isActive ? `${profile.name}, current player` : `Switch to ${profile.name}`
              }
              onPress={() => run(() => switchProfile(profile).then(closeSheet))}
            >
              <ProfileAvatar name={profile.name} />
              <RowText title={profile.name} caption={describeProfile(profile, units)} />
              {isActive && <Icon name="check" color="primary" />}
            </ListRow>
          );
        })}
      </View>
    </Sheet>
  );
}
