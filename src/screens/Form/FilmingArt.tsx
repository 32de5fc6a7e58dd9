import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { FieldBackdrop } from '../../components/form/FieldBackdrop';
import { mediaColors } from '../../components/form/mediaColors';
import { PlayerFigure } from '../../components/form/PlayerArt';

/** A phone that films a batter's whole body from the side. */
export function FilmingArt({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size * 1.3} height={size} viewBox="0 0 156 120" aria-hidden>
      <Rect x={2} y={10} width={152} height={100} rx={14} fill={mediaColors.outline} />
      <G transform="translate(12 16)">
        <FieldBackdrop width={118} height={88} />
        <G transform="translate(13 -4) scale(0.92)">
          <PlayerFigure kind="swing" />
        </G>
        <Path
          d="M24 16V6h10M94 16V6H84M24 72v10h10M94 72v10H84"
          fill="none"
          stroke={mediaColors.bone}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Circle
        cx={142}
        cy={60}
        r={6}
        fill={mediaColors.record}
        stroke={mediaColors.paper}
        strokeWidth={2}
      />
    </Svg>
  );
}
