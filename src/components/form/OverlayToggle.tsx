import type { ReactElement } from 'react';
import { radii, sizes } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = { isOn: boolean; onChange(isOn: boolean): void };

/** Narrower than a `Chip`, so that it fits beside the transport buttons on a 320-point screen. */
export function OverlayToggle({ isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label="Pose"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.pill, isOn && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={isOn ? 'background' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        Pose
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    width: 58,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
