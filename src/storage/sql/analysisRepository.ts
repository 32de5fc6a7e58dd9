import type { FormAnalysis, PoseTrack } from '../../analysis/types';
import type { RecordRepository } from '../repository';
import type { Connection } from './connection';
import { selectPoseTrack, upsertPoseTrack } from './poseTrackQueries';
import { createRecordRepository, upsertRecords } from './recordQueries';
import { formAnalysesTable } from './tables';

export type AnalysisRepository = RecordRepository<FormAnalysis> & {
  /** Saves the row and its poses in one transaction. */
  saveWithTrack(analysis: FormAnalysis, track: PoseTrack): Promise<void>;
  loadTrack(analysisId: string): Promise<PoseTrack | null>;
  /** Lists every media file name that an analysis of any profile refers to. */
  listMediaFileNames(): Promise<string[]>;
};

export function createAnalysisRepository(connection: Connection): AnalysisRepository {
  return {
    ...createRecordRepository(connection, formAnalysesTable),
    saveWithTrack: (analysis, track) =>
      connection.write(async executor => {
        await upsertRecords(executor, formAnalysesTable, [analysis]);
        await upsertPoseTrack(executor, analysis.id, track);
      }),
    loadTrack: analysisId => connection.read(executor => selectPoseTrack(executor, analysisId)),
    listMediaFileNames: () =>
      connection.read(async executor => {
        const rows = await executor.execute(
          'SELECT videoUri, thumbnailUri, sequenceUri FROM formAnalyses',
        );
        return rows.flatMap(row => Object.values(row)).filter(name => typeof name === 'string');
      }),
  };
}
