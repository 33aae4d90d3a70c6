import { insertFeature, insertTrickResults } from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import { getTrickDetails } from './trick-details';

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  featureId = await insertFeature(database);
});

function readDetails(trickId: string) {
  return database.read((reader) => getTrickDetails(reader, trickId));
}

it('returns null for an unknown trick', async () => {
  expect(await readDetails('unknown')).toBeNull();
});

it('dates the first landing by the earliest session with a landing', async () => {
  const trickId = await insertTrickResults(database, { featureId, results: 'L' });
  await insertTrickResults(database, { featureId, results: 'ML', date: '2026-12-05' });
  await insertTrickResults(database, { featureId, results: 'M', date: '2026-12-01' });

  expect((await readDetails(trickId))?.firstLandingDate).toBe('2026-12-05');
});

it('lists the last 10 attempts, newest first', async () => {
  const trickId = await insertTrickResults(database, { featureId, results: 'LLMMMMMMMMML' });

  const details = await readDetails(trickId);

  expect(details?.recentAttempts.map(({ landed }) => (landed ? 'L' : 'M')).join('')).toBe(
    'LMMMMMMMMM',
  );
});

it('counts each session separately, oldest first', async () => {
  const trickId = await insertTrickResults(database, { featureId, results: 'LM' });
  await insertTrickResults(database, { featureId, results: 'LLL' });
  await insertTrickResults(database, { featureId, results: 'M', date: '2026-12-01' });

  expect((await readDetails(trickId))?.sessions).toEqual([
    { date: '2026-12-01', attemptCount: 1, landingCount: 0 },
    { date: '2027-01-07', attemptCount: 2, landingCount: 1 },
    { date: '2027-01-07', attemptCount: 3, landingCount: 3 },
  ]);
});

it("counts only the trick's attempts on each feature, most attempted first", async () => {
  const railId = await insertFeature(database, { name: 'Low rail' });
  const trickId = await insertTrickResults(database, { featureId, results: 'L' });
  await insertTrickResults(database, { featureId: railId, results: 'LM' });
  await insertTrickResults(database, { featureId, trick: 'Melon', results: 'MMM' });

  expect((await readDetails(trickId))?.features).toMatchObject([
    { name: 'Low rail', attemptCount: 2, landingCount: 1 },
    { name: 'Flat box', attemptCount: 1, landingCount: 1 },
  ]);
});
