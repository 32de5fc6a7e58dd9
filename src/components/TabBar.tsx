import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { TabParamList } from '../navigationTypes';
import { radii, spacing } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import type { IconName } from './icons/iconPaths';
import { Touchable } from './Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Games: 'baseball',
  Practice: 'stopwatch',
  Form: 'video',
  Coach: 'chat',
};

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} color={color} />
            </View>
            <AppText variant="label" color={color} numberOfLines={1}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: { paddingHorizontal: 15, paddingVertical: spacing.xs, borderRadius: radii.card },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
