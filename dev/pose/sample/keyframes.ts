import type { Vector } from './vector';

/** A right-handed player faces the camera, and hits or throws towards the right of the image. */
export type RigPose = {
  pelvis: Vector;
  /** From the pelvis towards the neck. */
  spine: Vector;
  /** Yaw of the hips, shoulders and head, in degrees. */
  yaw: Vector;
  /** Elevation of the left hip, left shoulder and right heel, in degrees. */
  elevation: Vector;
  leftWrist: Vector;
  rightWrist: Vector;
  leftAnkle: Vector;
  rightAnkle: Vector;
  /** From the hands towards the bat's head. */
  bat: Vector;
};

/** Keyframes of each channel, as ms from contact or release, followed by the value. */
export type Animation = Record<keyof RigPose, [timeMs: number, ...value: Vector][]>;

export const SWING_ANIMATION: Animation = {
  pelvis: [
    [-900, -0.14, 0.87, 0],
    [-420, -0.21, 0.87, 0],
    [-150, -0.07, 0.82, 0],
    [0, 0, 0.81, 0],
    [450, 0.02, 0.84, 0],
  ],
  spine: [
    [-900, 0.03, 1, 0.25],
    [-420, 0.05, 1, 0.28],
    [-150, -0.04, 1, 0.3],
    [30, -0.3, 1, 0.25],
    [130, -0.3, 1, 0.2],
    [550, -0.1, 1, 0.08],
  ],
  yaw: [
    [-900, 0, -5, 35],
    [-420, -10, -18, 35],
    [-150, 8, -16, 32],
    [0, 36, 28, 22],
    [160, 42, 42, 28],
    [550, 40, 44, 42],
  ],
  elevation: [
    [-900, 0, -2, 0],
    [-420, 4, -8, 0],
    [-150, 0, -6, 5],
    [0, 3, 19, 35],
    [110, 3, 19, 48],
    [450, 2, 5, 52],
  ],
  leftWrist: [
    [-900, -0.33, 1.25, 0.34],
    [-420, -0.44, 1.29, 0.3],
    [-170, -0.38, 1.25, 0.3],
    [-90, -0.28, 1.1, 0.38],
    [-30, -0.03, 0.98, 0.46],
    [30, 0.25, 1, 0.42],
    [100, 0.41, 1.16, 0.28],
    [220, 0.37, 1.38, 0.14],
    [500, 0.29, 1.42, 0.1],
  ],
  rightWrist: [
    [-900, -0.37, 1.32, 0.34],
    [-420, -0.46, 1.37, 0.28],
    [-170, -0.41, 1.32, 0.28],
    [-90, -0.35, 1.14, 0.38],
    [-30, -0.09, 0.96, 0.51],
    [30, 0.27, 0.97, 0.48],
    [100, 0.42, 1.21, 0.32],
    [220, 0.35, 1.45, 0.16],
    [500, 0.24, 1.47, 0.12],
  ],
  leftAnkle: [
    [-800, 0.17, 0.08, 0],
    [-420, 0.08, 0.22, 0.05],
    [-170, 0.4, 0.08, 0],
  ],
  rightAnkle: [
    [-150, -0.44, 0.08, 0],
    [110, -0.4, 0.16, 0],
  ],
  bat: [
    [-900, -0.45, 0.85, -0.2],
    [-420, -0.1, 0.9, -0.4],
    [-170, -0.35, 0.8, -0.45],
    [-90, -0.75, 0.45, -0.4],
    [-40, -0.8, -0.15, 0.55],
    [0, 0.3, -0.42, 0.85],
    [40, 0.7, -0.15, 0.7],
    [110, 0.55, 0.55, -0.6],
    [220, -0.15, 0.6, -0.8],
    [500, -0.8, 0.25, -0.55],
  ],
};

