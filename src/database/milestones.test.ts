import { readMilestoneDates } from '../../test/database-reads';
import {
  buildAttemptRow,
  insertFeature,
  insertSession,
  insertTrick,
  setPreferences,
} from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import type { SessionFormValues } from '../domain/session-form';
import { deleteFeature, retireFeature, updateFeature } from './features';
import { saveSession } from './save-session';
import { deleteSession } from './sessions';
import { deleteSpot } from './spots';
import { deleteTrick, updateTrick } from './tricks';

const BOX = { name: 'Flat box', type: 'box', risk: 'low', lengthM: 4, heightM: 0.3 } as const;

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  database.clock.setTime('2027-01-20T12:00:00');
  featureId = await insertFeature(database, BOX);
});

function insertLanding(date: string) {
  return insertSession(database, { date, attempts: [{ featureId }] });
}

function editSession(session: SessionFormValues, changes: Partial<SessionFormValues>) {
  return database.write((transaction) => saveSession(transaction, { ...session, ...changes }));
}

/** Earns full coverage, then extends the session on a larger map: a replay would not earn it. */
async function insertUnreplayableFullCoverage() {
  const session = await insertLanding('2027-01-10');
  await insertFeature(database);
  const attempts = [...session.attempts, buildAttemptRow({ featureId })];
  await editSession(session, { attempts });
  return { ...session, attempts };
}

describe('adding data', () => {
  it('keeps separate records for each season', async () => {
    await insertLanding('2026-09-30');
    await insertLanding('2026-10-01');

    expect((await readMilestoneDates(database, 2025)).firstLanding).toBe('2026-09-30');
    expect((await readMilestoneDates(database, 2026)).firstLanding).toBe('2026-10-01');
  });

  it('keeps a band after the score falls below it', async () => {
    await insertSession(database, {
      date: '2027-01-10',
      attempts: [{ featureId, trick: 'Pretzel', difficulty: 5 }],
    });

    await insertSession(database, { date: '2027-01-17', attempts: [{ featureId }, { featureId }] });

    expect((await readMilestoneDates(database)).parkRegular).toBe('2027-01-10');
  });

  it('moves a record to the earlier date of a back-filled session', async () => {
    await insertLanding('2027-01-17');

    await insertLanding('2027-01-10');

    expect((await readMilestoneDates(database)).firstLanding).toBe('2027-01-10');
  });

  it('credits a later session that a back-filled one completes', async () => {
    const railId = await insertFeature(database, { type: 'rail' });
    await insertSession(database, { date: '2027-01-17', attempts: [{ featureId: railId }] });

    await insertLanding('2027-01-10');

    expect((await readMilestoneDates(database)).fullCoverage).toBe('2027-01-17');
  });

  it('keeps full coverage when the session continues after a feature is added', async () => {
    await insertUnreplayableFullCoverage();

    expect((await readMilestoneDates(database)).fullCoverage).toBe('2027-01-10');
  });

  it('rolls the session back when its records cannot be written', async () => {
    database.failStatements(/INSERT INTO milestoneRecord/);

    await expect(insertLanding('2027-01-10')).rejects.toThrow('injected failure');

    expect(database.selectRows('SELECT id FROM session')).toEqual([]);
  });
});

describe('retiring the last uncovered feature', () => {
  beforeEach(async () => {
    const railId = await insertFeature(database, { type: 'rail' });
    await insertLanding('2027-01-10');
    await database.write((transaction) => retireFeature(transaction, railId));
  });

  it('earns nothing by itself', async () => {
    expect((await readMilestoneDates(database)).fullCoverage).toBeUndefined();
  });

  it('lets the next attempt earn full coverage', async () => {
    await insertLanding('2027-01-17');

    expect((await readMilestoneDates(database)).fullCoverage).toBe('2027-01-17');
  });
});

