import type { FormAnalysis, PoseTrack } from '../../analysis/types';
import type { RecordRepository } from '../repository';
import type { Connection } from './connection';
import { selectPoseTrack, upsertPoseTrack } from './poseTrackQueries';
import { createRecordRepository, upsertRecords } from './recordQueries';
import { formAnalysesTable } from './tables';

export type AnalysisRepository = RecordRepository<FormAnalysis> & {
  /**
   * Writes the row, and `track` if given, in one transaction.
   * Resolves with `false` and writes nothing if the row has been deleted.
   */
  update(analysis: FormAnalysis, track?: PoseTrack): Promise<boolean>;
  loadTrack(analysisId: string): Promise<PoseTrack | null>;
  /** Marks the queued and running analyses of every profile as failed. Without any, it only reads. */
  failUnfinished(): Promise<void>;
  /** Lists every media file name that an analysis of any profile refers to. */
  listMediaFileNames(): Promise<string[]>;
};

const UNFINISHED_FILTER = "WHERE status IN ('queued', 'running')";

export function createAnalysisRepository(connection: Connection): AnalysisRepository {
  return {
    ...createRecordRepository(connection, formAnalysesTable),

    async update(analysis, track) {
      let isUpdated = false;
      await connection.write(async executor => {
        const rows = await executor.execute('SELECT 1 FROM formAnalyses WHERE id = ?', [
          analysis.id,
        ]);
        if (rows.length === 0) return;
        await upsertRecords(executor, formAnalysesTable, [analysis]);
        if (track) await upsertPoseTrack(executor, analysis.id, track);
        isUpdated = true;
      });
      return isUpdated;
    },

    loadTrack: analysisId => connection.read(executor => selectPoseTrack(executor, analysisId)),

    async failUnfinished() {
      const rows = await connection.read(executor =>
        executor.execute(`SELECT 1 FROM formAnalyses ${UNFINISHED_FILTER} LIMIT 1`),
      );
      if (rows.length === 0) return;
      await connection.write(executor =>
        executor.execute(
          `UPDATE formAnalyses SET status = 'failed', failureReason = 'interrupted' ${UNFINISHED_FILTER}`,
        ),
      );
    },

    listMediaFileNames: () =>
      connection.read(async executor => {
        const rows = await executor.execute(
          'SELECT videoUri, thumbnailUri, sequenceUri FROM formAnalyses',
        );
        return rows.flatMap(row => Object.values(row)).filter(name => typeof name === 'string');
      }),
  };
}
