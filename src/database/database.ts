import { Mutex } from 'async-mutex';

import type { SqlConnection } from './connection';
import { applyMigrations, getSupportedSchemaVersion } from './migrations';
import { createReader, type Reader, runTransaction, type Transaction } from './transaction';

export type Database = {
  read: <Result>(operation: (reader: Reader) => Promise<Result>) => Promise<Result>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  write: <Result>(operation: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Closes the connection after the queued operations. */
  close: () => Promise<void>;
};

const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  // A commit has to survive the battery dying immediately after it.
  'PRAGMA synchronous = FULL',
  // Android 12 and older give SQLite no temporary directory, which large queries need.
  'PRAGMA temp_store = MEMORY',
  // 8 MB. After ten seasons, one tap reads more index pages than the default 2 MB holds.
  'PRAGMA cache_size = -8000',
];

/** Configures and migrates the database. Rejects, without writing, if it is newer or unreadable. */
export async function openDatabase(
  connection: SqlConnection,
  getCurrentTime: () => Date,
): Promise<Database> {
  // Reads are queued too: on a shared connection they would otherwise see uncommitted rows.
  const mutex = new Mutex();
  const read: Database['read'] = (operation) =>
    mutex.runExclusive(() => operation(createReader(connection, getCurrentTime())));
  const write: Database['write'] = (operation) =>
    read((reader) => runTransaction(reader, operation));

  await read(async (reader) => {
    const schemaVersion = await getSupportedSchemaVersion(reader);
    for (const pragma of PRAGMAS) await connection.execute(pragma, []);
    await applyMigrations(reader, schemaVersion);
  });
  return { read, write, close: () => mutex.runExclusive(connection.close) };
}
