import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TabHeader } from '../../components/TabHeader';
import type { TabScreenProps } from '../../navigationTypes';
import { PracticeSheet } from '../../sheets/practice/PracticeSheet';
import { ProfileSwitcherSheet } from '../../sheets/profile/ProfileSwitcherSheet';
import { PracticeNotes } from './PracticeNotes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <Screen
      header={
        <TabHeader title="Home">
          <IconButton
            icon="sliders"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <PracticeNotes />
      <Button label="Riley, switch player" onPress={() => openSheet(<ProfileSwitcherSheet />)} />
      <Button label="Log practice" onPress={() => openSheet(<PracticeSheet />)} />
    </Screen>
  );
}
