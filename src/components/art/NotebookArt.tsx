import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** The app's illustration. It has the same colours in both themes, like the icon made from assets/notebook.svg. */
export function NotebookArt({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <G fill="none" stroke="#16233A" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-6 92 100)">
          <Rect x={28} y={16} width={128} height={166} rx={13} fill="#FFFDF8" />
          <Path d="M18 46h20M18 80h20M18 114h20M18 148h20" />
          <Path d="M95 44l34 34-34 34-34-34z" fill="#96D467" strokeWidth={4.5} />
          <Path d="M58 136h44M58 153h28" stroke="#CDC2A8" />
        </G>
        <Circle cx={148} cy={146} r={38} fill="#FFFFFF" />
        <Path
          d="M127 119q17 27 0 54M169 119q-17 27 0 54"
          stroke="#D2382F"
          strokeWidth={6}
          strokeLinecap="butt"
          strokeDasharray="2.4 6"
          strokeDashoffset={-3}
        />
      </G>
    </Svg>
  );
}
