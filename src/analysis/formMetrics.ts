import { getSeparationSeries, getTrunkTiltSeries, type AngleSample } from './bodyAngles';
import { estimateStature, getValidTimeFraction, toBodyFrames, type PoseClip } from './bodyFrames';
import type { Point } from './geometry';
import { findMotion } from './motionDetection';
import { findMaximum, sliceByTime } from './timeSeries';
import type { AnalysisOptions, FormMetrics } from './types';
import { getSmoothedTrack, getSpeedSeries } from './wristMotion';

type MetricOptions = Pick<AnalysisOptions, 'kind' | 'heightCm' | 'wristSide'> &
  Partial<Pick<AnalysisOptions, 'slowMotionFactor'>>;

/** `t` is file time, and the smoothed position is normalised like a landmark's. */
export type WristSample = Point & { t: number; metersPerSecond: number };

export type FormMeasurement = {
  metrics: FormMetrics;
  /** Indexes into `frames` of the two angle maxima. */
  maxTiltPoseIndex: number;
  maxSeparationPoseIndex: number | null;
  /** The trail and speed curve of the `wristSide` wrist: one sample a valid frame of the player. */
  wristSamples: WristSample[];
};

/** Bat-head speed as a multiple of the lead wrist's speed. */
const BAT_HEAD_FACTOR = 1.6;
const KMH_PER_METER_PER_SECOND = 3.6;

/** The tolerance keeps exactly 60% valid from failing through rounded timestamps. */
const MIN_VALID_TIME_FRACTION = 0.6 - 0.001;

/** A shorter window follows the jitter of the wrist landmark, and a longer one flattens the peak. */
const SPEED_WINDOW_MS = 80;
const PEAK_SEARCH_RADIUS_MS = 100;
const ANGLE_WINDOW_BEFORE_PEAK_MS = 500;
const ANGLE_WINDOW_AFTER_PEAK_MS = 300;

/** Returns the metrics with the series behind them, or `null` if the body is not clearly visible. */
export function measureForm(clip: PoseClip, options: MetricOptions): FormMeasurement | null {
  const { kind, heightCm, wristSide, slowMotionFactor = 1 } = options;
  if (getValidTimeFraction(clip.frames) < MIN_VALID_TIME_FRACTION) return null;
  const motion = findMotion(toBodyFrames(clip, slowMotionFactor), options);
  if (!motion) return null;
  const { frames, timeMs: motionMs } = motion;

  const wristTrack = getSmoothedTrack(frames, ({ joints }) => joints[`${wristSide}Wrist`]);
  const wristSpeeds = getSpeedSeries(wristTrack, SPEED_WINDOW_MS);
  const peak = findMaximum(
    sliceByTime(wristSpeeds, motionMs - PEAK_SEARCH_RADIUS_MS, motionMs + PEAK_SEARCH_RADIUS_MS),
    sample => sample.speed,
  );
  if (!peak) return null;

  const startMs = peak.t - ANGLE_WINDOW_BEFORE_PEAK_MS;
  const endMs = peak.t + ANGLE_WINDOW_AFTER_PEAK_MS;
  const findMaximumAngle = (series: AngleSample[]): AngleSample | null =>
    findMaximum(sliceByTime(series, startMs, endMs), sample => sample.angleDeg);
  const tilt = findMaximumAngle(getTrunkTiltSeries(frames));
  const separation = findMaximumAngle(getSeparationSeries(frames));
  const staturePixels = estimateStature(sliceByTime(frames, startMs, endMs));
  if (!tilt || staturePixels === 0) return null;

  const metersPerPixel = heightCm / 100 / staturePixels;
  const wristSpeedKmh = peak.speed * metersPerPixel * KMH_PER_METER_PER_SECOND;
  return {
    metrics: {
      maxTrunkTiltDeg: tilt.angleDeg,
      maxHipShoulderSepDeg: separation?.angleDeg ?? null,
      swingSpeedKmh: kind === 'swing' ? wristSpeedKmh * BAT_HEAD_FACTOR : null,
      peakFrame: peak.poseIndex,
    },
    maxTiltPoseIndex: tilt.poseIndex,
    maxSeparationPoseIndex: separation?.poseIndex ?? null,
    wristSamples: wristSpeeds.map(({ t, x, y, speed }) => ({
      t: t * slowMotionFactor,
      x: x / clip.width,
      y: y / clip.height,
      metersPerSecond: speed * metersPerPixel,
    })),
  };
}

/** Returns `null` if the body is not clearly visible. `peakFrame` indexes `clip.frames`. */
export function computeFormMetrics(clip: PoseClip, options: MetricOptions): FormMetrics | null {
  return measureForm(clip, options)?.metrics ?? null;
}
