import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { SystemAppearance } from '../platform/SystemAppearance';
import { useAppStore } from '../store/useAppStore';
import { ThemeContext, THEMES } from '../theme/useTheme';

type Props = PropsWithChildren<{ systemAppearance: SystemAppearance }>;

export function ThemeProvider({ systemAppearance, children }: Props): ReactElement {
  const preference = useAppStore(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => systemAppearance.setTheme(preference), [systemAppearance, preference]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
