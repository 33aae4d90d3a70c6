import type { Database } from 'sql.js';

import type { SqlConnection } from '../../src/database/connection';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execute: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}
