import { retireFeature } from '../src/database/features';
import { createId } from '../src/domain/id';
import type { FeatureType, Risk } from '../src/domain/model';
import {
  buildAttemptRow,
  insertFeature,
  insertQuickLogRow,
  insertSession,
  insertSessionDraft,
  insertSpot,
  insertTrick,
  insertTrickResults,
  setPreferences,
} from './factories';
import { createTestDatabase } from './test-database';

/** A logbook that uses every table, and gives every column a value other than its default. */
export async function createCompleteLogbook() {
  const database = await createTestDatabase();
  await setPreferences(database, {
    riderName: 'Test rider',
    stance: 'goofy',
    seasonStartMonth: 11,
    units: 'imperial',
    rounding: 0,
    defaultSessionMark: 9,
  });
  const spotId = await insertSpot(database, 'North Park');
  await insertSpot(database, 'Empty Park');
  const boxId = await insertFeature(database, { placement: { x: 120.5, y: 800, rotation: 45 } });
  const jumpId = await insertFeature(database, { name: 'Café kicker', type: 'jump', risk: 'high' });
  await insertTrick(database, { name: 'Метод', difficulty: 3 });
  await insertSession(database, {
    date: '2027-01-02',
    notes: 'icy, "fast"\nthen slush 🏂',
    attempts: [
      { featureId: jumpId, trick: 'Indy', difficulty: 2, quality: 8 },
      { featureId: boxId, trick: '50-50', landed: false },
    ],
  });
  await insertSession(database, { date: '2026-03-01', mark: 4 });
  await database.write((transaction) => retireFeature(transaction, jumpId));
  await insertQuickLogRow(database, 'Tail press', { featureId: boxId });
  await insertQuickLogRow(database, '50-50', { featureId: boxId });
  await insertSessionDraft(database, {
    spotId,
    notes: 'Over the limit of a saved session. '.repeat(15),
    attempts: [
      buildAttemptRow({ featureId: boxId, trick: 'Nose press' }),
      { id: createId(), trick: null, featureId: null, landed: true, quality: null },
    ],
  });
  return database;
}

export type TestPark = Record<string, [FeatureType, Risk]>;

/** `results` is in the notation of `insertTrickResults`. */
export type LogEntry = [trick: string, featureName: string, results: string, date?: string];

/** A database with `park` as its active spot and one session for each entry. */
export async function createParkLogbook(park: TestPark, entries: LogEntry[] = []) {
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
