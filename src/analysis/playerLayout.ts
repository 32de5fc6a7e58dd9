import type { PoseFrame } from '../platform/PoseEstimator';
import type { CropRectangle } from '../platform/VideoDecoder';
import { clamp, type Point } from './geometry';
import { isLandmarkVisible } from './landmarks';

export type Size = { width: number; height: number };
export type Rectangle = Point & Size;

/** Margins as fractions of the landmarks' extent. The top one leaves room for the cap and the bat. */
const MARGINS = { top: 0.2, bottom: 0.08, side: 0.1 };

/** Limits the zoom on a distant player, as a fraction of the frame's shorter side. */
const MIN_EXTENT_FRACTION = 0.2;

/** The most extra zoom, at the margins' expense, that is applied to avoid thin bars beside the video. */
const MAX_COVER_ZOOM = 1.1;

/** Returns the pixel bounds of the player over all `poses`, or the whole frame without any. */
function getPlayerBounds(poses: readonly PoseFrame[], { width, height }: Size): Rectangle {
  const landmarks = poses.flatMap(pose => pose.landmarks.filter(isLandmarkVisible));
  if (landmarks.length === 0) return { x: 0, y: 0, width, height };
  const left = landmarks.reduce((min, { x }) => Math.min(min, x), 1) * width;
  const right = landmarks.reduce((max, { x }) => Math.max(max, x), 0) * width;
  const top = landmarks.reduce((min, { y }) => Math.min(min, y), 1) * height;
  const bottom = landmarks.reduce((max, { y }) => Math.max(max, y), 0) * height;
  const extent = Math.max(bottom - top, MIN_EXTENT_FRACTION * Math.min(width, height));
  const x = Math.max(0, left - extent * MARGINS.side);
  const y = Math.max(0, top - extent * MARGINS.top);
  return {
    x,
    y,
    width: Math.min(width, right + extent * MARGINS.side) - x,
    height: Math.min(height, bottom + extent * MARGINS.bottom) - y,
  };
}

/** Centres `focus` in the view on one axis, without uncovering an edge that the frame can cover. */
function getAxisOffset(focus: number, frameLength: number, viewLength: number): number {
  if (frameLength <= viewLength) return (viewLength - frameLength) / 2;
  return clamp(viewLength / 2 - focus, viewLength - frameLength, 0);
}

function getContainScale(size: Size, viewSize: Size): number {
  return Math.min(viewSize.width / size.width, viewSize.height / size.height);
}

/** `focus` is in pixels of the video. */
function positionFrame(videoSize: Size, viewSize: Size, scale: number, focus: Point): Rectangle {
  const width = videoSize.width * scale;
  const height = videoSize.height * scale;
  return {
    x: getAxisOffset(focus.x * scale, width, viewSize.width),
    y: getAxisOffset(focus.y * scale, height, viewSize.height),
    width,
    height,
  };
}

/** Returns where the video frame lies in a view of `viewSize` that shows all of it. */
export function fitWholeFrame(videoSize: Size, viewSize: Size): Rectangle {
  return positionFrame(videoSize, viewSize, getContainScale(videoSize, viewSize), { x: 0, y: 0 });
}

/** Returns where the video frame lies in a view of `viewSize` that is zoomed to the player of `poses`. */
export function fitFrameToPlayer(
  poses: readonly PoseFrame[],
  videoSize: Size,
  viewSize: Size,
): Rectangle {
  const bounds = getPlayerBounds(poses, videoSize);
  const playerScale = getContainScale(bounds, viewSize);
  const coverScale = 1 / getContainScale(viewSize, videoSize);
  const scale =
    coverScale <= playerScale * MAX_COVER_ZOOM ? Math.max(playerScale, coverScale) : playerScale;
  const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  return positionFrame(videoSize, viewSize, scale, center);
}

/** Returns the part of the frame that a view of `viewSize` shows. */
export function getVisibleCrop(frameBounds: Rectangle, viewSize: Size): CropRectangle {
  return {
    x: Math.max(0, -frameBounds.x / frameBounds.width),
    y: Math.max(0, -frameBounds.y / frameBounds.height),
    width: Math.min(1, viewSize.width / frameBounds.width),
    height: Math.min(1, viewSize.height / frameBounds.height),
  };
}

/** Converts a `point` that is normalised to the frame into view coordinates. */
export function projectPoint(point: Point, frameBounds: Rectangle): Point {
  return {
    x: frameBounds.x + point.x * frameBounds.width,
    y: frameBounds.y + point.y * frameBounds.height,
  };
}

/** Converts a `crop` of the frame into view coordinates. */
export function projectCrop(crop: CropRectangle, frameBounds: Rectangle): Rectangle {
  return {
    ...projectPoint(crop, frameBounds),
    width: crop.width * frameBounds.width,
    height: crop.height * frameBounds.height,
  };
}
