import type { PoseTrack } from '../../analysis/types';
import type { SqlExecutor } from '../../platform/SqlDatabase';
import type { Profile } from '../../profiles/types';
import type { Settings } from '../../settings/types';
import type { ProfileRecords } from '../repository';
import type { Connection } from './connection';
import { upsertPoseTrack } from './poseTrackQueries';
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

export type NotebookRepository = {
  loadProfiles(): Promise<Profile[]>;
  loadProfileRecords(profileId: string): Promise<ProfileRecords>;
  loadAll(): Promise<Notebook>;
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

export function createNotebookRepository(connection: Connection): NotebookRepository {
  return {
    loadProfiles: () => connection.read(executor => selectRecords(executor, profilesTable)),
    loadProfileRecords: profileId =>
      connection.read(executor => selectProfileRecords(executor, profileId)),
    loadAll: () =>
      connection.read(async executor => ({
        profiles: await selectRecords(executor, profilesTable),
        ...(await selectProfileRecords(executor)),
      })),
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
