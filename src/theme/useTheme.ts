import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export type ColorScheme = 'light' | 'dark';
type Theme = { scheme: ColorScheme; colors: Palette };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightPalette },
  dark: { scheme: 'dark', colors: darkPalette },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each is built once, on first use. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Palette) => T,
): () => T {
  const stylesByScheme: Partial<Record<ColorScheme, T>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(colors)));
  };
}
