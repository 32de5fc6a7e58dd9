import type { Database } from 'sql.js';
import type { SqlDatabase, SqlRow, SqlValue } from '../src/platform/SqlDatabase';

export type Statement = [sql: string, parameters: SqlValue[]];

type Hooks = {
  /** Runs before each statement of a transaction, and throws to simulate a failed write. */
  beforeWrite(sql: string): void;
  afterCommit?(statements: Statement[]): Promise<void>;
};

/** Runs the phone's SQL on sql.js, for the preview and for Jest. The caller keeps `database` open. */
export function wrapSqlJsDatabase(database: Database, hooks: Hooks): SqlDatabase {
  async function execute(sql: string, parameters: SqlValue[] = []): Promise<SqlRow[]> {
    const [result] = database.exec(sql, parameters);
    if (!result) return [];
    return result.values.map(values => {
      const row: SqlRow = {};
      result.columns.forEach((name, index) => (row[name] = values[index] as SqlValue));
      return row;
    });
  }

  return {
    execute,
    async transaction(work) {
      const statements: Statement[] = [];
      await execute('BEGIN');
      try {
        await work({
          async execute(sql, parameters = []) {
            hooks.beforeWrite(sql);
            statements.push([sql, parameters]);
            return execute(sql, parameters);
          },
        });
        hooks.beforeWrite('COMMIT');
        await execute('COMMIT');
      } catch (error) {
        await execute('ROLLBACK');
        throw error;
      }
      await hooks.afterCommit?.(statements);
    },
    close() {},
  };
}
