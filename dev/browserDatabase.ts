import { clear, createStore, getMany, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../src/platform/SqlDatabase';
import { useFaults } from './faults';
import { wrapSqlJsDatabase, type Statement } from './sqlJsDatabase';

/** The characters of SQL and parameters above which a new snapshot replaces the journal. */
const MAX_JOURNAL_LENGTH = 200_000;

const store = createStore('inningbook-database', 'entries');

function measureJournal(journal: Statement[]): number {
  return journal.flat(2).reduce<number>((length, part) => length + String(part).length, 0);
}

/**
 * Opens sql.js on data kept in IndexedDB. sql.js can only export a whole database, where a phone
 * writes the changed pages. So a commit appends its statements to a journal, which opening replays.
 */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  if (useFaults.getState().isDatabaseUnavailable) throw new Error('unable to open database file');
  const [{ Database }, storedEntries] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    getMany(['snapshot', 'journal'], store),
  ]);
  const snapshot: Blob = storedEntries[0] ?? new Blob();
  let journal: Statement[] = storedEntries[1] ?? [];

  const database = new Database(new Uint8Array(await snapshot.arrayBuffer()));
  database.run('PRAGMA foreign_keys = ON');
  for (const [sql, parameters] of journal) database.run(sql, parameters);

  return wrapSqlJsDatabase(database, {
    beforeWrite() {
      if (useFaults.getState().isStorageFull) throw new Error('database or disk is full');
    },
    async afterCommit(statements) {
      journal = journal.concat(statements);
      if (measureJournal(journal) <= MAX_JOURNAL_LENGTH) return set('journal', journal, store);

      const bytes = database.export() as Uint8Array<ArrayBuffer>;
      // export() reopens the connection, which resets its pragmas.
      database.run('PRAGMA foreign_keys = ON');
      journal = [];
      await setMany(Object.entries({ snapshot: new Blob([bytes]), journal }), store);
    },
  });
}

export function deleteBrowserDatabase(): Promise<void> {
  return clear(store);
}
