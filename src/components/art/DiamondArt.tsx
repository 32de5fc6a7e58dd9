import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

const BASE_PATHS = 'M146 104l8 8-8 8-8-8zM100 58l8 8-8 8-8-8zM54 104l8 8-8 8-8-8z';

/** A ballpark from above. */
export function DiamondArt({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <G stroke="#16233A" strokeWidth={5} strokeLinejoin="round">
        <Path d="M100 182L6 88a106 106 0 0 1 188 0z" fill="#96D467" />
        <Path d="M100 182L30 112a72 72 0 0 1 140 0z" fill="#E3B583" strokeWidth={4} />
        <Path d="M100 158l-46-46 46-46 46 46z" fill="#96D467" strokeWidth={3} />
        <Circle cx={100} cy={112} r={9} fill="#E3B583" strokeWidth={3} />
        <Path d={`${BASE_PATHS}M92 150h16v9l-8 8-8-8z`} fill="#FFFDF8" strokeWidth={3} />
      </G>
    </Svg>
  );
}
