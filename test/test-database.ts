import initSqlJs, { type ParamsObject } from 'sql.js';

import { createSqlJsConnection } from '../dev/stand-ins/sql-js-connection';
import type { SqlConnection } from '../src/database/connection';
import { openDatabase } from '../src/database/database';

/** Local noon, so that today is 2027-01-07 in every time zone. */
const DEFAULT_TIME = '2027-01-07T12:00:00';

/** Advances by one millisecond at each reading, so that no two writes share a timestamp. */
function createTestClock() {
  let timeMs = new Date(DEFAULT_TIME).getTime();
  return {
    getCurrentTime: () => new Date(timeMs++),
    setTime: (time: string) => {
      timeMs = new Date(time).getTime();
    },
  };
}

/** A migrated in-memory database, with its connection, its clock and fault injection. */
export async function createTestDatabase() {
  const sqlJs = await initSqlJs();
  const sqlJsDatabase = new sqlJs.Database();
  const sqlJsConnection = createSqlJsConnection(sqlJsDatabase);
  const clock = createTestClock();
  let failurePattern: RegExp | null = null;
  const connection: SqlConnection = {
    execute: async (sql, parameters) => {
      if (failurePattern?.test(sql)) throw new Error(`injected failure for sql: ${sql}`);
      return sqlJsConnection.execute(sql, parameters);
    },
    // Closing would discard the in-memory data, which a test may reopen or inspect.
    close: () => undefined,
  };
  return {
    ...(await openDatabase(connection, clock.getCurrentTime)),
    connection,
    clock,
    /** Makes every statement that matches `pattern` fail, until it is called with null. */
    failStatements: (pattern: RegExp | null) => {
      failurePattern = pattern;
    },
    /** Synchronous, because an async callback of `waitFor` can overlap the next `act`. */
    selectRows: (sql: string) => {
      const rows: ParamsObject[] = [];
      sqlJsDatabase.each(
        sql,
        (row) => rows.push(row),
        () => undefined,
      );
      return rows;
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Blocks the app's next statement, and so its whole queue, until the returned function is called. */
export function pauseDatabase({ connection }: TestDatabase) {
  const { execute } = connection;
  const { promise, resolve } = Promise.withResolvers<void>();
  jest.spyOn(connection, 'execute').mockImplementationOnce(async (sql, parameters) => {
    await promise;
    return execute(sql, parameters);
  });
  return resolve;
}
