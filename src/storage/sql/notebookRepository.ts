import type { FormAnalysis, PoseTrack } from '../../analysis/types';
import type { SqlExecutor } from '../../platform/SqlDatabase';
import type { Profile } from '../../profiles/types';
import type { Settings } from '../../settings/types';
import type { ProfileRecords } from '../repository';
import type { Connection } from './connection';
import { selectPoseTrack, upsertPoseTrack } from './poseTrackQueries';
import { selectRecords, upsertRecords } from './recordQueries';
import { upsertSettings } from './settingsQueries';
import {
  coachMessagesTable,
  formAnalysesTable,
  gamesTable,
  pastSeasonsTable,
  practiceSessionsTable,
  profilesTable,
} from './tables';

/** The records of every profile, without pose tracks. */
export type Notebook = ProfileRecords & { profiles: Profile[] };

export type RecordCounts = Record<keyof Notebook, number>;

export type NotebookSnapshot = {
  notebook: Notebook;
  loadTrack(analysisId: string): Promise<PoseTrack | null>;
};

export type NotebookRepository = {
  loadProfiles(): Promise<Profile[]>;
  loadProfileRecords(profileId: string): Promise<ProfileRecords>;
  /** Loads the analyses of every profile. */
  loadAnalyses(): Promise<FormAnalysis[]>;
  countRecords(): Promise<RecordCounts>;
  /** No write runs until `work` settles, so the tracks that it loads match the notebook. */
  readSnapshot<T>(work: (snapshot: NotebookSnapshot) => Promise<T>): Promise<T>;
  /** Replaces every record and applies `settings`, in one transaction. */
  replaceAll(
    notebook: Notebook,
    tracksByAnalysisId: Map<string, PoseTrack>,
    settings: Partial<Settings>,
  ): Promise<void>;
};

async function selectProfileRecords(
  executor: SqlExecutor,
  profileId?: string,
): Promise<ProfileRecords> {
  return {
    games: await selectRecords(executor, gamesTable, profileId),
    pastSeasons: await selectRecords(executor, pastSeasonsTable, profileId),
    practiceSessions: await selectRecords(executor, practiceSessionsTable, profileId),
    formAnalyses: await selectRecords(executor, formAnalysesTable, profileId),
    coachMessages: await selectRecords(executor, coachMessagesTable, profileId),
  };
}

async function selectNotebook(executor: SqlExecutor): Promise<Notebook> {
  return {
    profiles: await selectRecords(executor, profilesTable),
    ...(await selectProfileRecords(executor)),
  };
}

async function selectRecordCounts(executor: SqlExecutor): Promise<RecordCounts> {
  async function countRows({ name }: { name: string }): Promise<number> {
    const [row] = await executor.execute(`SELECT COUNT(*) AS rowCount FROM ${name}`);
    return Number(row?.rowCount);
  }
  return {
    profiles: await countRows(profilesTable),
    games: await countRows(gamesTable),
    pastSeasons: await countRows(pastSeasonsTable),
    practiceSessions: await countRows(practiceSessionsTable),
    formAnalyses: await countRows(formAnalysesTable),
    coachMessages: await countRows(coachMessagesTable),
  };
}

export function createNotebookRepository(connection: Connection): NotebookRepository {
  return {
    loadProfiles: () => connection.read(executor => selectRecords(executor, profilesTable)),
    loadProfileRecords: profileId =>
      connection.read(executor => selectProfileRecords(executor, profileId)),
    loadAnalyses: () => connection.read(executor => selectRecords(executor, formAnalysesTable)),
    countRecords: () => connection.read(selectRecordCounts),
    readSnapshot: work =>
      connection.read(async executor =>
        work({
          notebook: await selectNotebook(executor),
          loadTrack: analysisId => selectPoseTrack(executor, analysisId),
        }),
      ),
    replaceAll: (notebook, tracksByAnalysisId, settings) =>
      connection.write(async executor => {
        await executor.execute('DELETE FROM profiles');
        await upsertRecords(executor, profilesTable, notebook.profiles);
        await upsertRecords(executor, gamesTable, notebook.games);
        await upsertRecords(executor, pastSeasonsTable, notebook.pastSeasons);
        await upsertRecords(executor, practiceSessionsTable, notebook.practiceSessions);
        await upsertRecords(executor, formAnalysesTable, notebook.formAnalyses);
        await upsertRecords(executor, coachMessagesTable, notebook.coachMessages);
        for (const [analysisId, track] of tracksByAnalysisId) {
          await upsertPoseTrack(executor, analysisId, track);
        }
        await upsertSettings(executor, settings);
      }),
  };
}
