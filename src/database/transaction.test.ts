import { createTestDatabase } from '../../test/test-database';
import { createSpot, listSpots } from './spots';

async function createSpotAndFail(transaction) {
  await createSpot(transaction, { name: 'Rolled back' });
  throw new Error('injected failure');
}

it('rolls back a write that rejects', async () => {
  const database = await createTestDatabase();

  await expect(database.write(createSpotAndFail)).rejects.toThrow('injected failure');

  expect(await database.read(listSpots)).toEqual([]);
});

it('commits a write that was queued during a failing one', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(createSpotAndFail),
    database.write((transaction) => createSpot(transaction, { name: 'Committed' })),
  ]);

  expect(await database.read(listSpots)).toMatchObject([{ name: 'Committed' }]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const database = await createTestDatabase();
  let concurrentRead;

  const write = database.write(async (transaction) => {
    await createSpot(transaction, { name: 'Uncommitted' });
    concurrentRead = database.read(listSpots);
    await createSpotAndFail(transaction);
  });
  await Promise.allSettled([write]);

  expect(await concurrentRead).toEqual([]);
});

it('reads the date again for each operation', async () => {
  const database = await createTestDatabase();

  database.clock.setTime('2027-01-08T00:00:01');

  expect(await database.read(async (reader) => reader.today)).toBe('2027-01-08');
});
