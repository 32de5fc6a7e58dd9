import type { ReactElement } from 'react';
import { View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../theme/measures';
import { createFieldStyle } from '../theme/surfaces';
import { fonts } from '../theme/typography';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({ label, error, hint, style, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={[styles.input, inputProps.multiline && styles.multiline, !!error && styles.invalid]}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xs },
  input: {
    ...createFieldStyle(colors),
    minHeight: sizes.input,
    width: '100%',
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error, borderWidth: 2 },
}));
