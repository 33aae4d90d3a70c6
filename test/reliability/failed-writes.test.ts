import { globSync, readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/stand-ins/sql-js-connection';
import type { SqlConnection } from '../../src/database/connection';
import { openDatabase } from '../../src/database/database';
import { trackNewMilestones } from '../../src/database/milestones';
import { dumpTables } from '../database-reads';
import { readSchema } from './read-schema';
import { createLogbook, type Write, WRITES } from './writes';

async function recordStatements(connection: SqlConnection, run: () => Promise<unknown>) {
  const spy = jest.spyOn(connection, 'execute');
  await run();
  const statements = spy.mock.calls.map(([sql]) => sql);
  spy.mockRestore();
  return statements;
}

/** Of the statements that follow, only the one at `index` fails. */
function failStatementAtIndex(connection: SqlConnection, index: number) {
  const { execute } = connection;
  let statementCount = 0;
  connection.execute = async (sql, parameters) => {
    if (statementCount++ < index) return execute(sql, parameters);
    connection.execute = execute;
    throw new Error(`injected failure for sql: ${sql}`);
  };
}

async function setUpWrite({ operation, buildInput }: Write) {
  const logbook = await createLogbook();
  const input = await buildInput(logbook);
  const { database } = logbook;
  return {
    connection: database.connection,
    readState: () => dumpTables(database),
    runWrite: () =>
      database.write((transaction) =>
        trackNewMilestones(transaction, () => operation(transaction, input)),
      ),
  };
}

async function setUpMigration() {
  const sqlJs = await initSqlJs();
  const connection = createSqlJsConnection(new sqlJs.Database());
  return {
    connection,
    readState: () => readSchema(connection),
    runWrite: () => openDatabase(connection, () => new Date()),
  };
}

describe.each([
  ...WRITES.map((write) => [write.title, () => setUpWrite(write)] as const),
  ['the migration of an empty database', setUpMigration] as const,
])('%s', (_title, setUp) => {
  it('changes nothing whichever statement fails, and commits when none does', async () => {
    const referenceRun = await setUp();
    const statements = await recordStatements(referenceRun.connection, referenceRun.runWrite);
    const { connection, readState, runWrite } = await setUp();
    const initialState = await readState();

    for (const [index, sql] of statements.entries()) {
      failStatementAtIndex(connection, index);
      await expect(runWrite()).rejects.toThrow(`injected failure for sql: ${sql}`);
      expect({ sql, state: await readState() }).toEqual({ sql, state: initialState });
    }
    await runWrite();

    expect(statements.at(-1)).toBe('COMMIT');
    expect(await readState()).not.toEqual(initialState);
  });
});

function readSources(pattern: string) {
  return globSync(pattern)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

it('has a case for every write function that src/queries uses', () => {
  const writeFunctionNames = readSources('src/{database,queries}/*.ts').match(
    /\w+(?=\(\s*transaction: Transaction)/g,
  );
  const queryIdentifiers = new Set(readSources('src/queries/*.ts').match(/\w+/g));
  const usedNames = writeFunctionNames.filter((name) => queryIdentifiers.has(name));

  // insertAdditions runs only inside importCsv.
  const testedNames = [...WRITES.map((write) => write.operation.name), 'insertAdditions'];

  expect(new Set(testedNames)).toEqual(new Set(usedNames));
});
