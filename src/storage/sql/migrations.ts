import type { SqlDatabase } from '../../platform/SqlDatabase';

const PROFILE_RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  createdAt TEXT NOT NULL`;

/** Entry N takes the schema from version N to N + 1. Never edit a released entry; append one. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE profiles (
      id TEXT PRIMARY KEY NOT NULL,
      createdAt TEXT NOT NULL,
      name TEXT NOT NULL,
      bats TEXT NOT NULL,
      throws TEXT NOT NULL,
      heightCm REAL NOT NULL,
      role TEXT NOT NULL,
      birthDate TEXT
    )`,
    `CREATE TABLE games (${PROFILE_RECORD_COLUMNS},
      date TEXT NOT NULL,
      opponent TEXT NOT NULL,
      category TEXT NOT NULL,
      teamScore INTEGER,
      oppScore INTEGER,
      batting TEXT,
      pitching TEXT,
      note TEXT NOT NULL
    )`,
    'CREATE INDEX gamesByProfile ON games (profileId, date, createdAt, id)',
    `CREATE TABLE pastSeasons (${PROFILE_RECORD_COLUMNS},
      year INTEGER NOT NULL,
      category TEXT NOT NULL,
      gameCount INTEGER NOT NULL,
      batting TEXT,
      pitching TEXT
    )`,
    'CREATE INDEX pastSeasonsByProfile ON pastSeasons (profileId, createdAt, id)',
    `CREATE TABLE practiceSessions (${PROFILE_RECORD_COLUMNS},
      date TEXT NOT NULL,
      items TEXT NOT NULL,
      totalMinutes INTEGER NOT NULL
    )`,
    'CREATE INDEX practiceSessionsByProfile ON practiceSessions (profileId, date, createdAt, id)',
    `CREATE TABLE formAnalyses (${PROFILE_RECORD_COLUMNS},
      kind TEXT NOT NULL,
      heightCm REAL NOT NULL,
      wristSide TEXT NOT NULL,
      slowMotionFactor INTEGER NOT NULL,
      "range" TEXT,
      crop TEXT,
      videoUri TEXT,
      thumbnailUri TEXT,
      sequenceUri TEXT,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      fps REAL NOT NULL,
      frameCount INTEGER NOT NULL,
      status TEXT NOT NULL,
      failureReason TEXT,
      metrics TEXT
    )`,
    'CREATE INDEX formAnalysesByProfile ON formAnalyses (profileId, createdAt, id)',
    `CREATE TABLE poseTracks (
      analysisId TEXT PRIMARY KEY NOT NULL REFERENCES formAnalyses (id) ON DELETE CASCADE,
      poses TEXT NOT NULL,
      frameTimestampsMs TEXT NOT NULL
    )`,
    `CREATE TABLE coachMessages (${PROFILE_RECORD_COLUMNS},
      role TEXT NOT NULL,
      text TEXT NOT NULL,
      contextSummary TEXT
    )`,
    'CREATE INDEX coachMessagesByProfile ON coachMessages (profileId, createdAt, id)',
    'CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database schema version ${version} is above the supported ${MIGRATIONS.length}.`);
  }
}

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const currentVersion = Number(row?.user_version);
  if (currentVersion > MIGRATIONS.length) throw new NewerDatabaseError(currentVersion);

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.transaction(async executor => {
      for (const statement of statements) await executor.execute(statement);
      await executor.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
