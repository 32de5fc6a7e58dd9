import { getWristSide } from '../../analysis/clipRules';
import {
  ANALYSIS_KINDS,
  ANALYSIS_STATUSES,
  FAILURE_REASONS,
  SLOW_MOTION_FACTORS,
  WRIST_SIDES,
  type AnalysisKind,
  type AnalysisOptions,
  type FormAnalysis,
  type FormMetrics,
  type PoseTrack,
  type TimeRange,
} from '../../analysis/types';
import type { CropRectangle } from '../../platform/VideoDecoder';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM } from '../../profiles/profileRules';
import type { Profile, RecordInput } from '../../profiles/types';
import { isMediaFileName } from '../mediaDirectory';
import { isNumberInRange, type FieldReader } from './FieldReader';
import { MAX_FRAME_COUNT, MAX_TIME_MS } from './trackReader';

const MAX_PIXEL_SIZE = 100_000;
const MAX_FRAME_RATE = 100_000;
const MIN_CROP_LENGTH = 0.01;
/** Absorbs the rounding error of a crop that ends at the frame's edge. */
const CROP_TOLERANCE = 1e-6;
const MAX_ANGLE_DEG = 180;
/** Far above a real swing, since a wrong slow-motion factor or a tracking error can be stored. */
const MAX_SPEED_KMH = 1_000_000;

function readRange(fields: FieldReader): TimeRange {
  const startMs = fields.readNumberInRange('startMs', -MAX_TIME_MS, MAX_TIME_MS);
  const endMs = fields.readNumberInRange('endMs', -MAX_TIME_MS, MAX_TIME_MS);
  if (endMs < startMs) fields.refuseField('endMs', 'It can’t be before the start.');
  return { startMs, endMs };
}

function readCrop(fields: FieldReader): CropRectangle {
  function readLength(key: string, start: number): number {
    const length = fields.readNumber(key);
    if (isNumberInRange(length, MIN_CROP_LENGTH, 1 - start + CROP_TOLERANCE)) return length;
    fields.refuseField(key, 'The box must have a size and fit inside the picture.');
  }
  const x = fields.readNumberInRange('x', 0, 1);
  const y = fields.readNumberInRange('y', 0, 1);
  return { x, y, width: readLength('width', x), height: readLength('height', y) };
}

function readOptions(fields: FieldReader, profile: Profile): AnalysisOptions {
  const kind = fields.readChoice('kind', ANALYSIS_KINDS);
  return {
    kind,
    heightCm: fields.hasValue('heightCm')
      ? fields.readNumberInRange('heightCm', MIN_HEIGHT_CM, MAX_HEIGHT_CM)
      : profile.heightCm,
    wristSide: fields.readChoice('wristSide', WRIST_SIDES, getWristSide(profile, kind)),
    slowMotionFactor: fields.readChoice('slowMotionFactor', SLOW_MOTION_FACTORS, 1),
    range: fields.hasValue('range') ? readRange(fields.readObject('range')) : null,
    crop: fields.hasValue('crop') ? readCrop(fields.readObject('crop')) : null,
  };
}

function readMetrics(
  fields: FieldReader,
  kind: AnalysisKind,
  track: PoseTrack | null,
): FormMetrics {
  const poseCount = track?.poses.length || MAX_FRAME_COUNT;
  const swingSpeedKmh = fields.isNull('swingSpeedKmh')
    ? null
    : fields.readNumberInRange('swingSpeedKmh', 0, MAX_SPEED_KMH);
  return {
    maxTrunkTiltDeg: fields.readNumberInRange('maxTrunkTiltDeg', 0, MAX_ANGLE_DEG),
    maxHipShoulderSepDeg: fields.isNull('maxHipShoulderSepDeg')
      ? null
      : fields.readNumberInRange('maxHipShoulderSepDeg', 0, MAX_ANGLE_DEG),
    swingSpeedKmh: kind === 'swing' ? swingSpeedKmh : null,
    peakFrame: fields.readIntegerInRange('peakFrame', 0, poseCount - 1),
  };
}

/** Only a finished analysis has metrics, and no work is in progress after an import. */
function readOutcome(
  fields: FieldReader,
  kind: AnalysisKind,
  track: PoseTrack | null,
): Pick<FormAnalysis, 'status' | 'failureReason' | 'metrics'> {
  const status = fields.readChoice('status', ANALYSIS_STATUSES);
  switch (status) {
    case 'done':
      return {
        status,
        failureReason: null,
        metrics: readMetrics(fields.readObject('metrics'), kind, track),
      };
    case 'failed':
      return {
        status,
        failureReason: fields.readChoice('failureReason', FAILURE_REASONS, 'bodyNotVisible'),
        metrics: null,
      };
    case 'cancelled':
      return { status, failureReason: null, metrics: null };
    case 'queued':
    case 'running':
      return { status: 'failed', failureReason: 'interrupted', metrics: null };
  }
}

/** A path or URI cannot name a file of the media directory, so it reads as no file. */
function readMediaFileName(fields: FieldReader, key: string): string | null {
  const name = fields.hasValue(key) ? fields.readText(key) : '';
  return isMediaFileName(name) ? name : null;
}

/** Absent options default to what the app would choose for `profile`. */
export function readAnalysis(
  fields: FieldReader,
  profile: Profile,
  track: PoseTrack | null,
): RecordInput<FormAnalysis> {
  const options = readOptions(fields, profile);
  return {
    ...options,
    ...readOutcome(fields, options.kind, track),
    videoUri: readMediaFileName(fields, 'videoUri'),
    thumbnailUri: readMediaFileName(fields, 'thumbnailUri'),
    sequenceUri: readMediaFileName(fields, 'sequenceUri'),
    width: fields.readIntegerInRange('width', 1, MAX_PIXEL_SIZE),
    height: fields.readIntegerInRange('height', 1, MAX_PIXEL_SIZE),
    fps: fields.readNumberInRange('fps', 0, MAX_FRAME_RATE),
    frameCount: fields.readIntegerInRange('frameCount', 0, MAX_FRAME_COUNT),
  };
}
