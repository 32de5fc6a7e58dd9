import type { BodyFrame } from './bodyFrames';
import { getDistance, interpolatePoint, type Point } from './geometry';
import { findNeighbors, getCenteredWindow, getMedian } from './timeSeries';

/** `t` is in ms of real time. */
type TrackPoint = Point & { t: number; poseIndex: number };

/** `speed` is in the position's unit per second. */
export type SpeedSample = TrackPoint & { speed: number };

const MEDIAN_WINDOW_MS = 100;

/** Returns the median-filtered positions of the point that `getPoint` selects in each frame. */
export function getSmoothedTrack(
  frames: readonly BodyFrame[],
  getPoint: (frame: BodyFrame) => Point,
): TrackPoint[] {
  return frames.map(({ t, poseIndex }, index) => {
    const points = getCenteredWindow(frames, index, MEDIAN_WINDOW_MS).map(getPoint);
    return {
      t,
      poseIndex,
      x: getMedian(points.map(point => point.x)),
      y: getMedian(points.map(point => point.y)),
    };
  });
}

function getPositionAtTime(track: readonly TrackPoint[], timeMs: number): Point | undefined {
  const neighbors = findNeighbors(track, timeMs);
  if (neighbors) return interpolatePoint(neighbors.previous, neighbors.next, neighbors.fraction);
  return track[0] && timeMs < track[0].t ? track[0] : track.at(-1);
}

/** Returns the displacement over the `windowMs` centred on `timeMs`, per second. */
function getSpeedAtTime(track: readonly TrackPoint[], timeMs: number, windowMs: number): number {
  const start = getPositionAtTime(track, timeMs - windowMs / 2);
  const end = getPositionAtTime(track, timeMs + windowMs / 2);
  return start && end ? (getDistance(start, end) / windowMs) * 1000 : 0;
}

/**
 * Returns each point of `track` with the highest speed among the windows of `windowMs` that are
 * centred nearest to it. Windows centred only on frames would understate a peak between two frames.
 */
export function getSpeedSeries(track: readonly TrackPoint[], windowMs: number): SpeedSample[] {
  return track.map((point, index) => {
    const centersMs = [track[index - 1], point, track[index + 1]].map(
      neighbor => (point.t + (neighbor ?? point).t) / 2,
    );
    const speeds = centersMs.map(timeMs => getSpeedAtTime(track, timeMs, windowMs));
    return { ...point, speed: Math.max(...speeds) };
  });
}
