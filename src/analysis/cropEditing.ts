import type { CropRectangle } from '../platform/VideoDecoder';
import type { Point } from './geometry';
import { clamp } from './geometry';

/** Every value in this file is normalised to the frame. A corner's coordinates are 0 or 1. */
export const CROP_CORNERS: Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

export const DEFAULT_CROP: CropRectangle = { x: 0.2, y: 0.06, width: 0.6, height: 0.88 };

const MIN_CROP_LENGTH = 0.15;

export function moveCrop(crop: CropRectangle, offset: Point): CropRectangle {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.width),
    y: clamp(crop.y + offset.y, 0, 1 - crop.height),
  };
}

export function centerCrop(crop: CropRectangle, center: Point): CropRectangle {
  return moveCrop(crop, {
    x: center.x - crop.x - crop.width / 2,
    y: center.y - crop.y - crop.height / 2,
  });
}

/** Returns the start and length on one axis after moving the start (`edge` 0) or the end (1). */
function moveEdge(start: number, length: number, edge: number, offset: number): [number, number] {
  if (edge === 1) return [start, clamp(length + offset, MIN_CROP_LENGTH, 1 - start)];
  const end = start + length;
  const movedStart = clamp(start + offset, 0, Math.max(0, end - MIN_CROP_LENGTH));
  return [movedStart, end - movedStart];
}

export function moveCropCorner(crop: CropRectangle, corner: Point, offset: Point): CropRectangle {
  const [x, width] = moveEdge(crop.x, crop.width, corner.x, offset.x);
  const [y, height] = moveEdge(crop.y, crop.height, corner.y, offset.y);
  return { x, y, width, height };
}
