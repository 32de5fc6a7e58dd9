import { open, type Transaction } from '@op-engineering/op-sqlite';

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

export async function openSqlDatabase(): Promise<SqlDatabase> {
  const database = open({ name: DATABASE_FILE_NAME });
  return {
    ...createExecutor(database),
    transaction: work =>
      database.transaction(async transaction => {
        await work(createExecutor(transaction));
        // op-sqlite does not await its implicit commit, which would hide a failed COMMIT.
        await transaction.commit();
      }),
    close: () => database.close(),
  };
}
