import type { ReactElement } from 'react';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { describeProfile } from '../../profiles/profileRules';
import { ProfileAvatar } from '../../sheets/profile/ProfileAvatar';
import { ProfileSheet } from '../../sheets/profile/ProfileSheet';
import { useAppStore } from '../../store/useAppStore';
import { SettingsRow } from './SettingsRow';

export function PlayerRows(): ReactElement {
  const openSheet = useOpenSheet();
  const profiles = useAppStore(state => state.profiles);
  const units = useAppStore(state => state.settings.units);
  return (
    <>
      {profiles.map((profile, index) => (
        <ListRow
          key={profile.id}
          isFirst={index === 0}
          isLast={false}
          accessibilityLabel={`Edit ${profile.name}`}
          onPress={() => openSheet(<ProfileSheet profile={profile} />)}
        >
          <ProfileAvatar name={profile.name} />
          <RowText title={profile.name} caption={describeProfile(profile, units)} />
          <Icon name="chevronRight" size={18} color="textSecondary" />
        </ListRow>
      ))}
      <SettingsRow
        isLast
        icon="plus"
        title="Add player"
        color="primary"
        onPress={() => openSheet(<ProfileSheet />)}
      />
    </>
  );
}
