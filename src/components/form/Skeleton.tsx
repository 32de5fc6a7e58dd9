import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { clamp, getDistance, getMidpoint, type Point } from '../../analysis/geometry';
import { LANDMARK_INDEX, type JointName } from '../../analysis/landmarks';
import { projectPoint, type Rectangle } from '../../analysis/playerLayout';
import type { Landmark } from '../../platform/PoseEstimator';
import { mediaColors } from './mediaColors';

type Props = {
  landmarks: Landmark[];
  /** Where the whole video frame lies in the SVG's coordinates. */
  frameBounds: Rectangle;
  /** Adds a head, for a skeleton that is drawn without the player behind it. */
  hasHead?: boolean;
};

const LIMBS: JointName[][] = [
  ['leftShoulder', 'rightShoulder', 'rightHip', 'leftHip', 'leftShoulder'],
  ['leftShoulder', 'leftElbow', 'leftWrist'],
  ['rightShoulder', 'rightElbow', 'rightWrist'],
  ['leftHip', 'leftKnee', 'leftAnkle'],
  ['rightHip', 'rightKnee', 'rightAnkle'],
];
const JOINTS = [...new Set(LIMBS.flat())];

/** Relative to the distance from the mid-shoulder to the mid-hip. */
const BONE_WIDTH_RATIO = 0.045;
const HEAD_RADIUS_RATIO = 0.22;

export function toPolylinePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** SVG content. Hidden limbs are drawn at the model's best estimate, so that they do not flicker. */
export function Skeleton({ landmarks, frameBounds, hasHead }: Props): ReactElement {
  const getJoint = (name: JointName): Point =>
    projectPoint(landmarks[LANDMARK_INDEX[name]] ?? { x: 0, y: 0 }, frameBounds);
  const torsoLength = getDistance(
    getMidpoint(getJoint('leftShoulder'), getJoint('rightShoulder')),
    getMidpoint(getJoint('leftHip'), getJoint('rightHip')),
  );
  const boneWidth = clamp(torsoLength * BONE_WIDTH_RATIO, 1.2, 3.5);
  const bonePath = LIMBS.map(limb => toPolylinePath(limb.map(getJoint))).join('');
  // A zero-length segment with round caps draws a dot, so all joints take two native views.
  const jointPath = JOINTS.map(name => `${toPolylinePath([getJoint(name)])}h0.01`).join('');
  const head = getJoint('nose');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {hasHead && (
        <Circle
          cx={head.x}
          cy={head.y}
          r={torsoLength * HEAD_RADIUS_RATIO}
          fill={mediaColors.bone}
          stroke={mediaColors.outline}
          strokeWidth={boneWidth * 0.4}
        />
      )}
      <Path d={bonePath} stroke={mediaColors.outline} strokeWidth={boneWidth * 1.7} />
      <Path testID="skeleton" d={bonePath} stroke={mediaColors.bone} strokeWidth={boneWidth} />
      <Path d={jointPath} stroke={mediaColors.outline} strokeWidth={boneWidth * 3} />
      <Path d={jointPath} stroke={mediaColors.joint} strokeWidth={boneWidth * 2.2} />
    </G>
  );
}
