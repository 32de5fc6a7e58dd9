import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../theme/measures';
import type { ColorName } from '../theme/palettes';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import type { IconName } from './icons/iconPaths';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'background',
  text: 'primary',
  dangerText: 'error',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled, isBusy, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isTextOnly ? styles.textOnly : styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isTextOnly ? 'bodyStrong' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  danger: { backgroundColor: colors.error },
  textOnly: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
}));
