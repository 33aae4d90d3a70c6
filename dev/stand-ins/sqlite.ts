import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection } from '../../src/database/connection';
import { openDatabase } from '../../src/database/database';
import { type DatasetSize, insertDataset } from '../datasets/insert-dataset';
import { createSqlJsConnection } from './sql-js-connection';

const STORAGE_KEY = 'logbook.sqlite';

async function createSqlJsDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(bytes);
}

/** A commit resolves only after the whole database has been copied to IndexedDB. */
export async function openPersistentConnection(): Promise<SqlConnection> {
  const database = await createSqlJsDatabase(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database);
  return {
    execute: async (sql, parameters) => {
      const rows = await connection.execute(sql, parameters);
      if (sql === 'COMMIT') {
        const bytes = database.export();
        // export() reopens the database, which resets its pragmas.
        database.run('PRAGMA foreign_keys = ON');
        await set(STORAGE_KEY, bytes);
      }
      return rows;
    },
    close: connection.close,
  };
}

export async function archiveDatabase(): Promise<void> {
  await set(`unreadable-${Date.now()}-${STORAGE_KEY}`, await get(STORAGE_KEY));
  await del(STORAGE_KEY);
}

/** In memory only: the stored logbook is neither read nor written. */
export async function openDatasetConnection(
  size: DatasetSize,
  getCurrentTime: () => Date,
): Promise<SqlConnection> {
  const connection = createSqlJsConnection(await createSqlJsDatabase());
  const database = await openDatabase(connection, getCurrentTime);
  await database.write((transaction) => insertDataset(transaction, size));
  return connection;
}
