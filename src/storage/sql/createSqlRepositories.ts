import type { SqlDatabase } from '../../platform/SqlDatabase';
import type { Repositories } from '../repository';
import { createAnalysisRepository } from './analysisRepository';
import { createCoachMessageRepository } from './coachMessageRepository';
import { createConnection } from './connection';
import { createNotebookRepository } from './notebookRepository';
import { createRecordRepository } from './recordQueries';
import { selectSettings, upsertSettings } from './settingsQueries';
import { gamesTable, pastSeasonsTable, practiceSessionsTable, profilesTable } from './tables';

export function createSqlRepositories(openDatabase: () => Promise<SqlDatabase>): Repositories {
  const connection = createConnection(openDatabase);
  return {
    notebook: createNotebookRepository(connection),
    profiles: createRecordRepository(connection, profilesTable),
    games: createRecordRepository(connection, gamesTable),
    pastSeasons: createRecordRepository(connection, pastSeasonsTable),
    practiceSessions: createRecordRepository(connection, practiceSessionsTable),
    formAnalyses: createAnalysisRepository(connection),
    coachMessages: createCoachMessageRepository(connection),
    settings: {
      load: () => connection.read(selectSettings),
      save: changes => connection.write(executor => upsertSettings(executor, changes)),
    },
  };
}
