import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { textStyles, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

const SCALABLE_VARIANTS: TextVariant[] = ['body', 'bodyStrong', 'caption'];

/** Running text follows the system's text size up to 200%; titles, labels and figures up to 130%. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={SCALABLE_VARIANTS.includes(variant) ? 2 : 1.3}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
