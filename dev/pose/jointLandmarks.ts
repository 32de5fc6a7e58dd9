import type { Point } from '../../src/analysis/geometry';
import {
  JOINT_NAMES,
  LANDMARK_COUNT,
  LANDMARK_INDEX,
  type JointName,
} from '../../src/analysis/landmarks';
import type { Landmark } from '../../src/platform/PoseEstimator';

const FIRST_HAND_INDEX = 17;
const LAST_HAND_INDEX = 22;

/** Face landmarks coincide with the nose, and finger landmarks with their wrist. */
function getJointName(landmarkIndex: number): JointName {
  if (landmarkIndex >= FIRST_HAND_INDEX && landmarkIndex <= LAST_HAND_INDEX) {
    return landmarkIndex % 2 === 1 ? 'leftWrist' : 'rightWrist';
  }
  return JOINT_NAMES.find(name => LANDMARK_INDEX[name] === landmarkIndex) ?? 'nose';
}

/** Converts `joints`, in pixels of a `width` × `height` frame, to the model's 33 landmarks. */
export function toLandmarks(
  joints: Record<JointName, Point>,
  { width, height }: { width: number; height: number },
): Landmark[] {
  return Array.from({ length: LANDMARK_COUNT }, (_, index) => {
    const { x, y } = joints[getJointName(index)];
    return { x: x / width, y: y / height, score: 1 };
  });
}
