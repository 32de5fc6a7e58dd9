import type { UnitSystem } from '../settings/types';
import { convertSpeed, SPEED_UNIT_LABELS } from '../settings/units';
import { UNDEFINED_STAT } from '../stats/ratio';
import type { AnalysisKind, FormMetrics } from './types';

export type MetricKey = Exclude<keyof FormMetrics, 'peakFrame'>;

export const METRIC_KEYS: Record<AnalysisKind, MetricKey[]> = {
  swing: ['maxTrunkTiltDeg', 'maxHipShoulderSepDeg', 'swingSpeedKmh'],
  pitch: ['maxTrunkTiltDeg', 'maxHipShoulderSepDeg'],
};

export const METRIC_LABELS: Record<MetricKey, string> = {
  maxTrunkTiltDeg: 'Max trunk tilt',
  maxHipShoulderSepDeg: 'Max hip–shoulder separation',
  swingSpeedKmh: 'Swing speed (estimate)',
};

/** Returns the metric as it is displayed: a whole number of degrees, km/h or mph. */
export function getDisplayValue(
  metrics: FormMetrics,
  key: MetricKey,
  units: UnitSystem,
): number | null {
  const value = metrics[key];
  if (value === null) return null;
  return Math.round(key === 'swingSpeedKmh' ? convertSpeed(value, units) : value);
}

/** "27°", "58 km/h", or "—" for a `displayValue` of `null`. */
export function formatDisplayValue(
  displayValue: number | null,
  key: MetricKey,
  units: UnitSystem,
): string {
  if (displayValue === null) return UNDEFINED_STAT;
  return key === 'swingSpeedKmh'
    ? `${displayValue} ${SPEED_UNIT_LABELS[units]}`
    : `${displayValue}°`;
}

export function formatMetric(metrics: FormMetrics, key: MetricKey, units: UnitSystem): string {
  return formatDisplayValue(getDisplayValue(metrics, key, units), key, units);
}

/** Subtracts the displayed values, so that the difference agrees with the two figures on screen. */
export function getDisplayDifference(
  metrics: FormMetrics,
  baseline: FormMetrics,
  key: MetricKey,
  units: UnitSystem,
): number | null {
  const value = getDisplayValue(metrics, key, units);
  const baselineValue = getDisplayValue(baseline, key, units);
  return value === null || baselineValue === null ? null : value - baselineValue;
}

/** "2° less", "3 km/h faster". `difference` must not be 0. */
export function formatDifference(difference: number, key: MetricKey, units: UnitSystem): string {
  const [increase, decrease] = key === 'swingSpeedKmh' ? ['faster', 'slower'] : ['more', 'less'];
  const amount = formatDisplayValue(Math.abs(difference), key, units);
  return `${amount} ${difference > 0 ? increase : decrease}`;
}

/** The two lines under a metric: its change from `previous`, or why it has no value. */
export function describeChange(
  metrics: FormMetrics,
  previous: FormMetrics | undefined,
  key: MetricKey,
  units: UnitSystem,
): [string, string] {
  if (metrics[key] === null) return ['Not visible from', 'this angle'];
  const difference = previous ? getDisplayDifference(metrics, previous, key, units) : null;
  if (difference === null) return ['No earlier', 'figure'];
  if (difference === 0) return ['The same', 'as last'];
  return [formatDifference(difference, key, units), 'than last'];
}
