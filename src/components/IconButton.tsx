import type { ReactElement } from 'react';
import { radii, sizes } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './icons/Icon';
import type { IconName } from './icons/iconPaths';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'primary';
  size?: number;
  disabled?: boolean;
};

export function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, variant = 'plain', size = sizes.touchTarget, disabled } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, variant !== 'plain' && styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  primary: { backgroundColor: colors.primary },
}));
