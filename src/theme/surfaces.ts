import type { ViewStyle } from 'react-native';
import { radii } from './measures';
import type { Palette } from './palettes';

/** The background, border and shadow of a raised surface. */
export function createPaperStyle(colors: Palette, borderRadius = radii.card): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  };
}

/** The outline of an input. */
export function createFieldStyle(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  };
}
