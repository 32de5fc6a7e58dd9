export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export type SqlExecutor = {
  /** Runs one statement with positional `?` parameters and resolves with its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
};

export type SqlDatabase = SqlExecutor & {
  /** Commits when `work` resolves and rolls back when it rejects. Calls must not overlap. */
  transaction(work: (executor: SqlExecutor) => Promise<void>): Promise<void>;
  close(): void;
};
