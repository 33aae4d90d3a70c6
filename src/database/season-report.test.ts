import { readSeasonReport } from '../../test/database-reads';
import { insertFeature, insertSession, insertSpot } from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import { restoreFeature, retireFeature } from './features';

let database: TestDatabase;
let boxId: string;
let railId: string;

// In 2025–26 the map has a box and a rail, and only the box is ridden. It is now 2026–27.
beforeEach(async () => {
  database = await createTestDatabase();
  database.clock.setTime('2026-02-01T12:00:00');
  boxId = await insertFeature(database);
  railId = await insertFeature(database, { type: 'rail' });
  await insertSession(database, { attempts: [{ featureId: boxId, trick: 'Indy' }] });
  database.clock.setTime('2027-01-07T12:00:00');
});

async function readFeatureCoverage(startYear: number) {
  const { spots } = await readSeasonReport(database, startYear);
  return spots[0].features;
}

it("lists the season's sessions by date, then in order of creation", async () => {
  await insertSession(database, { date: '2027-01-05', mark: 9 });
  await insertSession(database, { date: '2027-01-05', mark: 4 });
  await insertSession(database, { date: '2026-12-20', mark: 6 });

  expect((await readSeasonReport(database)).sessions).toEqual([
    { date: '2026-12-20', mark: 6 },
    { date: '2027-01-05', mark: 9 },
    { date: '2027-01-05', mark: 4 },
  ]);
});

it("counts only the season's attempts of a trick", async () => {
  await insertSession(database, { attempts: [{ featureId: boxId, trick: 'Indy', landed: false }] });

  expect((await readSeasonReport(database)).tricks).toMatchObject([
    { name: 'Indy', attemptCount: 1, landingCount: 0 },
  ]);
});

it('lists every spot by name', async () => {
  await insertSpot(database, 'Glacier');

  expect((await readSeasonReport(database)).spots).toMatchObject([
    { name: 'Glacier' },
    { name: 'North Park' },
  ]);
});

describe('coverage of the current season', () => {
  it('covers nothing at a spot ridden only in another season', async () => {
    expect(await readFeatureCoverage(2026)).toEqual({ coveredCount: 0, totalCount: 2 });
  });

  it('counts a feature added after the last attempt', async () => {
    await insertSession(database, { attempts: [{ featureId: boxId }] });

    await insertFeature(database);

    expect(await readFeatureCoverage(2026)).toEqual({ coveredCount: 1, totalCount: 3 });
  });

  it('keeps a retired feature that was ridden', async () => {
    await insertSession(database, { attempts: [{ featureId: boxId }] });

    await database.write((transaction) => retireFeature(transaction, boxId));

    expect(await readFeatureCoverage(2026)).toEqual({ coveredCount: 1, totalCount: 2 });
  });

  it('drops a retired feature that was not ridden', async () => {
    await database.write((transaction) => retireFeature(transaction, railId));

    expect(await readFeatureCoverage(2026)).toEqual({ coveredCount: 0, totalCount: 1 });
  });

  it('counts a feature that was brought back', async () => {
    await database.write((transaction) => retireFeature(transaction, railId));

    await database.write((transaction) => restoreFeature(transaction, railId));

    expect(await readFeatureCoverage(2026)).toEqual({ coveredCount: 0, totalCount: 2 });
  });
});

describe('coverage of a past season', () => {
  it('ignores a feature added and ridden since', async () => {
    const featureId = await insertFeature(database);
    await insertSession(database, { attempts: [{ featureId }] });

    expect(await readFeatureCoverage(2025)).toEqual({ coveredCount: 1, totalCount: 2 });
  });

  it('keeps an uncovered feature that was retired since', async () => {
    await database.write((transaction) => retireFeature(transaction, railId));

    expect(await readFeatureCoverage(2025)).toEqual({ coveredCount: 1, totalCount: 2 });
  });

  it("uses the map at the instant of the season's last attempt at the spot", async () => {
    database.clock.setTime('2026-03-01T12:00:00');
    await insertFeature(database);
    await insertSession(database, { attempts: [{ featureId: boxId }] });
    await insertFeature(database);
    await insertSession(database, { attempts: [] });
    database.clock.setTime('2027-01-07T12:00:00');

    expect(await readFeatureCoverage(2025)).toEqual({ coveredCount: 1, totalCount: 3 });
  });
});
