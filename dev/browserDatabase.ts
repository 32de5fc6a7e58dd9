import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase } from '../src/platform/SqlDatabase';
import { useFaults } from './faults';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

const FILE_NAME = 'inningbook.sqlite';

/** Opens sql.js on a file in the origin private file system, and rewrites the file after each commit. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  if (useFaults.getState().isDatabaseUnavailable) throw new Error('unable to open database file');
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(FILE_NAME, { create: true });
  const file = await fileHandle.getFile();
  const database = new Database(new Uint8Array(await file.arrayBuffer()));

  return wrapSqlJsDatabase(database, {
    beforeWrite() {
      if (useFaults.getState().isStorageFull) throw new Error('database or disk is full');
    },
    async afterCommit() {
      const bytes = database.export() as Uint8Array<ArrayBuffer>;
      // export() reopens the connection, which resets its pragmas.
      database.run('PRAGMA foreign_keys = ON');
      const writable = await fileHandle.createWritable();
      await writable.write(bytes);
      await writable.close();
    },
  });
}

export async function deleteBrowserDatabase(): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  for await (const name of directory.keys()) {
    if (name === FILE_NAME) await directory.removeEntry(name);
  }
}
