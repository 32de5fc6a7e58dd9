import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme/measures';
import { createPaperStyle } from '../theme/surfaces';
import { createThemedStyles } from '../theme/useTheme';
import { Tape } from './Tape';

type Props = PropsWithChildren<{
  /** Width divided by height of the picture, which is the frame's children. */
  aspectRatio: number;
  caption: ReactNode;
  tilt: 'left' | 'right';
  style?: StyleProp<ViewStyle>;
}>;

/** A rotated card with an image area, a caption and a `Tape`. */
export function PhotoFrame({ aspectRatio, caption, tilt, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[tilt], style]}>
      <View style={[styles.picture, { aspectRatio }]}>{children}</View>
      <View>{caption}</View>
      <Tape />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { ...createPaperStyle(colors, radii.paper), padding: 10, gap: spacing.sm },
  left: { transform: [{ rotate: '-1.2deg' }] },
  right: { transform: [{ rotate: '1deg' }] },
  picture: {
    width: '100%',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.artBackground,
  },
}));
