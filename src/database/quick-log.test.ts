import { insertFeature, insertQuickLogRow, insertSession, insertSpot } from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import { deleteFeature, retireFeature } from './features';
import { getQuickLog } from './quick-log';
import { removeQuickLogRow } from './quick-log-rows';

async function listTrickNames(database: TestDatabase) {
  const quickLog = await database.read(getQuickLog);
  return quickLog?.rows.map((row) => row.trickName);
}

describe('rows', () => {
  it('are ordered from the top of the map to the bottom', async () => {
    const database = await createTestDatabase();
    await insertQuickLogRow(database, 'Indy', { placement: { x: 100, y: 900, rotation: 0 } });
    await insertQuickLogRow(database, 'Melon', { placement: { x: 900, y: 100, rotation: 0 } });

    expect(await listTrickNames(database)).toEqual(['Melon', 'Indy']);
  });

  it('exclude those of another spot', async () => {
    const database = await createTestDatabase();
    await insertQuickLogRow(database, 'Indy');
    await insertQuickLogRow(database, 'Melon', { spotId: await insertSpot(database, 'South') });

    expect(await listTrickNames(database)).toEqual(['Indy']);
  });

  it('contain a row once after it was added twice', async () => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');

    await insertQuickLogRow(database, 'indy', { featureId });

    expect(await listTrickNames(database)).toEqual(['Indy']);
  });

  it.each([
    ['retired', retireFeature],
    ['deleted', deleteFeature],
  ])('exclude a %s feature', async (_, removeFeature) => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');

    await database.write((transaction) => removeFeature(transaction, featureId));

    expect(await listTrickNames(database)).toEqual([]);
  });

  it('cannot be added on a retired feature', async () => {
    const database = await createTestDatabase();
    const featureId = await insertFeature(database);
    await database.write((transaction) => retireFeature(transaction, featureId));

    await expect(insertQuickLogRow(database, 'Indy', { featureId })).rejects.toThrow(
      'is deleted or retired',
    );
  });
});

describe('results', () => {
  it("span all of today's sessions in order", async () => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');
    await insertSession(database, { attempts: [{ featureId, landed: false }] });
    await insertSession(database, { attempts: [{ featureId }] });

    expect(await database.read(getQuickLog)).toMatchObject({ rows: [{ results: [false, true] }] });
  });

  it("exclude yesterday's attempts", async () => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');
    await insertSession(database, { date: '2027-01-06', attempts: [{ featureId }] });

    expect(await database.read(getQuickLog)).toMatchObject({ rows: [{ results: [] }] });
  });

  it('exclude another trick on the same feature', async () => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');
    await insertSession(database, { attempts: [{ featureId, trick: 'Melon' }] });

    expect(await database.read(getQuickLog)).toMatchObject({ rows: [{ results: [] }] });
  });

  it("of a removed row remain in today's counts", async () => {
    const database = await createTestDatabase();
    const row = await insertQuickLogRow(database, 'Indy');
    await insertSession(database, { attempts: [{ featureId: row.featureId }] });

    await database.write((transaction) => removeQuickLogRow(transaction, row));

    expect(await database.read(getQuickLog)).toMatchObject({
      rows: [],
      todaysCounts: { attemptCount: 1, landingCount: 1 },
    });
  });
});
