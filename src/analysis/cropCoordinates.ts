import type { Landmark } from '../platform/PoseEstimator';
import type { CropRectangle } from '../platform/VideoDecoder';

export const FULL_FRAME: CropRectangle = { x: 0, y: 0, width: 1, height: 1 };

/** Maps a landmark that is normalised to `crop` into the whole frame. */
export function toFrameCoordinates({ x, y, score }: Landmark, crop: CropRectangle): Landmark {
  return { x: crop.x + x * crop.width, y: crop.y + y * crop.height, score };
}
