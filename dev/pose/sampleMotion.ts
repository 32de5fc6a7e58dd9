import type { PoseClip } from '../../src/analysis/bodyFrames';
import type { Point } from '../../src/analysis/geometry';
import type { AnalysisKind } from '../../src/analysis/types';
import { buildFrameTimestamps } from './frameTimestamps';
import { toLandmarks } from './jointLandmarks';
import { buildFigure, FIGURE_HEIGHT_CM, type Figure } from './sample/figure';
import { getRigPose, PITCH_ANIMATION, SWING_ANIMATION } from './sample/keyframes';
import type { Vector } from './sample/vector';

export type SampleClipOptions = {
  kind: AnalysisKind;
  durationMs: number;
  frameRate: number;
  width: number;
  height: number;
  /** Selects the tempo, posture and colours. Values from 0 to 3 differ. */
  variation: number;
};

export const DEFAULT_SAMPLE_OPTIONS: SampleClipOptions = {
  kind: 'swing',
  durationMs: 2500,
  frameRate: 30,
  width: 720,
  height: 1280,
  variation: 0,
};

/** The drawn player is right-handed. */
export const SAMPLE_PLAYER = {
  heightCm: FIGURE_HEIGHT_CM,
  wristSide: { swing: 'left', pitch: 'right' },
} as const;

/** Factors on the keyframes' speed, sideways lean and shoulder elevation. */
type MotionVariation = { tempo: number; lean: number; elevation: number };

const MOTION_VARIATIONS: [MotionVariation, ...MotionVariation[]] = [
  { tempo: 1, lean: 1, elevation: 1 },
  { tempo: 0.84, lean: 1.3, elevation: 0.7 },
  { tempo: 0.92, lean: 1.15, elevation: 0.85 },
  { tempo: 1.08, lean: 0.8, elevation: 1.15 },
];

/** Contact or release is at this fraction of the clip's duration. */
const CONTACT_POSITION = 0.56;

/** The view covers at least this many metres. */
const VIEW_SIZE = { width: 2.05, height: 2.6 };

export function selectVariation<T>(variations: readonly [T, ...T[]], variation: number): T {
  return variations[variation % variations.length] ?? variations[0];
}

/** Returns the pixels per metre, and the pixel position of the ground under the player. */
export function getCamera({ width, height }: SampleClipOptions): { scale: number; origin: Point } {
  const scale = Math.min(width / VIEW_SIZE.width, height / VIEW_SIZE.height);
  return { scale, origin: { x: width * 0.5 + scale * 0.03, y: height * 0.5 + scale * 0.98 } };
}

/** Projects to metres on the image's axes, as seen from slightly above. */
export function projectVector([x, y, z]: Vector): Point {
  return { x, y: z * 0.12 - y };
}

/** Converts `timeMs` of the clip to the keyframes' time, which is 0 at contact or release. */
export function toAnimationTime(timeMs: number, options: SampleClipOptions): number {
  const { tempo } = selectVariation(MOTION_VARIATIONS, options.variation);
  return (timeMs - options.durationMs * CONTACT_POSITION) * tempo;
}

export function getSampleFigure(timeMs: number, options: SampleClipOptions): Figure {
  const { lean, elevation } = selectVariation(MOTION_VARIATIONS, options.variation);
  const animation = options.kind === 'swing' ? SWING_ANIMATION : PITCH_ANIMATION;
  const pose = getRigPose(animation, toAnimationTime(timeMs, options));
  return buildFigure({
    ...pose,
    spine: [pose.spine[0] * lean, pose.spine[1], pose.spine[2]],
    elevation: [pose.elevation[0], pose.elevation[1] * elevation, pose.elevation[2]],
  });
}

/** Returns the true pose of every frame that `renderSampleClip` draws for the same options. */
export function buildSamplePoseClip(overrides: Partial<SampleClipOptions> = {}): PoseClip {
  const options = { ...DEFAULT_SAMPLE_OPTIONS, ...overrides };
  const { scale, origin } = getCamera(options);
  const frames = buildFrameTimestamps(options.durationMs, options.frameRate).map(t => {
    const entries = Object.entries(getSampleFigure(t, options).joints).map(([name, joint]) => {
      const { x, y } = projectVector(joint);
      return [name, { x: origin.x + x * scale, y: origin.y + y * scale }];
    });
    return { t, landmarks: toLandmarks(Object.fromEntries(entries), options) };
  });
  return { width: options.width, height: options.height, frames };
}
