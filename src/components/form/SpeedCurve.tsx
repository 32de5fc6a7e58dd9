import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  toFileTime,
  getPeakFrameIndex,
  getPeakOffset,
  type ClipTimeline,
} from '../../analysis/clipTimeline';
import { interpolateNumber } from '../../analysis/geometry';
import type { Point } from '../../analysis/geometry';
import { findMaximum, findNeighbors } from '../../analysis/timeSeries';
import { useTheme } from '../../theme/useTheme';
import { buildLinePaths } from '../charts/linePaths';

type Props = {
  timeline: ClipTimeline;
  /** Drawn dashed, on the same scale, with its peak aligned. */
  otherTimeline?: ClipTimeline;
  width: number;
};

const HEIGHT = 44;
const MARKER_RADIUS = 4;

function getWristSpeed(timeline: ClipTimeline, peakOffsetMs: number): number | null {
  const neighbors = findNeighbors(timeline.wristSamples, toFileTime(timeline, peakOffsetMs));
  if (!neighbors) return null;
  const { previous, next, fraction } = neighbors;
  return interpolateNumber(previous.metersPerSecond, next.metersPerSecond, fraction);
}

/** The wrist's speed at each frame of `timeline`, with the peak marked. */
export const SpeedCurve = memo(function SpeedCurve(props: Props): ReactElement {
  const { timeline, otherTimeline, width } = props;
  const { colors } = useTheme();
  const offsetsMs = timeline.timestampsMs.map((_, index) => getPeakOffset(timeline, index));
  const speeds = offsetsMs.map(offsetMs => getWristSpeed(timeline, offsetMs));
  const otherSpeeds = otherTimeline
    ? offsetsMs.map(offsetMs => getWristSpeed(otherTimeline, offsetMs))
    : [];
  const maxSpeed = findMaximum([...speeds, ...otherSpeeds], speed => speed ?? 0) || 1;

  const toPosition = (speed: number, index: number): Point => ({
    x: (width * index) / Math.max(1, speeds.length - 1),
    y: HEIGHT - (speed / maxSpeed) * (HEIGHT - MARKER_RADIUS - 1),
  });
  const buildPaths = (values: (number | null)[]): { line: string; area: string } =>
    buildLinePaths(
      values.map((speed, index) => (speed === null ? null : toPosition(speed, index))),
      HEIGHT,
    );
  const { line, area } = buildPaths(speeds);
  const peakIndex = getPeakFrameIndex(timeline);
  const peak = toPosition(speeds[peakIndex] ?? maxSpeed, peakIndex);

  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path d={area} fill={colors.primaryContainer} />
      <Path
        d={line}
        fill="none"
        stroke={colors.chartFill}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {otherTimeline && (
        <Path
          d={buildPaths(otherSpeeds).line}
          fill="none"
          stroke={colors.info}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      <Path d={`M${peak.x} ${peak.y}V${HEIGHT}`} stroke={colors.primary} strokeDasharray="2 3" />
      <Circle
        testID="peak-marker"
        cx={peak.x}
        cy={peak.y}
        r={MARKER_RADIUS}
        fill={colors.primary}
      />
    </Svg>
  );
});
