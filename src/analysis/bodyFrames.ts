import type { Landmark, PoseFrame } from '../platform/PoseEstimator';
import { getDistance, getMidpoint, type Point } from './geometry';
import {
  isLandmarkVisible,
  JOINT_NAMES,
  LANDMARK_COUNT,
  LANDMARK_INDEX,
  type JointName,
} from './landmarks';
import { getPercentile } from './timeSeries';

/** `width` and `height` are the upright pixel size of the video. */
export type PoseClip = { width: number; height: number; frames: readonly PoseFrame[] };

/** A frame with a valid pose. `t` is in ms of real time, and `joints` are in pixels. */
export type BodyFrame = { t: number; poseIndex: number; joints: Record<JointName, Point> };

const TORSO_JOINTS = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'] as const;
const ANKLE_JOINTS = ['leftAnkle', 'rightAnkle'] as const;

/** Torso, thigh and shank together, as a fraction of stature. */
const SEGMENT_STATURE_RATIO = 0.78;

/** Projection only ever shortens a segment, so a high percentile is nearest to its true length. */
const SEGMENT_LENGTH_PERCENTILE = 0.9;

function isPoseValid(landmarks: readonly Landmark[]): boolean {
  const isJointVisible = (name: JointName): boolean => {
    const landmark = landmarks[LANDMARK_INDEX[name]];
    return landmark !== undefined && isLandmarkVisible(landmark);
  };
  return (
    landmarks.length === LANDMARK_COUNT &&
    TORSO_JOINTS.every(isJointVisible) &&
    ANKLE_JOINTS.some(isJointVisible)
  );
}

/** Weights each frame by the time that it covers, since `frames` can be unevenly spaced. */
export function getValidTimeFraction(frames: readonly PoseFrame[]): number {
  let validMs = 0;
  let totalMs = 0;
  frames.forEach((frame, index) => {
    const neighbors = frames.slice(Math.max(0, index - 1), index + 2);
    const spanMs = (neighbors.at(-1) ?? frame).t - (neighbors[0] ?? frame).t;
    const durationMs = spanMs / Math.max(1, neighbors.length - 1);
    totalMs += durationMs;
    if (isPoseValid(frame.landmarks)) validMs += durationMs;
  });
  return totalMs > 0 ? validMs / totalMs : 0;
}

/** Keeps the valid frames, in pixels: normalised coordinates distort angles by the aspect ratio. */
export function toBodyFrames(
  { width, height, frames }: PoseClip,
  slowMotionFactor: number,
): BodyFrame[] {
  return frames.flatMap(({ t, landmarks }, poseIndex) => {
    if (!isPoseValid(landmarks)) return [];
    const entries = JOINT_NAMES.map(name => {
      const { x, y } = landmarks[LANDMARK_INDEX[name]] as Landmark;
      return [name, { x: x * width, y: y * height }];
    });
    return { t: t / slowMotionFactor, poseIndex, joints: Object.fromEntries(entries) };
  });
}

export function getMidHip({ joints }: BodyFrame): Point {
  return getMidpoint(joints.leftHip, joints.rightHip);
}

export function getMidShoulder({ joints }: BodyFrame): Point {
  return getMidpoint(joints.leftShoulder, joints.rightShoulder);
}

export function getTorsoLength(frame: BodyFrame): number {
  return getDistance(getMidHip(frame), getMidShoulder(frame));
}

function getMeanLegLength({ joints }: BodyFrame): number {
  const left =
    getDistance(joints.leftHip, joints.leftKnee) + getDistance(joints.leftKnee, joints.leftAnkle);
  const right =
    getDistance(joints.rightHip, joints.rightKnee) +
    getDistance(joints.rightKnee, joints.rightAnkle);
  return (left + right) / 2;
}

/** Returns the length of torso, thigh and shank together, in pixels. */
export function getBodyLength(frame: BodyFrame): number {
  return getTorsoLength(frame) + getMeanLegLength(frame);
}

/** Estimates standing height in pixels from segment lengths, which a crouch does not change. */
export function estimateStature(frames: readonly BodyFrame[]): number {
  return (
    getPercentile(frames.map(getBodyLength), SEGMENT_LENGTH_PERCENTILE) / SEGMENT_STATURE_RATIO
  );
}
