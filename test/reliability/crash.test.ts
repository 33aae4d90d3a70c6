import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { text } from 'node:stream/consumers';
import * as fc from 'fast-check';

import { openDatabase } from '../../src/database/database';
import { insertQuickLogRow } from '../factories';
import { createNodeSqliteConnection } from '../node-sqlite-connection';

/** Each seed has a database of its own, so that the writers' start-ups overlap. */
const SEEDS = [1, 2, 3, 4];
const KILLS_PER_SEED = 25;
const MAX_KILL_DELAY_MS = 30;
const TEST_TIMEOUT_MS = 600_000;

/** Quick log gets a row for each, and every write has one attempt for each row. */
const TRICK_NAMES = ['50-50', 'Boardslide', 'Indy', 'Melon', 'Method'];

const abortController = new AbortController();
let temporaryDirectory: string;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'logbook-crash-'));
});

afterAll(() => {
  abortController.abort();
  rmSync(temporaryDirectory, { recursive: true });
});

async function createDatabaseFile(databasePath: string) {
  const file = new DatabaseSync(databasePath);
  const database = await openDatabase(createNodeSqliteConnection(file), () => new Date(0));
  for (const trickName of TRICK_NAMES) await insertQuickLogRow(database, trickName);
  file.close();
}

/** `delayMs` counts from the first commit, so a slow start-up does not use it up. */
async function runWriterUntilKilled(databasePath: string, delayMs: number) {
  const writer = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', join(__dirname, 'crash-writer.ts'), databasePath],
    {
      // tsx keeps its cache in TMPDIR.
      env: { TMPDIR: temporaryDirectory },
      signal: abortController.signal,
    },
  );
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [errorOutput] = await Promise.all([text(writer.stderr), once(writer, 'close')]);
  if (writer.signalCode !== 'SIGKILL') {
    throw new Error(`writer ended with exitCode ${writer.exitCode}: ${errorOutput}`);
  }
  const completeLines = output.split('\n').slice(0, -1);
  return completeLines.flatMap((line): string[] => JSON.parse(line));
}

function inspectDatabase(databasePath: string, acknowledgedIds: string[]) {
  // Read-only, so that closing leaves the write-ahead log for the next writer to recover.
  const file = new DatabaseSync(databasePath, { readOnly: true });
  const selectValues = (sql: string) => file.prepare(sql).all().flatMap(Object.values);
  try {
    const storedIds = new Set(selectValues('SELECT id FROM attempt'));
    return {
      integrityCheck: selectValues('PRAGMA integrity_check'),
      foreignKeyViolations: selectValues('PRAGMA foreign_key_check'),
      lostAttemptIds: acknowledgedIds.filter((id) => !storedIds.has(id)),
      incompleteSessionIds: selectValues(
        `SELECT id FROM session EXCEPT
         SELECT sessionId FROM attempt GROUP BY sessionId HAVING count(*) = ${TRICK_NAMES.length}`,
      ),
    };
  } finally {
    file.close();
  }
}

it.concurrent.each(SEEDS)(
  'keeps every acknowledged attempt, and only whole sessions, after SIGKILL (seed %i)',
  async (seed) => {
    const databasePath = join(temporaryDirectory, `${seed}.sqlite`);
    await createDatabaseFile(databasePath);
    const delaysMs = await fc.sample(fc.noBias(fc.nat(MAX_KILL_DELAY_MS)), {
      seed,
      numRuns: KILLS_PER_SEED,
    });
    const acknowledgedIds: string[] = [];

    for (const delayMs of delaysMs) {
      acknowledgedIds.push(...(await runWriterUntilKilled(databasePath, delayMs)));

      expect(inspectDatabase(databasePath, acknowledgedIds)).toEqual({
        integrityCheck: ['ok'],
        foreignKeyViolations: [],
        lostAttemptIds: [],
        incompleteSessionIds: [],
      });
    }
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(KILLS_PER_SEED * TRICK_NAMES.length);
  },
  TEST_TIMEOUT_MS,
);
