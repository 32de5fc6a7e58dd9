import { open, type DB, type Transaction } from '@op-engineering/op-sqlite';

import type { SqlDatabase, SqlExecutor, SqlRow } from '../platform/SqlDatabase';

const DATABASE_FILE_NAME = 'inningbook.sqlite';

function createExecutor(connection: Pick<Transaction, 'execute'>): SqlExecutor {
  return {
    async execute(sql, parameters) {
      const result = await connection.execute(sql, parameters);
      // The schema has no BLOB column, so every value is a SqlValue.
      return result.rows as SqlRow[];
    },
  };
}

async function runTransaction(
  database: DB,
  work: (executor: SqlExecutor) => Promise<void>,
): Promise<void> {
  let originalError: unknown;
  try {
    await database.transaction(async transaction => {
      try {
        await work(createExecutor(transaction));
        // op-sqlite does not await its implicit commit, which would hide a failed COMMIT.
        await transaction.commit();
      } catch (error) {
        originalError = error;
        throw error;
      }
    });
  } catch (error) {
    // On a full disk SQLite rolls back by itself. The ROLLBACK of op-sqlite then fails, and the
    // library rejects with "no transaction is active" in place of the cause.
    throw originalError ?? error;
  }
}

export async function openSqlDatabase(): Promise<SqlDatabase> {
  const database = open({ name: DATABASE_FILE_NAME });
  return {
    ...createExecutor(database),
    transaction: work => runTransaction(database, work),
    close: () => database.close(),
  };
}
