import type { ReactElement } from 'react';
import { Image, Rect } from 'react-native-svg';
import {
  getVisibleCrop,
  projectCrop,
  type Rectangle,
  type Size,
} from '../../analysis/playerLayout';
import { FieldBackdrop } from '../../components/form/FieldBackdrop';
import { mediaColors } from '../../components/form/mediaColors';
import { Skeleton } from '../../components/form/Skeleton';
import type { Landmark } from '../../platform/PoseEstimator';

/** `uri` is a `data:` URI, since the export cannot load files. */
export type SequenceFrame = { uri: string | undefined; landmarks: Landmark[] | null };

type Props = SequenceFrame & {
  frameBounds: Rectangle;
  hasVideo: boolean;
  onLoad?(uri: string): void;
};

/** In points. A 3× screen exports 504 × 672 pixels a frame, and the strip stays under 4,096 wide. */
export const CELL_SIZE: Size = { width: 168, height: 224 };

/** SVG content of `CELL_SIZE`: one frame of the strip. */
export function SequenceCell({
  uri,
  landmarks,
  frameBounds,
  hasVideo,
  onLoad,
}: Props): ReactElement {
  return (
    <>
      {hasVideo ? (
        <Rect {...CELL_SIZE} fill={mediaColors.backdrop} />
      ) : (
        <FieldBackdrop {...CELL_SIZE} />
      )}
      {uri && (
        <Image
          // iOS releases a replaced image only when its view is recycled.
          key={uri}
          testID="sequence-image"
          {...projectCrop(getVisibleCrop(frameBounds, CELL_SIZE), frameBounds)}
          href={uri}
          preserveAspectRatio="xMidYMid slice"
          onLoad={() => onLoad?.(uri)}
        />
      )}
      {landmarks && (
        <Skeleton landmarks={landmarks} frameBounds={frameBounds} hasHead={!hasVideo} />
      )}
    </>
  );
}
