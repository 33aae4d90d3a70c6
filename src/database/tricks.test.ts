import {
  insertFeature,
  insertQuickLogRow,
  insertSession,
  insertTrick,
  insertTrickResults,
} from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import type { TrickSelection } from '../domain/model';
import { deleteTrick, findOrCreateTrick, listTrickStats, mergeTricks, updateTrick } from './tricks';

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  featureId = await insertFeature(database);
});

function listMilestoneKeys() {
  const rows = database.selectRows('SELECT key FROM milestoneRecord');
  return rows.map((row) => row.key);
}

describe('listTrickStats', () => {
  it('includes a trick without attempts', async () => {
    await insertTrick(database);

    expect(await database.read(listTrickStats)).toMatchObject([
      { attemptCount: 0, landingCount: 0, bestMark: null, trend: 'new' },
    ]);
  });

  it('counts the attempts of every season', async () => {
    await insertTrickResults(database, { featureId, results: 'LM', date: '2020-02-01' });
    await insertTrickResults(database, { featureId, results: 'L' });

    expect(await database.read(listTrickStats)).toMatchObject([
      { attemptCount: 3, landingCount: 2 },
    ]);
  });

  it('excludes missed attempts from the best mark', async () => {
    await insertSession(database, {
      attempts: [
        { featureId, quality: 6 },
        { featureId, landed: false, quality: 9 },
      ],
    });

    expect(await database.read(listTrickStats)).toMatchObject([{ bestMark: 6 }]);
  });

  it('orders a back-filled session by its date for the trend', async () => {
    await insertTrickResults(database, { featureId, results: 'MMMMLLLLLL' });
    await insertTrickResults(database, { featureId, results: 'LLLL', date: '2026-12-01' });

    expect(await database.read(listTrickStats)).toMatchObject([
      { recentLandingCount: 6, trend: 'slipping' },
    ]);
  });
});

describe('createTrick', () => {
  it.each([
    ['Épaule', 'épaule'],
    ['Метод', 'метод'],
    ['Indy', 'indy '],
    ['Nose press', 'Nose  press'],
  ])('treats "%s" and "%s" as one name', async (name, otherName) => {
    await insertTrick(database, { name });

    await expect(insertTrick(database, { name: otherName })).rejects.toThrow(/UNIQUE/);
  });

  it.each([
    [{ name: ' ' }, 'Enter a name'],
    [{ name: 'x'.repeat(41) }, 'Use 40 characters or fewer'],
    [{ difficulty: 6 }, 'Pick a difficulty from 1 to 5'],
  ])('rejects %j', async (properties, expectedMessage) => {
    await expect(insertTrick(database, properties)).rejects.toThrow(expectedMessage);
  });
});

describe('findOrCreateTrick', () => {
  function resolveSelection(selection: TrickSelection) {
    return database.write((transaction) => findOrCreateTrick(transaction, selection));
  }

  it('finds a stored trick by name', async () => {
    const trickId = await insertTrick(database, { name: 'Indy' });

    expect(await resolveSelection({ id: null, name: 'INDY', difficulty: 4 })).toBe(trickId);
  });

  it('finds a renamed trick by id', async () => {
    const trickId = await insertTrick(database, { name: 'Weddle' });

    expect(await resolveSelection({ id: trickId, name: 'Mute', difficulty: 2 })).toBe(trickId);
  });

  it('creates a trick that is not stored', async () => {
    const id = await resolveSelection({ id: null, name: 'Method', difficulty: 3 });

    expect(await database.read(listTrickStats)).toMatchObject([
      { id, name: 'Method', difficulty: 3 },
    ]);
  });
});

describe('updateTrick', () => {
  it("rejects another trick's name", async () => {
    await insertTrick(database, { name: 'Indy' });
    const id = await insertTrick(database, { name: 'Melon' });

    const update = database.write((transaction) =>
      updateTrick(transaction, { id, name: 'indy', difficulty: 1 }),
    );

    await expect(update).rejects.toThrow(/UNIQUE/);
  });

  it('recalculates the milestones when the difficulty changes', async () => {
    const id = await insertTrickResults(database, { featureId, results: 'L', difficulty: 1 });

    await database.write((transaction) =>
      updateTrick(transaction, { id, name: 'Indy', difficulty: 5 }),
    );

    expect(listMilestoneKeys()).toContain('parkRegular');
  });
});

describe('deleteTrick', () => {
  it('deletes only its own attempts', async () => {
    const indyId = await insertTrickResults(database, { featureId, results: 'LM' });
    const melonId = await insertTrickResults(database, { featureId, results: 'L', trick: 'Melon' });

    await database.write((transaction) => deleteTrick(transaction, indyId));

    expect(database.selectRows('SELECT trickId FROM attempt')).toEqual([{ trickId: melonId }]);
  });

  it('clears a milestone that depended on the trick', async () => {
    const trickId = await insertTrickResults(database, { featureId, results: 'L' });

    await database.write((transaction) => deleteTrick(transaction, trickId));

    expect(listMilestoneKeys()).not.toContain('firstLanding');
  });
});

describe('mergeTricks', () => {
  let sourceId: string;
  let destinationId: string;

  beforeEach(async () => {
    sourceId = await insertTrickResults(database, { featureId, trick: 'FS 180', results: 'LMM' });
    destinationId = await insertTrickResults(database, {
      featureId,
      trick: 'Frontside 180',
      results: 'L',
    });
  });

  function mergeSourceInto(trickId: string) {
    return database.write((transaction) =>
      mergeTricks(transaction, { sourceId, destinationId: trickId }),
    );
  }

  it('leaves one trick with all the attempts', async () => {
    await mergeSourceInto(destinationId);

    expect(await database.read(listTrickStats)).toMatchObject([
      { name: 'Frontside 180', attemptCount: 4, landingCount: 2 },
    ]);
  });

  it('moves Quick log rows without duplicating one', async () => {
    const jumpId = await insertFeature(database, { type: 'jump' });
    await insertQuickLogRow(database, 'FS 180', { featureId });
    await insertQuickLogRow(database, 'Frontside 180', { featureId });
    await insertQuickLogRow(database, 'FS 180', { featureId: jumpId });

    await mergeSourceInto(destinationId);

    expect(
      database.selectRows('SELECT featureId, trickId FROM quickLogRow ORDER BY sequence'),
    ).toEqual([
      { featureId, trickId: destinationId },
      { featureId: jumpId, trickId: destinationId },
    ]);
  });

  it('clears a milestone that counted both tricks', async () => {
    await insertSession(database, {
      attempts: ['Indy', 'Melon', 'Method'].map((trick) => ({ featureId, trick })),
    });
    expect(listMilestoneKeys()).toContain('fiveTricks');

    await mergeSourceInto(destinationId);

    expect(listMilestoneKeys()).not.toContain('fiveTricks');
  });

  it('changes nothing when a statement fails', async () => {
    const statsBefore = await database.read(listTrickStats);
    database.failStatements(/INSERT INTO milestoneRecord/);

    await expect(mergeSourceInto(destinationId)).rejects.toThrow('injected failure');

    expect(await database.read(listTrickStats)).toEqual(statsBefore);
  });

  it('rejects merging a trick into itself', async () => {
    await expect(mergeSourceInto(sourceId)).rejects.toThrow('equals destinationId');
  });

  it('rejects an unknown destination', async () => {
    await expect(mergeSourceInto('unknown')).rejects.toThrow('no row');
  });
});
