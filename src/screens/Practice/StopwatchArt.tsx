import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** A stopwatch beside a ball on a tee, in the same colours in both themes. */
export function StopwatchArt({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <G fill="none" stroke="#16233A" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-8 74 112)">
          <Path d="M74 48V34M28 66l-9-9" strokeWidth={9} />
          <Rect x={58} y={20} width={32} height={15} rx={6} fill="#FFF2A6" />
          <Circle cx={74} cy={112} r={64} fill="#FFFDF8" />
          <Path d="M74 112V64a48 48 0 0 1 41.6 72z" fill="#96D467" stroke="none" />
          <Path d="M74 152v8M26 112h8M40 78l5 5M40 146l5-5M108 146l-5-5" stroke="#CDC2A8" />
          <Path d="M74 66v46l31 18" />
          <Circle cx={74} cy={112} r={4} fill="#16233A" />
        </G>
        <Rect x={162} y={112} width={14} height={62} fill="#FFF2A6" />
        <Rect x={143} y={172} width={52} height={13} rx={5} fill="#FFFDF8" />
        <Circle cx={169} cy={92} r={24} fill="#FFFFFF" />
        <Path
          d="M156 75q10 17 0 34M182 75q-10 17 0 34"
          stroke="#D2382F"
          strokeLinecap="butt"
          strokeDasharray="2.2 4.6"
          strokeDashoffset={-3}
        />
      </G>
    </Svg>
  );
}
