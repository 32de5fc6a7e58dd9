import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Size } from '../../analysis/playerLayout';
import { mediaColors } from './mediaColors';

/** SVG content: the plain field behind a skeleton that has no video. */
export function FieldBackdrop({ width, height }: Size): ReactElement {
  const dirtY = height * 0.88;
  return (
    <>
      <Rect width={width} height={height} fill={mediaColors.sky} />
      <Rect y={height * 0.6} width={width} height={height * 0.4} fill={mediaColors.grass} />
      <Path
        d={`M0 ${dirtY}Q${width / 2} ${height * 0.7} ${width} ${dirtY}V${height}H0z`}
        fill={mediaColors.dirt}
      />
    </>
  );
}