export const PITCH_ANIMATION: Animation = {
  pelvis: [
    [-1250, -0.42, 0.92, 0],
    [-750, -0.47, 0.92, 0],
    [-400, -0.28, 0.82, 0],
    [-140, -0.04, 0.74, 0],
    [0, 0.06, 0.74, 0],
    [450, 0.2, 0.82, 0],
  ],
  spine: [
    [-1250, 0, 1, 0.05],
    [-750, -0.06, 1, 0.08],
    [-400, -0.18, 1, 0.14],
    [-140, -0.04, 1, 0.08],
    [0, 0.34, 1, 0],
    [200, 0.6, 1, 0.1],
    [750, 0.22, 1, 0.1],
  ],
  yaw: [
    [-1250, 0, 0, 35],
    [-750, -15, -12, 38],
    [-140, 20, -8, 40],
    [0, 38, 38, 42],
    [300, 44, 48, 42],
  ],
  elevation: [
    [-1250, 0, 0, 0],
    [-750, 8, 2, 0],
    [-400, 6, 14, 0],
    [-140, 0, 4, 20],
    [0, -3, -20, 50],
    [300, -2, -8, 60],
  ],
  leftWrist: [
    [-1250, -0.37, 1.2, 0.25],
    [-750, -0.46, 1.27, 0.25],
    [-400, 0.08, 1.2, 0.25],
    [-170, 0.52, 1.27, 0.15],
    [0, 0.45, 1, 0.12],
    [450, 0.55, 1, 0],
  ],
  rightWrist: [
    [-1250, -0.47, 1.2, 0.25],
    [-750, -0.55, 1.26, 0.25],
    [-430, -0.78, 0.92, 0.08],
    [-250, -0.8, 1.28, 0],
    [-120, -0.48, 1.54, 0.05],
    [-50, -0.15, 1.6, 0.2],
    [10, 0.4, 1.56, 0.28],
    [80, 0.68, 1.18, 0.3],
    [220, 0.52, 0.8, 0.3],
    [750, 0.24, 0.86, 0.3],
  ],
  leftAnkle: [
    [-1250, -0.22, 0.08, 0],
    [-750, -0.28, 0.5, 0.22],
    [-400, 0.2, 0.2, 0.1],
    [-160, 0.52, 0.08, 0],
  ],
  rightAnkle: [
    [-160, -0.58, 0.08, 0],
    [0, -0.5, 0.16, 0],
    [450, -0.28, 0.2, 0.05],
  ],
  bat: [[0, 0, 1, 0]],
};

/** Interpolates a cubic Hermite spline that starts and ends at rest, and holds its end values. */
function interpolateChannel(keyframes: Animation[keyof RigPose], timeMs: number): Vector {
  const endIndex = keyframes.findIndex(([keyframeMs]) => keyframeMs > timeMs);
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  if (!start || !end) {
    const [, ...value] = end ?? keyframes.at(-1) ?? [0, 0, 0, 0];
    return value;
  }

  const durationMs = end[0] - start[0];
  const s = (timeMs - start[0]) / durationMs;
  const interpolateAxis = (axis: 1 | 2 | 3): number => {
    // The harmonic mean of the adjacent slopes keeps the spline from overshooting a keyframe.
    const change = end[axis] - start[axis];
    const getTangent = (from?: typeof start, to?: typeof start): number => {
      const adjacent = from && to ? ((to[axis] - from[axis]) / (to[0] - from[0])) * durationMs : 0;
      return adjacent * change > 0 ? (2 * adjacent * change) / (adjacent + change) : 0;
    };
    return (
      start[axis] +
      change * s * s * (3 - 2 * s) +
      getTangent(keyframes[endIndex - 2], start) * s * (1 - s) ** 2 -
      getTangent(end, keyframes[endIndex + 1]) * s * s * (1 - s)
    );
  };
  return [interpolateAxis(1), interpolateAxis(2), interpolateAxis(3)];
}

export function getRigPose(animation: Animation, timeMs: number): RigPose {
  const entries = Object.entries(animation).map(([channel, keyframes]) => [
    channel,
    interpolateChannel(keyframes, timeMs),
  ]);
  return Object.fromEntries(entries);
}
