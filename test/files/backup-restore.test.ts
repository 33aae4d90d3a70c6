import { getBackupStatus } from '../../src/database/backup-status';
import { saveSession } from '../../src/database/save-session';
import { dumpTables } from '../database-reads';
import { buildAttemptRow, insertFeature, insertSession } from '../factories';
import { backUpDatabase, restoreBackupText } from '../file-transfers';
import { createCompleteLogbook } from '../logbooks';
import { readFixture } from '../read-fixture';
import { createTestDatabase } from '../test-database';

// With the next test, this fails for a new table or column until the backup holds it.
it('has a value other than the default in every column of the complete logbook', async () => {
  const database = await createCompleteLogbook();
  await backUpDatabase(database);
  const columns = await database.read((reader) =>
    reader.selectAll<Record<string, string>>(
      `SELECT tbl_name AS tableName, info.name, dflt_value AS defaultValue
       FROM sqlite_schema, pragma_table_info(tbl_name) AS info WHERE sqlite_schema.type = 'table'`,
    ),
  );

  const unusedColumns = [];
  for (const { tableName, name, defaultValue } of columns) {
    const rows = database.selectRows(
      `SELECT 1 FROM ${tableName} WHERE ${name} IS NOT ${defaultValue}`,
    );
    if (rows.length === 0) unusedColumns.push(`${tableName}.${name}`);
  }

  expect(columns).toContainEqual({ tableName: 'attempt', name: 'quality', defaultValue: null });
  expect(unusedColumns).toEqual([]);
});

it('reproduces every table in an empty database', async () => {
  const source = await createCompleteLogbook();
  const target = await createTestDatabase();

  await restoreBackupText(target, await backUpDatabase(source));

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('leaves nothing of the replaced logbook', async () => {
  const source = await createTestDatabase();
  const target = await createCompleteLogbook();

  await restoreBackupText(target, await backUpDatabase(source));

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it.each([/DELETE FROM spot/, /INSERT INTO attempt/, /INTO sessionDraft/, /COMMIT/])(
  'changes nothing when %s fails',
  async (pattern) => {
    const database = await createCompleteLogbook();
    const expectedTables = await dumpTables(database);
    database.failStatements(pattern);

    await expect(restoreBackupText(database, readFixture('backup-v1.json'))).rejects.toThrow(
      'injected failure',
    );

    expect(await dumpTables(database)).toEqual(expectedTables);
  },
);

// Never regenerate the fixture: it stands for the backups that riders already have.
it('restores the version 1 fixture', async () => {
  const database = await createTestDatabase();

  await restoreBackupText(database, readFixture('backup-v1.json'));

  expect(await dumpTables(database)).toMatchObject({
    preferences: [
      {
        stance: 'goofy',
        seasonStartMonth: 11,
        units: 'imperial',
        lastBackupAt: '2027-01-07T12:00:00.016Z',
      },
    ],
    spot: [
      { name: 'North Park', isActive: 1 },
      { name: 'Empty Park', isActive: 0 },
    ],
    feature: [
      { name: 'Flat box', x: 120.5, rotation: 45, retiredAt: null },
      { name: 'Café kicker', retiredAt: '2027-01-07T12:00:00.015Z' },
    ],
    trick: [{ name: 'Метод', difficulty: 3 }, { name: 'Indy' }, { name: '50-50' }],
    session: [
      { date: '2027-01-02', notes: 'icy, "fast"\nthen slush 🏂' },
      { date: '2026-03-01', mark: 4 },
    ],
    attempt: [
      { landed: 1, quality: 8 },
      { landed: 0, quality: null },
    ],
    milestoneRecord: expect.arrayContaining([
      { seasonStartYear: 2026, key: 'fullCoverage', achievedAt: '2027-01-02' },
    ]),
    quickLogRow: [{ trickId: '68233d66-7618-4810-bc7f-02fd0f4e3a02' }],
    sessionDraft: [{ formValues: expect.stringContaining('Nose press') }],
  });
});

it('counts a back-filled session as logged since the last backup', async () => {
  const database = await createCompleteLogbook();
  await backUpDatabase(database);

  await insertSession(database, { date: '2026-12-01' });

  expect(await database.read(getBackupStatus)).toMatchObject({
    lastBackupDate: '2027-01-07',
    newSessionCount: 1,
  });
});

it('counts a session that got an attempt as logged since the last backup', async () => {
  const database = await createTestDatabase();
  const attempts = [buildAttemptRow({ featureId: await insertFeature(database) })];
  const session = await insertSession(database);
  await backUpDatabase(database);

  await database.write((transaction) => saveSession(transaction, { ...session, attempts }));

  expect(await database.read(getBackupStatus)).toMatchObject({ newSessionCount: 1 });
});
