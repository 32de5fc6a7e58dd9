import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatWeekdayAndDate } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Icon } from '../../components/icons/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { ProfileSwitcherSheet } from '../../sheets/profile/ProfileSwitcherSheet';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { sizes, spacing } from '../../theme/measures';

const MAX_LARGE_NAME_LENGTH = 14;

export function HomeHeader({ onOpenSettings }: { onOpenSettings(): void }): ReactElement {
  const openSheet = useOpenSheet();
  const { name } = useActiveProfile();
  const today = useAppStore(state => state.today);
  const title = (
    <>
      <AppText variant="captionStrong" color="primary" numberOfLines={1}>
        {formatWeekdayAndDate(today)}
      </AppText>
      <Touchable
        aria-label={`${name}, switch player`}
        onPress={() => openSheet(<ProfileSwitcherSheet />)}
        style={styles.switcher}
      >
        <AppText
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'screenTitle'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevronDown" />
      </Touchable>
    </>
  );
  return (
    <TabHeader title={title}>
      <IconButton icon="sliders" label="Settings" variant="outlined" onPress={onOpenSettings} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  switcher: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: -2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
