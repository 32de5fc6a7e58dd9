import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** A clipboard and a whistle. Like the app's other pictures, it has the same colours in both themes. */
export function WhistleArt({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <G fill="none" stroke="#16233A" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-6 88 100)">
          <Rect x={24} y={26} width={124} height={156} rx={13} fill="#FFFDF8" />
          <Rect x={60} y={14} width={52} height={24} rx={8} fill="#E9D4A7" />
          <Path d="M42 68l7 7 12-14M42 102l7 7 12-14" stroke="#2E7023" />
          <Path d="M75 69h54M75 103h42M75 137h16" stroke="#CDC2A8" />
          <Circle cx={51} cy={137} r={8} stroke="#CDC2A8" />
        </G>
        <G transform="rotate(-14 140 150)">
          <Circle cx={95} cy={146} r={9} />
          <Path d="M132 122h60v22l-31 5a29 29 0 1 1-29-27z" fill="#F2C53D" />
          <Path d="M149 122v9h14v-9" fill="#16233A" />
          <Circle cx={132} cy={151} r={10} fill="#FFFDF8" />
        </G>
      </G>
    </Svg>
  );
}
