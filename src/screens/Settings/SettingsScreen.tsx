import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { StackHeader } from '../../components/StackHeader';
import { ThemePicker } from '../../components/ThemePicker';
import { showStorageErrorToast } from '../../components/toast';
import { Toggle } from '../../components/Toggle';
import type { StackScreenProps } from '../../navigationTypes';
import { UNIT_SYSTEMS, type Settings, type UnitSystem } from '../../settings/types';
import { DeleteAllSheet } from '../../sheets/settings/DeleteAllSheet';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { BackupCard } from './BackupCard';
import { CoachModelRow } from './CoachModelRow';
import { PlayerRows } from './PlayerRows';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const UNIT_LABELS: Record<UnitSystem, string> = {
  metric: 'Metric · cm, km/h',
  imperial: 'Imperial · ft, mph',
};

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const openSheet = useOpenSheet();
  const units = useAppStore(state => state.settings.units);
  const isAnalyticsEnabled = useAppStore(state => state.settings.analyticsEnabled);
  const updateSettings = useAppStore(state => state.updateSettings);

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(showStorageErrorToast);
  }

  return (
    <Screen header={<StackHeader title="Settings" onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <BackupCard />
        <SettingsSection title="Players">
          <PlayerRows />
        </SettingsSection>
        <SettingsSection title="Theme">
          <ThemePicker />
        </SettingsSection>
        <SettingsSection title="Units">
          <ChipGroup
            label="Units"
            isLabelHidden
            options={UNIT_SYSTEMS}
            value={units}
            getLabel={option => UNIT_LABELS[option]}
            onChange={option => saveSettings({ units: option })}
          />
        </SettingsSection>
        <SettingsSection title="This phone">
          <CoachModelRow />
          <SettingsRow
            icon="chart"
            title="Usage analytics"
            caption="Shares which features you use, never your records"
          >
            <Toggle
              label="Usage analytics"
              value={isAnalyticsEnabled}
              onChange={analyticsEnabled => saveSettings({ analyticsEnabled })}
            />
          </SettingsRow>
          <SettingsRow
            isLast
            icon="book"
            title="About"
            caption={`Version ${version} · Licences`}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
        <View style={styles.destructiveAction}>
          <SettingsRow
            isFirst
            isLast
            icon="trash"
            color="error"
            title="Delete all data"
            caption="Every player, record and video, and the coach model"
            onPress={() => openSheet(<DeleteAllSheet />)}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destructiveAction: { paddingTop: spacing.lg },
});
