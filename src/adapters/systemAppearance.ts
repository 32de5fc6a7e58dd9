import { Appearance } from 'react-native';
import type { SystemAppearance } from '../platform/SystemAppearance';

export const systemAppearance: SystemAppearance = {
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
