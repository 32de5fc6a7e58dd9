import type { ReactElement } from 'react';
import { View } from 'react-native';
import { THEME_PREFERENCES, type ThemePreference } from '../settings/types';
import { useAppStore } from '../store/useAppStore';
import { radii, spacing } from '../theme/measures';
import { darkPalette, lightPalette, type Palette } from '../theme/palettes';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import { showStorageErrorToast } from './toast';
import { Touchable } from './Touchable';

const CHOICES: Record<ThemePreference, { label: string; palettes: Palette[] }> = {
  system: { label: 'System', palettes: [lightPalette, darkPalette] },
  light: { label: 'Light', palettes: [lightPalette] },
  dark: { label: 'Dark', palettes: [darkPalette] },
};

function PageMiniature({ palette }: { palette: Palette }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { backgroundColor: palette.background }]}>
      <View style={[styles.titleBar, { backgroundColor: palette.text }]} />
      <View style={[styles.block, { backgroundColor: palette.border }]} />
      <View style={[styles.buttonBar, { backgroundColor: palette.primary }]} />
    </View>
  );
}

/** Applies and stores the theme as soon as it is chosen. */
export function ThemePicker(): ReactElement {
  const styles = useStyles();
  const currentTheme = useAppStore(state => state.preferences.theme);
  const updatePreferences = useAppStore(state => state.updatePreferences);
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {THEME_PREFERENCES.map(theme => {
        const { label, palettes } = CHOICES[theme];
        const isSelected = theme === currentTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updatePreferences({ theme }).catch(showStorageErrorToast)}
            style={styles.choice}
          >
            <View style={[styles.miniature, isSelected && styles.selected]}>
              {palettes.map(palette => (
                <PageMiniature key={palette.background} palette={palette} />
              ))}
            </View>
            <View style={styles.label}>
              {isSelected && <Icon name="check" size={16} color="primary" />}
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'text'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  choice: { flex: 1, gap: spacing.xs },
  miniature: {
    height: 84,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
  page: { flex: 1, padding: spacing.sm, gap: 6 },
  titleBar: { width: '55%', height: 6, borderRadius: radii.round },
  block: { flex: 1, borderRadius: radii.paper },
  buttonBar: { height: 12, borderRadius: radii.paper },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