describe('deleting data', () => {
  it('moves a record to the next session that earns it', async () => {
    const { id } = await insertLanding('2027-01-10');
    await insertLanding('2027-01-17');

    await database.write((transaction) => deleteSession(transaction, id));

    expect((await readMilestoneDates(database)).firstLanding).toBe('2027-01-17');
  });

  it('clears every record with the only spot', async () => {
    const { spotId } = await insertLanding('2027-01-10');

    await database.write((transaction) => deleteSpot(transaction, spotId));

    expect(await readMilestoneDates(database)).toEqual({});
  });

  it('clears the first landing with its trick', async () => {
    const trickId = await insertTrick(database);
    await insertLanding('2027-01-10');

    await database.write((transaction) => deleteTrick(transaction, trickId));

    expect((await readMilestoneDates(database)).firstLanding).toBeUndefined();
  });

  it('clears the first landing with its feature', async () => {
    await insertLanding('2027-01-10');

    await database.write((transaction) => deleteFeature(transaction, featureId));

    expect((await readMilestoneDates(database)).firstLanding).toBeUndefined();
  });

  it('keeps full coverage after an added feature and an unrelated deletion', async () => {
    await insertLanding('2027-01-10');
    await insertFeature(database);
    const { id } = await insertLanding('2027-01-17');

    await database.write((transaction) => deleteSession(transaction, id));

    expect((await readMilestoneDates(database)).fullCoverage).toBe('2027-01-10');
  });
});

describe('editing data', () => {
  it("replays after a change of an attempt's result", async () => {
    const session = await insertLanding('2027-01-10');

    await editSession(session, { attempts: [{ ...session.attempts[0], landed: false }] });

    expect((await readMilestoneDates(database)).firstLanding).toBeUndefined();
  });

  it("replays after a change of an attempt's trick", async () => {
    const session = await insertLanding('2027-01-10');
    const trick = { id: null, name: 'Pretzel', difficulty: 5 };

    await editSession(session, { attempts: [{ ...session.attempts[0], trick }] });

    expect((await readMilestoneDates(database)).parkRegular).toBe('2027-01-10');
  });

  it("replays after a change of an attempt's feature", async () => {
    const session = await insertLanding('2027-01-10');
    const railId = await insertFeature(database, { type: 'rail' });

    await editSession(session, { attempts: [{ ...session.attempts[0], featureId: railId }] });

    expect((await readMilestoneDates(database)).fullCoverage).toBeUndefined();
  });

  it('replays both seasons when a session moves between them', async () => {
    const session = await insertLanding('2027-01-10');

    await editSession(session, { date: '2026-03-01' });

    expect(await readMilestoneDates(database, 2026)).toEqual({});
    expect((await readMilestoneDates(database, 2025)).firstLap).toBe('2026-03-01');
  });

  it('replays after a change of difficulty', async () => {
    const id = await insertTrick(database, { name: 'Indy', difficulty: 5 });
    await insertLanding('2027-01-10');

    await database.write((transaction) =>
      updateTrick(transaction, { id, name: 'Indy', difficulty: 1 }),
    );

    expect((await readMilestoneDates(database)).parkRegular).toBeUndefined();
  });

  it('replays after a change of the type of a feature without attempts', async () => {
    const id = await insertFeature(database, BOX);
    await insertLanding('2027-01-10');

    await database.write((transaction) => updateFeature(transaction, { ...BOX, id, type: 'rail' }));

    expect((await readMilestoneDates(database)).everyType).toBeUndefined();
  });

  it('replays every season after a change of the start month', async () => {
    await insertLanding('2026-12-20');
    await insertLanding('2027-01-10');

    await setPreferences(database, { seasonStartMonth: 1 });

    expect((await readMilestoneDates(database, 2026)).firstLap).toBe('2026-12-20');
    expect((await readMilestoneDates(database, 2027)).firstLap).toBe('2027-01-10');
  });

  it('does not replay after a change of notes or names', async () => {
    const trickId = await insertTrick(database);
    const session = await insertUnreplayableFullCoverage();

    await editSession(session, { notes: 'Icy' });
    await database.write(async (transaction) => {
      await updateTrick(transaction, { id: trickId, name: 'Melon', difficulty: 1 });
      await updateFeature(transaction, { ...BOX, id: featureId, name: 'Wide box' });
    });

    expect((await readMilestoneDates(database)).fullCoverage).toBe('2027-01-10');
  });
});
