import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { ICON_PATHS, type IconName } from './iconPaths';

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
