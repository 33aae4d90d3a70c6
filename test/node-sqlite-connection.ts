import type { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '../src/database/connection';

/** Prepares the statement at every call, as op-sqlite's `execute` does. */
export function createNodeSqliteConnection(database: DatabaseSync): SqlConnection {
  return {
    execute: async (sql, parameters) => database.prepare(sql).all(...parameters),
    close: () => {
      if (database.isOpen) database.close();
    },
  };
}
