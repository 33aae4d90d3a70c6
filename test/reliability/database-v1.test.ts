import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '../../src/database/connection';
import { type Database, openDatabase } from '../../src/database/database';
import { getPreferences } from '../../src/database/preferences';
import { getProgressData } from '../../src/database/progress';
import { readLogbook } from '../../src/database/read-logbook';
import { listTrickStats } from '../../src/database/tricks';
import { formatSummaryText } from '../../src/domain/summary-text';
import { insertSession } from '../factories';
import { createNodeSqliteConnection } from '../node-sqlite-connection';
import { readFixture } from '../read-fixture';
import { createTestDatabase } from '../test-database';
import { readSchema } from './read-schema';

// database-v1.sqlite is backup-v1.json restored into schema version 1, with rows in every table.
// It stands for the databases on riders' phones: when a test here fails, add a migration.
const { format, version, createdAt, ...FIXTURE_RECORDS } = JSON.parse(
  readFixture('backup-v1.json'),
);

let temporaryDirectory: string;
let connection: SqlConnection;
let database: Database;

beforeEach(async () => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'logbook-fixture-'));
  const databasePath = join(temporaryDirectory, 'logbook.sqlite');
  copyFileSync('test/fixtures/database-v1.sqlite', databasePath);
  connection = createNodeSqliteConnection(new DatabaseSync(databasePath));
  database = await openDatabase(connection, () => new Date('2027-01-09T12:00:00'));
});

afterEach(() => {
  connection.close();
  rmSync(temporaryDirectory, { recursive: true });
});

it('migrates to the schema of a new database, which fails if a released migration is edited', async () => {
  const newDatabase = await createTestDatabase();

  expect(await readSchema(connection)).toEqual(await readSchema(newDatabase.connection));
});

it('keeps every record with all its values', async () => {
  expect(await database.read(readLogbook)).toMatchObject(FIXTURE_RECORDS);
});

it('keeps the time of the last backup', async () => {
  expect(await connection.execute('SELECT lastBackupAt FROM preferences', [])).toEqual([
    { lastBackupAt: '2027-01-07T12:00:00.016Z' },
  ]);
});

it("gives the season's figures", async () => {
  const { report } = await database.read(getProgressData);

  const summary = formatSummaryText(report, await database.read(getPreferences));

  expect(summary.split('\n')).toEqual(
    expect.arrayContaining([
      '1 Nov 2026 – 31 Oct 2027',
      'Sessions: 1',
      'Attempts: 2',
      'Land rate: 50%',
      'Style: First Turns, 10 of 100',
      '• North Park: 100% (2 of 2)',
      '• Full coverage: 2 Jan 2027',
    ]),
  );
});

it("adds a new attempt to a stored trick's figures", async () => {
  const featureId = FIXTURE_RECORDS.features[0].id;

  await insertSession(database, { attempts: [{ featureId, trick: 'indy', landed: false }] });

  expect(await database.read(listTrickStats)).toContainEqual(
    expect.objectContaining({ name: 'Indy', attemptCount: 2, landingCount: 1, bestMark: 8 }),
  );
});
