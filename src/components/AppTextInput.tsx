import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { SheetEntryContext } from './sheet/sheetContexts';

/** An unstyled input. Inside a sheet it is the sheet library's, which moves the sheet with the keyboard. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const Input = useContext(SheetEntryContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.3}
      style={[{ color: colors.text }, style]}
      {...inputProps}
    />
  );
}
