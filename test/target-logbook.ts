import type { Database } from '../src/database/database';
import { getNextTargets } from '../src/database/next-targets';
import type { FeatureType, Risk } from '../src/domain/model';
import { insertFeature, insertSpot } from './factories';
import { createTestDatabase } from './test-database';
import { insertTrickResults } from './trick-factories';

export type TestPark = Record<string, [FeatureType, Risk]>;

/** `results` is in the notation of `insertTrickResults`. */
export type LogEntry = [trick: string, featureName: string, results: string, date?: string];

/** A database with `park` as its active spot and one session for each entry. */
export async function createLogbook(park: TestPark, entries: LogEntry[] = []) {
  const database = await createTestDatabase();
  await insertSpot(database);
  const featureIds: Record<string, string> = {};
  for (const [name, [type, risk]] of Object.entries(park)) {
    featureIds[name] = await insertFeature(database, { name, type, risk });
  }
  for (const [trick, featureName, results, date] of entries) {
    await insertTrickResults(database, {
      featureId: featureIds[featureName],
      trick,
      results,
      date,
    });
  }
  return { ...database, featureIds };
}

export async function listTargets(database: Database) {
  const data = await database.read(getNextTargets);
  if (!data) throw new Error('database has no active spot');
  return data.targets;
}
