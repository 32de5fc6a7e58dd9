import { getBodyLength, getMidHip, type BodyFrame } from './bodyFrames';
import { getDistance, getMidpoint } from './geometry';
import { findMaximum } from './timeSeries';
import type { AnalysisOptions } from './types';
import { getSmoothedTrack, getSpeedSeries, type SpeedSample } from './wristMotion';

type MotionOptions = Pick<AnalysisOptions, 'kind' | 'wristSide'>;

/** `frames` follow one person without a break, and include the motion at `timeMs` of real time. */
type Motion = { frames: BodyFrame[]; timeMs: number };

const MOTION_WINDOW_MS = 200;

/** In body lengths, about 70 cm for an adult. No one's hips move that far between two frames. */
const MAX_HIP_STEP_BODY_LENGTHS = 0.5;

/** A median needs three samples. */
const MIN_FRAME_COUNT = 3;

/** Splits `frames` where the model switches to another person, which would read as a fast wrist. */
function splitAtPersonSwitches(frames: readonly BodyFrame[]): BodyFrame[][] {
  const hipTrack = getSmoothedTrack(frames, getMidHip);
  const sequences: BodyFrame[][] = [];
  frames.forEach((frame, index) => {
    const previousHip = hipTrack[index - 1];
    const hip = hipTrack[index];
    const isContinuous =
      previousHip &&
      hip &&
      getDistance(previousHip, hip) <= MAX_HIP_STEP_BODY_LENGTHS * getBodyLength(frame);
    if (isContinuous) sequences.at(-1)?.push(frame);
    else sequences.push([frame]);
  });
  return sequences;
}

/** Measures in body lengths from the hips, so a camera pan or a walk to the phone counts little. */
function getHandSpeeds(
  frames: readonly BodyFrame[],
  { kind, wristSide }: MotionOptions,
): SpeedSample[] {
  const track = getSmoothedTrack(frames, frame => {
    const { joints } = frame;
    const hands =
      kind === 'swing'
        ? getMidpoint(joints.leftWrist, joints.rightWrist)
        : joints[`${wristSide}Wrist`];
    const hip = getMidHip(frame);
    const bodyLength = getBodyLength(frame);
    return { x: (hands.x - hip.x) / bodyLength, y: (hands.y - hip.y) / bodyLength };
  });
  return getSpeedSeries(track, MOTION_WINDOW_MS);
}

/** Locates the swing or pitch by the hands' largest sustained movement. */
export function findMotion(allFrames: readonly BodyFrame[], options: MotionOptions): Motion | null {
  const candidates = splitAtPersonSwitches(allFrames)
    .filter(frames => frames.length >= MIN_FRAME_COUNT)
    .flatMap(frames =>
      getHandSpeeds(frames, options).map(({ t, speed }) => ({ frames, timeMs: t, speed })),
    );
  return findMaximum(candidates, candidate => candidate.speed);
}
