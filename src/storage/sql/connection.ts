import type { SqlDatabase, SqlExecutor } from '../../platform/SqlDatabase';
import { createTaskQueue } from '../taskQueue';
import { migrateDatabase } from './migrations';

/** Runs one unit of work at a time, so a read never sees another caller's open transaction. */
export type Connection = {
  read<T>(work: (executor: SqlExecutor) => Promise<T>): Promise<T>;
  /** Runs `work` in one transaction. */
  write(work: (executor: SqlExecutor) => Promise<unknown>): Promise<void>;
};

/** Opens and migrates the database on first use. After a failure, the next use tries again. */
export function createConnection(openDatabase: () => Promise<SqlDatabase>): Connection {
  let database: SqlDatabase | null = null;
  const enqueueTask = createTaskQueue();

  async function openMigratedDatabase(): Promise<SqlDatabase> {
    const openedDatabase = await openDatabase();
    try {
      await openedDatabase.execute('PRAGMA foreign_keys = ON');
      await migrateDatabase(openedDatabase);
      return openedDatabase;
    } catch (error) {
      openedDatabase.close();
      throw error;
    }
  }

  function enqueue<T>(task: (openedDatabase: SqlDatabase) => Promise<T>): Promise<T> {
    return enqueueTask(async () => {
      database ??= await openMigratedDatabase();
      return task(database);
    });
  }

  return {
    read: enqueue,
    write: work =>
      enqueue(openedDatabase =>
        openedDatabase.transaction(async executor => {
          await work(executor);
        }),
      ),
  };
}
