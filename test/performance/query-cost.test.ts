import { insertDataset } from '../../dev/datasets/insert-dataset';
import { advanceMilestones, recalculateMilestones } from '../../src/database/milestones';
import { getParkMap } from '../../src/database/park-map';
import { getProgressData } from '../../src/database/progress';
import type { Transaction } from '../../src/database/transaction';
import { createTestDatabase } from '../test-database';

type Operation = (transaction: Transaction) => Promise<unknown>;

/** The rows of each statement that `operation` runs, on three seasons of rebuilt parks. */
async function listResultSets(operation: Operation, sessionsPerSeason = 5) {
  const database = await createTestDatabase();
  const size = { seasonCount: 3, sessionsPerSeason, attemptsPerSession: 10, layoutCopyCount: 1 };
  await database.write((transaction) => insertDataset(transaction, size));
  const executeSpy = jest.spyOn(database.connection, 'execute');
  await database.write(operation);
  return Promise.all(executeSpy.mock.results.map((result) => result.value));
}

it.each<[string, Operation]>([
  ['the map', (transaction) => getParkMap(transaction)],
  ['the progress board', (transaction) => getProgressData(transaction)],
  ['the milestone replay', (transaction) => advanceMilestones(transaction, '2026-10-01')],
])("transfers none of earlier seasons' features for %s", async (_, operation) => {
  const rows = (await listResultSets(operation)).flat();

  expect(rows).toContainEqual(expect.objectContaining({ retiredAt: null }));
  expect(rows.filter((row) => row.retiredAt)).toEqual([]);
});

it('recalculates a season with the same number of statements for any number of sessions', async () => {
  const recalculateSeason: Operation = (transaction) =>
    recalculateMilestones(transaction, [transaction.today]);
  const expectedCount = (await listResultSets(recalculateSeason, 2)).length;

  expect(await listResultSets(recalculateSeason, 20)).toHaveLength(expectedCount);
});
