import type { JointName } from '../../../src/analysis/landmarks';
import type { RigPose } from './keyframes';
import { addVectors, getDirection, normalizeVector, solveMiddleJoint, type Vector } from './vector';

export type Figure = {
  joints: Record<JointName, Vector>;
  pelvis: Vector;
  neck: Vector;
  head: Vector;
  headYawDeg: number;
  chestDirection: Vector;
  batDirection: Vector;
};

export const FIGURE_HEIGHT_CM = 175;

// Metres.
export const HEAD_RADIUS = 0.108;
const TORSO_LENGTH = 0.52;
const HALF_SHOULDER_WIDTH = 0.185;
const HALF_HIP_WIDTH = 0.11;
const ARM_BONE_LENGTH = 0.28;
const LEG_BONE_LENGTH = 0.425;

/** Solves the joints of `pose`. Elbows and knees follow from the wrists and ankles. */
export function buildFigure(pose: RigPose): Figure {
  const { pelvis, leftWrist, rightWrist, leftAnkle, rightAnkle } = pose;
  const [hipYawDeg, shoulderYawDeg, headYawDeg] = pose.yaw;
  const [hipElevationDeg, shoulderElevationDeg, heelElevationDeg] = pose.elevation;
  const spine = normalizeVector(pose.spine);
  const neck = addVectors(pelvis, spine, TORSO_LENGTH);
  const head = addVectors(addVectors(neck, spine, 0.08), [0, 0.115, 0]);

  const hipAxis = getDirection(hipYawDeg + 90, hipElevationDeg);
  const shoulderAxis = getDirection(shoulderYawDeg + 90, shoulderElevationDeg);
  const leftHip = addVectors(pelvis, hipAxis, HALF_HIP_WIDTH);
  const rightHip = addVectors(pelvis, hipAxis, -HALF_HIP_WIDTH);
  const leftShoulder = addVectors(neck, shoulderAxis, HALF_SHOULDER_WIDTH);
  const rightShoulder = addVectors(neck, shoulderAxis, -HALF_SHOULDER_WIDTH);

  const leftFoot = getDirection(28 + hipYawDeg * 0.8);
  const rightFoot = getDirection(hipYawDeg * 1.6 - 22, -heelElevationDeg * 0.7);
  const getSolePoint = (ankle: Vector, foot: Vector, distance: number): Vector =>
    addVectors(addVectors(ankle, [0, -0.04, 0]), foot, distance);

  return {
    joints: {
      nose: addVectors(head, getDirection(headYawDeg, -10), HEAD_RADIUS),
      leftShoulder,
      rightShoulder,
      leftElbow: solveMiddleJoint(leftShoulder, leftWrist, ARM_BONE_LENGTH, [0.5, -1, 0.2]),
      rightElbow: solveMiddleJoint(rightShoulder, rightWrist, ARM_BONE_LENGTH, [-0.8, -1, 0]),
      leftWrist,
      rightWrist,
      leftHip,
      rightHip,
      leftKnee: solveMiddleJoint(leftHip, leftAnkle, LEG_BONE_LENGTH, getDirection(hipYawDeg + 15)),
      rightKnee: solveMiddleJoint(rightHip, rightAnkle, LEG_BONE_LENGTH, rightFoot),
      leftAnkle,
      rightAnkle,
      leftHeel: getSolePoint(leftAnkle, leftFoot, -0.04),
      rightHeel: getSolePoint(rightAnkle, rightFoot, -0.04),
      leftToe: getSolePoint(leftAnkle, leftFoot, 0.17),
      rightToe: getSolePoint(rightAnkle, rightFoot, 0.17),
    },
    pelvis,
    neck,
    head,
    headYawDeg,
    chestDirection: getDirection(shoulderYawDeg),
    batDirection: normalizeVector(pose.bat),
  };
}
