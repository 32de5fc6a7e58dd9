import type { Landmark, PoseFrame } from '../platform/PoseEstimator';
import { interpolateNumber, interpolatePoint } from './geometry';
import { findNeighbors, TIMESTAMP_TOLERANCE_MS } from './timeSeries';

/** Exceeds the widest regular spacing of poses: 267 ms of file time, in 8× slow motion. */
const MAX_GAP_MS = 300;

/**
 * Returns the landmarks at `timeMs` of file time, interpolated between the neighbouring `poses`.
 * Returns `null` outside `poses`, next to a frame without a pose, and in a gap over `MAX_GAP_MS`.
 */
export function getPoseAtTime(poses: readonly PoseFrame[], timeMs: number): Landmark[] | null {
  const neighbors = findNeighbors(poses, timeMs);
  const candidates = neighbors ? [neighbors.previous, neighbors.next] : [poses[0], poses.at(-1)];
  const match = candidates.find(
    pose => pose && Math.abs(pose.t - timeMs) <= TIMESTAMP_TOLERANCE_MS,
  );
  if (match) return match.landmarks.length > 0 ? match.landmarks : null;
  if (!neighbors) return null;

  const { previous, next, fraction } = neighbors;
  if (next.t - previous.t > MAX_GAP_MS) return null;
  if (previous.landmarks.length === 0 || next.landmarks.length === 0) return null;
  return previous.landmarks.map((from, index) => {
    const to = next.landmarks[index] ?? from;
    return {
      ...interpolatePoint(from, to, fraction),
      score: interpolateNumber(from.score, to.score, fraction),
    };
  });
}
