import * as fc from 'fast-check';

import { DATASET_SIZES, insertDataset } from '../../dev/datasets/insert-dataset';
import { retireFeature } from '../../src/database/features';
import { getSeasonTotals } from '../../src/database/season-totals';
import { deleteSession } from '../../src/database/sessions';
import { listTrickStats } from '../../src/database/tricks';
import { FEATURE_TYPES, RISKS } from '../../src/domain/model';
import { createSeason } from '../../src/domain/season';
import { createSeasonTally, getScoreInputs } from '../../src/domain/season-tally';
import { calculateStyleScore } from '../../src/domain/style-score';
import { dumpTables } from '../database-reads';
import { insertFeature, insertSession, insertSpot } from '../factories';
import { backUpDatabase, exportCsvText, importCsvText, restoreBackupText } from '../file-transfers';
import { createTestDatabase, type TestDatabase } from '../test-database';

const RUN_OPTIONS = { seed: 20270107, numRuns: 40 };

/** Few enough that names repeat, and each significant to CSV, a spreadsheet or SQL. */
const CHARACTERS = [...`aé🏂7,;"'=+-@\\%`];

const nameArbitrary = fc.string({
  unit: fc.constantFrom(...CHARACTERS),
  minLength: 1,
  maxLength: 3,
});
const repeatedNameArbitrary = fc.oneof(nameArbitrary, fc.constant('Same name'));
const markArbitrary = fc.integer({ min: 1, max: 10 });
const coordinateArbitrary = fc.double({ min: 0, max: 1000, noNaN: true });

const featureArbitrary = fc.record({
  name: repeatedNameArbitrary,
  type: fc.constantFrom(...FEATURE_TYPES),
  risk: fc.constantFrom(...RISKS),
  placement: fc.record({ x: coordinateArbitrary, y: coordinateArbitrary, rotation: fc.nat(359) }),
  isRetired: fc.boolean(),
});

const attemptArbitrary = fc.record({
  featureIndex: fc.nat(),
  trick: repeatedNameArbitrary,
  difficulty: fc.integer({ min: 1, max: 5 }),
  landed: fc.boolean(),
  quality: fc.option(markArbitrary),
});

const sessionArbitrary = fc.record({
  date: fc.constantFrom('2026-02-01', '2026-09-30', '2026-10-01', '2027-01-07'),
  mark: markArbitrary,
  notes: fc.string({ unit: fc.constantFrom(...CHARACTERS, ' ', '\n', '\t') }),
  attempts: fc.array(attemptArbitrary, { maxLength: 4 }),
  isDeleted: fc.constantFrom(false, false, true),
});

const spotArbitrary = fc.record({
  name: repeatedNameArbitrary,
  features: fc.array(featureArbitrary, { minLength: 1, maxLength: 3 }),
  sessions: fc.array(sessionArbitrary, { maxLength: 4 }),
});

const spotsArbitrary = fc.array(spotArbitrary, { minLength: 1, maxLength: 3 });

type SpotValues = typeof spotArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function insertSpotValues(database: TestDatabase, values: SpotValues) {
  const spotId = await insertSpot(database, values.name);
  const featureIds: string[] = [];
  for (const { isRetired, ...properties } of values.features) {
    const id = await insertFeature(database, { ...properties, spotId });
    if (isRetired) await database.write((transaction) => retireFeature(transaction, id));
    featureIds.push(id);
  }
  for (const { isDeleted, ...sessionValues } of values.sessions) {
    const attempts = sessionValues.attempts.map((row) => ({
      ...row,
      featureId: featureIds[row.featureIndex % featureIds.length],
    }));
    const { id } = await insertSession(database, { ...sessionValues, spotId, attempts });
    if (isDeleted) await database.write((transaction) => deleteSession(transaction, id));
  }
}

async function createLogbook(spotValues: SpotValues[]) {
  const database = await createTestDatabase();
  for (const values of spotValues) await insertSpotValues(database, values);
  await insertSession(database);
  return database;
}

async function createLogbookOfSeveralBatches() {
  const database = await createTestDatabase();
  const size = { ...DATASET_SIZES.large, seasonCount: 2, sessionsPerSeason: 11 };
  await database.write((transaction) => insertDataset(transaction, size));
  return database;
}

async function calculateSeasonScore(database: TestDatabase, startYear: number) {
  const totals = await database.read((reader) =>
    getSeasonTotals(reader, createSeason(startYear, 10)),
  );
  return calculateStyleScore(getScoreInputs(createSeasonTally(totals)));
}

async function getFigures(database: TestDatabase) {
  const tricks = (await database.read(listTrickStats)).filter((trick) => trick.attemptCount > 0);
  return {
    sessions: database.selectRows(
      `SELECT dense_rank() OVER (ORDER BY date, session.sequence) AS sessionRank, date,
         spot.name AS spot, mark, notes, feature.name AS feature, type, trick.name AS trick,
         landed, quality
       FROM session JOIN spot ON spot.id = session.spotId
       LEFT JOIN attempt ON sessionId = session.id
       LEFT JOIN feature ON feature.id = featureId LEFT JOIN trick ON trick.id = trickId
       ORDER BY date, session.sequence, attempt.sequence`,
    ),
    tricks: new Map(tricks.map(({ id, createdAt, ...stats }) => [stats.name, stats])),
    scores: [
      await calculateSeasonScore(database, 2025),
      await calculateSeasonScore(database, 2026),
    ],
  };
}

async function expectBackupRoundTrip(source: TestDatabase) {
  const target = await createTestDatabase();
  await restoreBackupText(target, await backUpDatabase(source));
  expect(await dumpTables(target)).toEqual(await dumpTables(source));
}

async function expectCsvRoundTrip(source: TestDatabase) {
  const target = await createTestDatabase();
  await importCsvText(target, await exportCsvText(source));
  expect(await getFigures(target)).toEqual(await getFigures(source));
}

function assertForRandomLogbooks(check: (database: TestDatabase) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(spotsArbitrary, async (values) => check(await createLogbook(values))),
    RUN_OPTIONS,
  );
}

it('reproduces every table by backup and restore', async () => {
  await assertForRandomLogbooks(expectBackupRoundTrip);
});

it('reproduces the sessions, trick figures and scores by CSV export and import', async () => {
  await assertForRandomLogbooks(expectCsvRoundTrip);
});

it("changes nothing by importing a logbook's own CSV export", async () => {
  await assertForRandomLogbooks(async (database) => {
    const expectedTables = await dumpTables(database);
    await importCsvText(database, await exportCsvText(database));
    expect(await dumpTables(database)).toEqual(expectedTables);
  });
});

it('backs up attempts across batches and gaps in their sequence', async () => {
  const database = await createLogbookOfSeveralBatches();
  await database.write(({ execute }) => execute('DELETE FROM attempt WHERE sequence % 90 = 1'));

  await expectBackupRoundTrip(database);
});

it('exports and imports attempts across batches', async () => {
  await expectCsvRoundTrip(await createLogbookOfSeveralBatches());
});
