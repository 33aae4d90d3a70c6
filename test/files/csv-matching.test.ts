import { retireFeature } from '../../src/database/features';
import { activateSpot } from '../../src/database/spots';
import { dumpTables } from '../database-reads';
import {
  insertFeature,
  insertSession,
  insertSpot,
  insertTrick,
  setPreferences,
} from '../factories';
import { exportCsvLines, importCsvText, previewCsvText } from '../file-transfers';
import { readFixture } from '../read-fixture';
import { createTestDatabase, type TestDatabase } from '../test-database';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Landed Indys on 2 January, one for each of `rows`, which hold the cells of `columns`. */
function buildCsv(columns: string, ...rows: string[]) {
  return [
    `date,trick,landed,${columns}`,
    ...rows.map((cells) => `2027-01-02,Indy,yes,${cells}`),
  ].join('\n');
}

describe('a file with only the required columns', () => {
  const TEXT = 'date,trick,landed\n2027-01-02,Indy,yes\n2027-01-02,My own trick,no';

  it('is imported with defaults', async () => {
    await setPreferences(database, { defaultSessionMark: 9 });

    await importCsvText(database, TEXT);

    expect(await exportCsvLines(database)).toEqual([
      '2027-01-02,Imported spot,1,9,,Unknown feature,other,Indy,2,yes,',
      '2027-01-02,Imported spot,1,9,,Unknown feature,other,My own trick,1,no,',
    ]);
  });

  it('is previewed with every default', async () => {
    expect((await previewCsvText(database, TEXT)).notices).toEqual([
      'Rows without a spot go to Imported spot.',
      'Rows without a session number make one session for each day and spot.',
      '1 session without a mark will get your default mark, 7.',
      'New features without a type get the type Other.',
      'Rows without a feature go to one named after its type, or to "Unknown feature".',
      'New features get medium risk, a typical size and a free place on the map.',
      'New tricks without a difficulty get one: Indy (2), My own trick (1).',
    ]);
  });

  it('goes to the active spot', async () => {
    await insertSpot(database, 'North Park');
    const spotId = await insertSpot(database, 'South Park');
    await database.write((transaction) => activateSpot(transaction, spotId));

    expect((await previewCsvText(database, TEXT)).additions.sessions).toMatchObject([{ spotId }]);
  });

  it('activates the first spot', async () => {
    await importCsvText(database, TEXT);

    expect(database.selectRows('SELECT isActive FROM spot')).toEqual([{ isActive: 1 }]);
  });
});

it('matches a stored spot, feature and trick in any case and spacing', async () => {
  await insertFeature(database, { name: 'Épaule box' });
  await insertTrick(database, { name: 'INDY' });

  const counts = await importCsvText(database, buildCsv('spot,feature', 'north  park,épaule BOX'));

  expect(counts).toEqual({ spot: 0, feature: 0, trick: 0, session: 1, attempt: 1 });
});

it('uses the active one of two spots with one name, and says so', async () => {
  await insertSpot(database);
  const spotId = await insertSpot(database);
  await database.write((transaction) => activateSpot(transaction, spotId));

  const { additions, notices } = await previewCsvText(database, buildCsv('spot', 'North Park'));

  expect(additions.sessions).toMatchObject([{ spotId }]);
  expect(notices).toContain('2 of your spots are named North Park. The active one is used.');
});

it('tells two features with one name apart by type', async () => {
  await insertFeature(database, { name: 'Big one', type: 'rail' });
  const featureId = await insertFeature(database, { name: 'Big one', type: 'jump' });

  const { additions } = await previewCsvText(
    database,
    buildCsv('feature,feature_type', 'Big one,Jump'),
  );

  expect(additions.attempts).toMatchObject([{ featureId }]);
});

it('prefers a feature on the map to a retired one with its name', async () => {
  const retiredId = await insertFeature(database);
  await database.write((transaction) => retireFeature(transaction, retiredId));
  const featureId = await insertFeature(database);

  const { additions } = await previewCsvText(database, buildCsv('feature', 'Flat box'));

  expect(additions.attempts).toMatchObject([{ featureId }]);
});

it("does not match another spot's feature", async () => {
  await insertFeature(database);

  const counts = await importCsvText(database, buildCsv('spot,feature', 'South Park,Flat box'));

  expect(counts).toMatchObject({ spot: 1, feature: 1 });
});

it("keeps a stored trick's difficulty, and says so", async () => {
  const trickId = await insertTrick(database, { name: 'Indy', difficulty: 1 });

  const { additions, notices } = await previewCsvText(database, buildCsv('difficulty', '4'));

  expect(additions).toMatchObject({ tricks: [], attempts: [{ trickId }] });
  expect(notices).toContain("Your tricks keep their difficulty, not the file's: Indy (1).");
});

it('takes a mark, a type and a difficulty from the one row that has them', async () => {
  await importCsvText(
    database,
    buildCsv('feature,feature_type,session_mark,difficulty', 'Hip,,,', 'Hip,jump,4,5'),
  );

  expect((await exportCsvLines(database))[0]).toBe(
    '2027-01-02,Imported spot,1,4,,Hip,jump,Indy,5,yes,',
  );
});

it("joins the distinct notes of a session's rows, and says so", async () => {
  const { additions, notices } = await previewCsvText(
    database,
    buildCsv('notes', 'icy', '', 'too slow', 'icy'),
  );

  expect(additions.sessions).toMatchObject([{ notes: 'icy\ntoo slow' }]);
  expect(notices).toContain('Different notes in the rows of one session are joined.');
});

it("creates a day's sessions in order of their numbers", async () => {
  const { additions } = await previewCsvText(
    database,
    buildCsv('session_number,notes', '2,afternoon', '1,morning'),
  );

  expect(additions.sessions).toMatchObject([{ notes: 'morning' }, { notes: 'afternoon' }]);
});

it("skips and lists a stored session, and adds that day's next one", async () => {
  await insertSession(database, { date: '2027-01-02' });

  const plan = await previewCsvText(
    database,
    buildCsv('session_number,notes', '1,', '1,', '2,afternoon'),
  );

  expect(plan).toMatchObject({
    skippedSessions: [{ date: '2027-01-02', spotName: 'North Park', number: 1, rowCount: 2 }],
    additions: { sessions: [{ notes: 'afternoon' }] },
  });
});

it('adds nothing at the second import of a file', async () => {
  await importCsvText(database, readFixture('csv/spreadsheet.csv'));

  const counts = await importCsvText(database, readFixture('csv/spreadsheet.csv'));

  expect(counts).toEqual({ spot: 0, feature: 0, trick: 0, session: 0, attempt: 0 });
});

it('changes nothing when its last statement fails', async () => {
  const expectedTables = await dumpTables(database);
  database.failStatements(/INSERT INTO milestoneRecord/);

  await expect(importCsvText(database, readFixture('csv/clean.csv'))).rejects.toThrow(
    'injected failure',
  );

  expect(await dumpTables(database)).toEqual(expectedTables);
});
