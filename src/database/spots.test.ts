import { insertFeature, insertSession, insertSpot } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { retireFeature } from './features';
import { activateSpot, countSpotContents, deleteSpot, findSpot, listSpots } from './spots';

async function getActiveSpotName(database) {
  const spot = await database.read((reader) => findSpot(reader));
  return spot.name;
}

it('makes only the first spot active', async () => {
  const database = await createTestDatabase();

  await insertSpot(database, 'First');
  await insertSpot(database, 'Second');

  expect(await getActiveSpotName(database)).toBe('First');
});

it('changes the active spot', async () => {
  const database = await createTestDatabase();
  await insertSpot(database, 'First');
  const spotId = await insertSpot(database, 'Second');

  await database.write((transaction) => activateSpot(transaction, spotId));

  expect(await getActiveSpotName(database)).toBe('Second');
});

it('activates the most recently ridden spot when the active one is deleted', async () => {
  const database = await createTestDatabase();
  const activeId = await insertSpot(database, 'Active');
  await insertSession(database, { spotId: await insertSpot(database, 'Recent') });
  const backFilledId = await insertSpot(database, 'Back-filled');
  await insertSession(database, { spotId: backFilledId, date: '2026-12-01' });

  await database.write((transaction) => deleteSpot(transaction, activeId));

  expect(await getActiveSpotName(database)).toBe('Recent');
});

it('activates the newest spot when the active one is deleted and none is ridden', async () => {
  const database = await createTestDatabase();
  const activeId = await insertSpot(database, 'Active');
  await insertSpot(database, 'Older');
  await insertSpot(database, 'Newest');

  await database.write((transaction) => deleteSpot(transaction, activeId));

  expect(await getActiveSpotName(database)).toBe('Newest');
});

it('allows two spots with the same name', async () => {
  const database = await createTestDatabase();

  await insertSpot(database, 'Park');
  await insertSpot(database, 'Park');

  expect(await database.read(listSpots)).toHaveLength(2);
});

it('stores SQL syntax in a name as text', async () => {
  const database = await createTestDatabase();

  await insertSpot(database, "'); DROP TABLE spot; --");

  expect(await getActiveSpotName(database)).toBe("'); DROP TABLE spot; --");
});

it('covers a feature with a missed attempt of a past season', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertFeature(database);

  await insertSession(database, { date: '2025-01-07', attempts: [{ featureId, landed: false }] });

  expect(await database.read(listSpots)).toMatchObject([{ coveredCount: 1, totalCount: 2 }]);
});

it('excludes a ridden feature from the coverage once it is retired', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId }] });

  await database.write((transaction) => retireFeature(transaction, featureId));

  expect(await database.read(listSpots)).toMatchObject([{ coveredCount: 0, totalCount: 1 }]);
});

it('deletes the features, sessions and attempts of a deleted spot, and no others', async () => {
  const database = await createTestDatabase();
  const [deletedId, retainedId] = [await insertSpot(database), await insertSpot(database)];
  for (const spotId of [deletedId, retainedId]) {
    const featureId = await insertFeature(database, { spotId });
    await insertSession(database, { spotId, attempts: [{ featureId }] });
  }

  await database.write((transaction) => deleteSpot(transaction, deletedId));

  expect(database.selectRows('SELECT spotId FROM attempt')).toEqual([{ spotId: retainedId }]);
  expect(await database.read((reader) => countSpotContents(reader, deletedId))).toEqual({
    featureCount: 0,
    sessionCount: 0,
    attemptCount: 0,
  });
});
