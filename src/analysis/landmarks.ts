import type { Landmark } from '../platform/PoseEstimator';

export const LANDMARK_COUNT = 33;

/** Indexes into `PoseFrame.landmarks`, in MediaPipe's order. Left and right are the player's own. */
export const LANDMARK_INDEX = {
  nose: 0,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftHeel: 29,
  rightHeel: 30,
  leftToe: 31,
  rightToe: 32,
} as const;

export type JointName = keyof typeof LANDMARK_INDEX;

export const JOINT_NAMES = Object.keys(LANDMARK_INDEX) as JointName[];

const MIN_LANDMARK_SCORE = 0.5;

/** The model also gives high scores to joints that it extrapolates beyond the image's edges. */
export function isLandmarkVisible({ x, y, score }: Landmark): boolean {
  return score >= MIN_LANDMARK_SCORE && x >= 0 && x <= 1 && y >= 0 && y <= 1;
}
