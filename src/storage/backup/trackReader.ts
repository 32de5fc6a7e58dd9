import { LANDMARK_COUNT } from '../../analysis/landmarks';
import type { PoseTrack } from '../../analysis/types';
import type { Landmark, PoseFrame } from '../../platform/PoseEstimator';
import { isJsonObject, isNumberInRange, type FieldReader } from './FieldReader';

export const MAX_FRAME_COUNT = 100_000;
/** One day. A video's first frames can have negative timestamps. */
export const MAX_TIME_MS = 86_400_000;
/** In frame widths and heights. The model places a joint outside the frame when it cannot see it. */
const MAX_COORDINATE = 1000;

function isLandmark(value: unknown): value is Landmark {
  return (
    isJsonObject(value) &&
    isNumberInRange(value.x, -MAX_COORDINATE, MAX_COORDINATE) &&
    isNumberInRange(value.y, -MAX_COORDINATE, MAX_COORDINATE) &&
    isNumberInRange(value.score, 0, 1)
  );
}

/** Landmarks are most of a large file, so they are checked in place and not copied. */
function readPose(fields: FieldReader): PoseFrame {
  const landmarks = fields.readList('landmarks');
  if (landmarks.length !== LANDMARK_COUNT && landmarks.length !== 0) {
    fields.refuseField('landmarks', `There must be ${LANDMARK_COUNT}, or none.`);
  }
  if (!landmarks.every(isLandmark)) {
    fields.refuseField('landmarks', 'Each needs a position and a score from 0 to 1.');
  }
  return { t: fields.readNumberInRange('t', -MAX_TIME_MS, MAX_TIME_MS), landmarks };
}

function assertTimeline(
  fields: FieldReader,
  key: string,
  times: unknown[],
): asserts times is number[] {
  if (times.length > MAX_FRAME_COUNT) fields.refuseField(key, 'There are too many.');
  let previousTimeMs = -MAX_TIME_MS;
  for (const timeMs of times) {
    if (!isNumberInRange(timeMs, previousTimeMs, MAX_TIME_MS)) {
      fields.refuseField(key, 'Their times must run from first to last.');
    }
    previousTimeMs = timeMs;
  }
}

/** Returns `null` for an analysis without frames. Absent frame times default to those of the poses. */
export function readPoseTrack(fields: FieldReader): PoseTrack | null {
  const poses = fields.readObjects('poses').map(readPose);
  const poseTimesMs = poses.map(pose => pose.t);
  assertTimeline(fields, 'poses', poseTimesMs);
  const frameTimesMs = fields.hasValue('frameTimestampsMs')
    ? fields.readList('frameTimestampsMs')
    : [];
  assertTimeline(fields, 'frameTimestampsMs', frameTimesMs);
  const frameTimestampsMs = frameTimesMs.length > 0 ? frameTimesMs : poseTimesMs;
  return frameTimestampsMs.length > 0 ? { poses, frameTimestampsMs } : null;
}
