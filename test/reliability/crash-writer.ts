// Usage: crash-writer.ts <database path>
// Writes until it is killed. After each commit it prints that write's attempt ids as a JSON line.
import { writeSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';

import { type Database, openDatabase } from '../../src/database/database';
import { logAttempts } from '../../src/database/log-attempts';
import { getQuickLog, type QuickLogData } from '../../src/database/quick-log';
import { insertSession } from '../factories';
import { createNodeSqliteConnection } from '../node-sqlite-connection';

/** Throws EPIPE when the parent has gone, so the process cannot outlive it. */
function acknowledgeAttempts(attemptIds: string[]) {
  writeSync(process.stdout.fd, `${JSON.stringify(attemptIds)}\n`);
}

async function getDayAfterLastSession(database: Database) {
  const { date } = await database.read((reader) =>
    reader.selectOne<{ date: string }>(
      "SELECT coalesce(date(max(date), '+1 day'), ?) AS date FROM session",
      [reader.today],
    ),
  );
  return new Date(`${date}T12:00:00`);
}

async function logEachRow(database: Database, { spot, rows }: QuickLogData) {
  const { attemptIds } = await database.write((transaction) =>
    logAttempts(transaction, { spotId: spot.id, rows, landed: true }),
  );
  return attemptIds;
}

async function saveSessionWithEachRow(database: Database, { rows }: QuickLogData) {
  const { attempts } = await insertSession(database, {
    attempts: rows.map(({ featureId, trickName }) => ({ featureId, trick: trickName })),
  });
  return attempts.map((attempt) => attempt.id);
}

async function writeUntilKilled(databasePath: string) {
  const connection = createNodeSqliteConnection(new DatabaseSync(databasePath));
  let currentTime = new Date('2027-01-07T12:00:00');
  const database = await openDatabase(connection, () => currentTime);
  const quickLog = await database.read((reader) => getQuickLog(reader));
  while (true) {
    // On a day without a session, Quick log has to create one along with its attempts.
    currentTime = await getDayAfterLastSession(database);
    acknowledgeAttempts(await logEachRow(database, quickLog));
    acknowledgeAttempts(await saveSessionWithEachRow(database, quickLog));
    // Lets tsx finish writing its cache, which shortens the next writer's start-up.
    await setImmediate();
  }
}

writeUntilKilled(process.argv[2]);
