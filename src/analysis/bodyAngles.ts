import { getMidHip, getMidShoulder, getTorsoLength, type BodyFrame } from './bodyFrames';
import { getDirectionDeg, getDistance } from './geometry';
import { getCenteredWindow, getMedian } from './timeSeries';

export type AngleSample = { t: number; poseIndex: number; angleDeg: number };

const MEDIAN_WINDOW_MS = 100;

/** Fractions of the median torso length. A shorter line points at the camera, and its angle is noise. */
const MIN_SHOULDER_LINE_RATIO = 0.35;
const MIN_HIP_LINE_RATIO = 0.25;

function getSmoothedSeries(
  frames: readonly BodyFrame[],
  getAngleDeg: (frame: BodyFrame) => number,
): AngleSample[] {
  const series = frames.map(frame => ({ ...frame, angleDeg: getAngleDeg(frame) }));
  return series.map(({ t, poseIndex }, index) => {
    const window = getCenteredWindow(series, index, MEDIAN_WINDOW_MS);
    return { t, poseIndex, angleDeg: getMedian(window.map(sample => sample.angleDeg)) };
  });
}

/** The angle from vertical of the line from mid-hip to mid-shoulder. */
export function getTrunkTiltSeries(frames: readonly BodyFrame[]): AngleSample[] {
  return getSmoothedSeries(frames, frame =>
    Math.abs(getDirectionDeg(getMidHip(frame), getMidShoulder(frame))),
  );
}

/** The angle between the hip and shoulder lines, 0–90°, in the frames where both are measurable. */
export function getSeparationSeries(frames: readonly BodyFrame[]): AngleSample[] {
  const torsoLength = getMedian(frames.map(getTorsoLength));
  const measurableFrames = frames.filter(
    ({ joints }) =>
      getDistance(joints.leftShoulder, joints.rightShoulder) >=
        MIN_SHOULDER_LINE_RATIO * torsoLength &&
      getDistance(joints.leftHip, joints.rightHip) >= MIN_HIP_LINE_RATIO * torsoLength,
  );
  return getSmoothedSeries(measurableFrames, ({ joints }) => {
    const shoulderDeg = getDirectionDeg(joints.leftShoulder, joints.rightShoulder);
    const hipDeg = getDirectionDeg(joints.leftHip, joints.rightHip);
    const differenceDeg = Math.abs(shoulderDeg - hipDeg) % 180;
    return Math.min(differenceDeg, 180 - differenceDeg);
  });
}
