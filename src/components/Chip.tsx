import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import type { IconName } from './icons/iconPaths';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  /** A `radio` or `switch` chip reports `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
};

export function Chip(props: Props): ReactElement {
  const { label, onPress, role = 'button', isSelected = false, accessibilityLabel } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      disabled={props.disabled}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {props.icon && <Icon name={props.icon} size={14} color="textSecondary" />}
        <AppText variant="bodyStrong" color={isSelected ? 'background' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
