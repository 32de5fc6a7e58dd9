import type { SqlExecutor, SqlValue } from '../../platform/SqlDatabase';
import type { RecordRepository } from '../repository';
import type { Connection } from './connection';
import type { Table } from './tables';

/** Keeps a statement of the widest table far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

function getColumnNames<T>(table: Table<T>): (keyof T & string)[] {
  return Object.keys(table.columns) as (keyof T & string)[];
}

/** Selects the records of one profile, or all records when `profileId` is omitted. */
export async function selectRecords<T>(
  executor: SqlExecutor,
  table: Table<T>,
  profileId?: string,
): Promise<T[]> {
  const filter = profileId === undefined ? '' : 'WHERE profileId = ?';
  const rows = await executor.execute(
    `SELECT * FROM ${table.name} ${filter} ORDER BY ${table.orderBy}`,
    profileId === undefined ? [] : [profileId],
  );
  const jsonColumnNames = getColumnNames(table).filter(name => table.columns[name] === 'json');
  return rows.map(row => {
    const record: Record<string, unknown> = { ...row };
    for (const name of jsonColumnNames) record[name] = JSON.parse(String(row[name]));
    return record as T;
  });
}

/** Updates in place on conflict: `INSERT OR REPLACE` would delete the row and cascade to its children. */
export async function upsertRecords<T>(
  executor: SqlExecutor,
  table: Table<T>,
  records: T[],
): Promise<void> {
  const names = getColumnNames(table);
  const columnList = names.map(name => `"${name}"`).join(', ');
  const assignments = names
    .filter(name => name !== 'id')
    .map(name => `"${name}" = excluded."${name}"`)
    .join(', ');
  const rowPlaceholder = `(${names.map(() => '?').join(', ')})`;
  const toValues = (record: T): SqlValue[] =>
    names.map(name =>
      table.columns[name] === 'json' && record[name] !== null
        ? JSON.stringify(record[name])
        : (record[name] as SqlValue),
    );

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    await executor.execute(
      `INSERT INTO ${table.name} (${columnList}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments}`,
      batch.flatMap(toValues),
    );
  }
}

export function createRecordRepository<T>(
  connection: Connection,
  table: Table<T>,
): RecordRepository<T> {
  return {
    save: record => connection.write(executor => upsertRecords(executor, table, [record])),
    remove: id =>
      connection.write(executor =>
        executor.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]),
      ),
  };
}
