export type Point = { x: number; y: number };

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

export function getMidpoint(from: Point, to: Point): Point {
  return interpolatePoint(from, to, 0.5);
}

/** Returns the direction from `from` to `to` in degrees: 0 is up and 90 is right in the image. */
export function getDirectionDeg(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
