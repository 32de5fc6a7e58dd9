import { getDistance, type Point } from '../../../src/analysis/geometry';

/** Its transform maps metres to pixels, with the origin on the ground under the player. */
export type Context = OffscreenCanvasRenderingContext2D;

type Fill = string | CanvasGradient;

/** The lit and the shaded colour of a surface. */
export type Material = readonly [light: string, shade: string];

export function createGradient(
  context: Context,
  from: Point,
  to: Point,
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(from.x, from.y, to.x, to.y);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function fillEllipse(
  context: Context,
  { x, y }: Point,
  [radiusX, radiusY = radiusX]: [number, number?],
  fill: Fill,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function tracePath(context: Context, points: readonly Point[]): void {
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
}

export function strokePath(
  context: Context,
  points: readonly Point[],
  width: number,
  stroke: Fill,
): void {
  context.strokeStyle = stroke;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  tracePath(context, points);
  context.stroke();
}

/** Fills a capsule that tapers from `fromRadius` to `toRadius`, shaded across its width. */
export function fillLimb(
  context: Context,
  [from, to]: [Point, Point],
  [fromRadius, toRadius]: [number, number],
  [light, shade]: Material,
): void {
  const length = getDistance(from, to);
  context.save();
  context.translate(from.x, from.y);
  context.rotate(Math.atan2(to.y - from.y, to.x - from.x));
  const radius = Math.max(fromRadius, toRadius);
  const colors = [light, light, shade];
  context.fillStyle = createGradient(context, { x: 0, y: -radius }, { x: 0, y: radius }, colors);
  context.beginPath();
  context.arc(0, 0, fromRadius, Math.PI / 2, -Math.PI / 2);
  context.arc(length, 0, toRadius, -Math.PI / 2, Math.PI / 2);
  context.fill();
  context.restore();
}
