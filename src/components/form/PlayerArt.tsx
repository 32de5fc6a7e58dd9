import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { AnalysisKind } from '../../analysis/types';
import { FieldBackdrop } from './FieldBackdrop';
import { mediaColors } from './mediaColors';

/** On a 100 × 100 grid. */
const FIGURES = {
  swing: {
    head: { cx: 48, cy: 25 },
    torso: 'M48 39L50 57',
    limbs: 'M48 57L41 71L33 85M52 57L61 70L66 85M46 40L53 47L63 46M52 38L63 46',
    equipment: 'M63 46L79 28',
  },
  pitch: {
    head: { cx: 54, cy: 26 },
    torso: 'M52 40L47 58',
    limbs: 'M46 58L36 72L25 83M49 58L64 67L67 85M49 39L37 37L35 24M55 40L66 44L64 51',
    equipment: 'M35 18h0.01',
  },
};

/** SVG content on a 100 × 100 grid: a batter or a pitcher, seen from the side. */
export function PlayerFigure({ kind }: { kind: AnalysisKind }): ReactElement {
  const { head, torso, limbs, equipment } = FIGURES[kind];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={equipment} stroke={mediaColors.trail} strokeWidth={4.5} />
      <Path d={torso} stroke={mediaColors.paper} strokeWidth={12} />
      <Path d={limbs} stroke={mediaColors.paper} strokeWidth={6} />
      <Circle {...head} r={6.5} fill={mediaColors.paper} />
    </G>
  );
}

/** Fills its parent in place of a clip's missing picture. */
export function PlayerArt({ kind }: { kind: AnalysisKind }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <FieldBackdrop width={100} height={100} />
      <PlayerFigure kind={kind} />
    </Svg>
  );
}
