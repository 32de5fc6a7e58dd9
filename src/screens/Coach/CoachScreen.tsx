import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Icon } from '../../components/icons/Icon';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TabHeader } from '../../components/TabHeader';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { CoachChat } from './CoachChat';
import { CoachSetup } from './CoachSetup';

function CoachHeader({ canClear }: { canClear: boolean }): ReactElement {
  const openSheet = useOpenSheet();
  const { name } = useActiveProfile();
  const clearCoachMessages = useAppStore(state => state.clearCoachMessages);

  function confirmClear(): void {
    openSheet(
      <ConfirmSheet
        title="Clear this chat?"
        message={`Every question and answer for ${name} will be deleted. Games and practice stay.`}
        confirmLabel="Delete messages"
        onConfirm={clearCoachMessages}
      />,
    );
  }

  return (
    <TabHeader
      title="Coach"
      subtitle={
        <View style={styles.subtitle}>
          <Icon name="lock" size={14} color="primary" />
          <AppText variant="label" color="primary" style={styles.subtitleText}>
            Runs on this phone, even offline
          </AppText>
        </View>
      }
    >
      {canClear && (
        <IconButton icon="trash" label="Clear chat" variant="outlined" onPress={confirmClear} />
      )}
    </TabHeader>
  );
}

export function CoachScreen(): ReactElement {
  const { id } = useActiveProfile();
  const isReady = useAppStore(state => state.settings.modelState === 'ready');
  const hasMessages = useAppStore(state => state.coachMessages.length > 0);
  return (
    <Screen header={<CoachHeader canClear={isReady && hasMessages} />}>
      {isReady ? <CoachChat key={id} /> : <CoachSetup />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitleText: { flexShrink: 1 },
});
