import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../dev/sqlJsDatabase';

/** Real SQLite in memory. It outlives the app, so that a test can relaunch on the same data. */
export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  const database = {
    /** Set this to make `open` reject. */
    openError: null as Error | null,
    /** Replace this to observe each statement of a transaction, or to throw from it. */
    beforeWrite: (() => {}) as (sql: string) => void,
    async open() {
      if (database.openError) throw database.openError;
      // A new connection starts with foreign keys off, as on the phone.
      sqlite.run('PRAGMA foreign_keys = OFF');
      return connection;
    },
    query: (sql: string) => connection.execute(sql),
    simulateFullDisk() {
      database.beforeWrite = () => {
        throw new Error('database or disk is full');
      };
    },
  };
  const connection = wrapSqlJsDatabase(sqlite, { beforeWrite: sql => database.beforeWrite(sql) });
  return database;
}
