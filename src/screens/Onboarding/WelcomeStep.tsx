import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { NotebookArt } from '../../components/art/NotebookArt';
import { Button } from '../../components/Button';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconPaths';
import { RestoreButton } from '../../sheets/backup/RestoreButton';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'baseball', text: 'Log a game in a few taps' },
  { icon: 'video', text: 'See your swing frame by frame' },
  { icon: 'lock', text: 'Private, with no account' },
];

export function WelcomeStep({ onContinue }: { onContinue(): void }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const artSize = Math.min(220, Math.max(96, (useSafeAreaFrame().height - 400) / 2));
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: Math.max(bottom, spacing.sm) }]}>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <View style={styles.brand}>
          <NotebookArt size={artSize} />
          <AppText variant="display" role="heading">
            Inningbook
          </AppText>
          <AppText variant="scriptLarge" color="primary" align="center" style={styles.tagline}>
            Your baseball notebook
          </AppText>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ icon, text }) => (
            <View key={icon} style={styles.feature}>
              <View style={styles.badge}>
                <Icon name={icon} color="primary" />
              </View>
              <AppText variant="bodyStrong" style={styles.featureText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Get started" onPress={onContinue} />
        <RestoreButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.primaryContainer },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.gutter },
  brand: { alignItems: 'center', gap: spacing.xs },
  // The last letter overhangs its box, and a box that fits the text would clip it.
  tagline: { alignSelf: 'stretch' },
  features: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flexShrink: 1 },
  badge: { padding: 10, borderRadius: radii.round, backgroundColor: colors.surface },
  actions: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.xs },
}));
