import type { PoseTrack } from '../../analysis/types';
import type { PoseFrame } from '../../platform/PoseEstimator';
import type { SqlExecutor } from '../../platform/SqlDatabase';

/** A frame as `[t, [x, y, score], ...]`, which takes half the space of named fields. */
type PackedFrame = [number, ...[number, number, number][]];

function packFrame({ t, landmarks }: PoseFrame): PackedFrame {
  return [t, ...landmarks.map(({ x, y, score }): [number, number, number] => [x, y, score])];
}

function unpackFrame([t, ...landmarks]: PackedFrame): PoseFrame {
  return { t, landmarks: landmarks.map(([x, y, score]) => ({ x, y, score })) };
}

export async function selectPoseTrack(
  executor: SqlExecutor,
  analysisId: string,
): Promise<PoseTrack | null> {
  const [row] = await executor.execute('SELECT * FROM poseTracks WHERE analysisId = ?', [
    analysisId,
  ]);
  if (!row) return null;
  const packedFrames: PackedFrame[] = JSON.parse(String(row.poses));
  return {
    poses: packedFrames.map(unpackFrame),
    frameTimestampsMs: JSON.parse(String(row.frameTimestampsMs)),
  };
}

export async function upsertPoseTrack(
  executor: SqlExecutor,
  analysisId: string,
  track: PoseTrack,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO poseTracks (analysisId, poses, frameTimestampsMs) VALUES (?, ?, ?)',
    [
      analysisId,
      JSON.stringify(track.poses.map(packFrame)),
      JSON.stringify(track.frameTimestampsMs),
    ],
  );
}
