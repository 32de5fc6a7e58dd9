import { getYear, toLocalDate, type CalendarDate } from '../calendar/calendarDate';
import { formatDayAndMonth, formatShortDate } from '../calendar/dateFormat';
import type { UnitSystem } from '../settings/types';
import { formatMetric } from './metricDisplay';
import type { AnalysisKind, AnalysisStatus, FailureReason, FormAnalysis } from './types';

export const KIND_LABELS: Record<AnalysisKind, string> = { swing: 'Swing', pitch: 'Pitch' };
export const KIND_PLURAL_LABELS: Record<AnalysisKind, string> = {
  swing: 'Swings',
  pitch: 'Pitches',
};

export const STATUS_LABELS: Record<AnalysisStatus, string> = {
  queued: 'Waiting',
  running: 'Analysing',
  done: 'Done',
  failed: 'Not analysed',
  cancelled: 'Cancelled',
};

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  bodyNotVisible: 'Body not clearly visible; film the full body from the side',
  interrupted:
    'The analysis stopped early, because the app closed or your phone ran out of storage.',
  estimationFailed: 'Your phone couldn’t analyse this video. Try again, or use another clip.',
};

export const LOW_FRAME_RATE_MESSAGE = 'Low frame rate may reduce accuracy';

/** "26 Sep" within the year of `today`, otherwise "26 Sep 2025". */
export function formatAnalysisDate({ createdAt }: FormAnalysis, today: CalendarDate): string {
  const date = toLocalDate(new Date(createdAt));
  return getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatShortDate(date);
}

/** The main figure of a done analysis, or the status of any other. */
export function summarizeAnalysis({ status, metrics }: FormAnalysis, units: UnitSystem): string {
  if (status !== 'done' || metrics === null) return STATUS_LABELS[status];
  return metrics.swingSpeedKmh === null
    ? `${formatMetric(metrics, 'maxTrunkTiltDeg', units)} tilt`
    : `about ${formatMetric(metrics, 'swingSpeedKmh', units)}`;
}

/** "0.20 s before peak". `peakOffsetMs` is real time. */
export function describePeakOffset(peakOffsetMs: number): string {
  if (Math.abs(peakOffsetMs) < 1) return 'Peak speed';
  const decimalCount = Math.abs(peakOffsetMs) < 10 ? 3 : 2;
  const seconds = (Math.abs(peakOffsetMs) / 1000).toFixed(decimalCount);
  return `${seconds} s ${peakOffsetMs < 0 ? 'before' : 'after'} peak`;
}
