import { buildFrameTimestamps } from '../dev/pose/frameTimestamps';
import { toLandmarks } from '../dev/pose/jointLandmarks';
import type { Point } from '../src/analysis/geometry';
import type { JointName } from '../src/analysis/landmarks';
import type { Landmark, PoseFrame } from '../src/platform/PoseEstimator';

export const PORTRAIT_SIZE = { width: 1080, height: 1920 };

/** Lengths are fractions of stature. */
export type Posture = {
  tiltDeg?: number;
  separationDeg?: number;
  shoulderWidth?: number;
  /** Horizontal position of each wrist, relative to the hips. */
  leftWristX?: number;
  rightWristX?: number;
};

export type Camera = {
  width?: number;
  height?: number;
  staturePixels?: number;
  /** Horizontal position of the hips, normalised. */
  centerX?: number;
  isMirrored?: boolean;
};

const TORSO_LENGTH = 0.3;
const LEG_SEGMENT_LENGTH = 0.24;
const HALF_HIP_WIDTH = 0.07;

/** `directionDeg` is clockwise from up. */
function movePoint({ x, y }: Point, distance: number, directionDeg: number): Point {
  const radians = (directionDeg * Math.PI) / 180;
  return { x: x + distance * Math.sin(radians), y: y - distance * Math.cos(radians) };
}

function buildJoints(posture: Posture): Record<JointName, Point> {
  const { tiltDeg = 0, separationDeg = 0, shoulderWidth = 0.22 } = posture;
  const midShoulder = movePoint({ x: 0, y: 0 }, TORSO_LENGTH, tiltDeg);
  const buildSide = (sign: number, wristX = 0) => {
    const shoulder = movePoint(midShoulder, (sign * shoulderWidth) / 2, 90 + separationDeg);
    const hip = { x: sign * HALF_HIP_WIDTH, y: 0 };
    const knee = movePoint(hip, LEG_SEGMENT_LENGTH, 180 - sign * 20);
    const ankle = movePoint(knee, LEG_SEGMENT_LENGTH, 180);
    const elbow = { x: (shoulder.x + wristX) / 2, y: -0.14 };
    const heel = movePoint(ankle, 0.03, 180);
    const toe = movePoint(heel, sign * 0.08, 90);
    return { shoulder, elbow, wrist: { x: wristX, y: -0.12 }, hip, knee, ankle, heel, toe };
  };
  const left = buildSide(1, posture.leftWristX);
  const right = buildSide(-1, posture.rightWristX);
  return {
    nose: movePoint(midShoulder, 0.11, tiltDeg),
    leftShoulder: left.shoulder,
    rightShoulder: right.shoulder,
    leftElbow: left.elbow,
    rightElbow: right.elbow,
    leftWrist: left.wrist,
    rightWrist: right.wrist,
    leftHip: left.hip,
    rightHip: right.hip,
    leftKnee: left.knee,
    rightKnee: right.knee,
    leftAnkle: left.ankle,
    rightAnkle: right.ankle,
    leftHeel: left.heel,
    rightHeel: right.heel,
    leftToe: left.toe,
    rightToe: right.toe,
  };
}

export function buildLandmarks(posture: Posture = {}, camera: Camera = {}): Landmark[] {
  const { width, height, staturePixels = 900, centerX = 0.5 } = { ...PORTRAIT_SIZE, ...camera };
  const xScale = camera.isMirrored ? -staturePixels : staturePixels;
  const entries = Object.entries(buildJoints(posture)).map(([name, { x, y }]) => [
    name,
    { x: centerX * width + x * xScale, y: height / 2 + y * staturePixels },
  ]);
  return toLandmarks(Object.fromEntries(entries), { width, height });
}

/** The known answers of `getSwingPosture`. The wrist speed is in statures per second. */
export const SWING = { peakMs: 2500, tiltDeg: 20, separationDeg: 30, wristSpeed: 3.2 };
const SWING_DURATION_MS = 500;

/**
 * A swing whose wrist speed is a raised cosine centred on `peakMs`. Separation is largest 100 ms
 * before the peak, and tilt 100 ms after it.
 */
export function getSwingPosture(timeMs: number, peakMs = SWING.peakMs): Posture {
  const getPhase = (centerMs: number, durationMs: number) =>
    Math.max(-1, Math.min(1, (2 * (timeMs - centerMs)) / durationMs)) * Math.PI;
  const getPulse = (centerMs: number) => (1 + Math.cos(getPhase(centerMs, 1600))) / 2;
  const phase = getPhase(peakMs, SWING_DURATION_MS);
  const wristX =
    ((SWING.wristSpeed * SWING_DURATION_MS) / 1000) * ((phase + Math.sin(phase)) / (4 * Math.PI));
  return {
    tiltDeg: SWING.tiltDeg * getPulse(peakMs + 100),
    separationDeg: SWING.separationDeg * getPulse(peakMs - 100),
    leftWristX: wristX,
    rightWristX: wristX,
  };
}

type ClipOptions = Camera & {
  durationMs?: number;
  frameRate?: number;
  getPosture?: (timeMs: number) => Posture;
};

/** Builds the input of `computeFormMetrics`: by default a 5 s, 30 fps portrait swing. */
export function buildPoseClip({
  durationMs = 5000,
  frameRate = 30,
  getPosture = getSwingPosture,
  ...camera
}: ClipOptions = {}): { width: number; height: number; frames: PoseFrame[] } {
  const { width, height } = { ...PORTRAIT_SIZE, ...camera };
  const frames = buildFrameTimestamps(durationMs, frameRate).map(t => ({
    t,
    landmarks: buildLandmarks(getPosture(t), camera),
  }));
  return { width, height, frames };
}
