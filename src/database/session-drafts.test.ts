import {
  buildAttemptRow,
  insertFeature,
  insertSessionDraft,
  insertSpot,
  insertTrick,
} from '../../test/factories';
import { createTestDatabase, type TestDatabase } from '../../test/test-database';
import { deleteFeature } from './features';
import { saveSession } from './save-session';
import { findSessionDraft, listSessionDrafts } from './session-drafts';
import { deleteTrick, listTrickStats, mergeTricks, updateTrick } from './tricks';

/** A draft with notes and one missed Indy of quality 4. */
async function setUpDraft() {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  const featureId = await insertFeature(database);
  const trickId = await insertTrick(database, { name: 'Indy', difficulty: 2 });
  const row = {
    ...buildAttemptRow({ featureId, landed: false, quality: 4 }),
    trick: { id: trickId, name: 'Indy', difficulty: 2 },
  };
  const draft = await insertSessionDraft(database, { spotId, notes: 'Icy', attempts: [row] });
  return {
    database,
    featureId,
    trickId,
    draft,
    readDraft: () => database.read((reader) => findSessionDraft(reader, draft.id)),
    saveAsSession: () => database.write((transaction) => saveSession(transaction, draft)),
  };
}

it('lists each draft, newest first', async () => {
  const { database, draft } = await setUpDraft();

  await insertSessionDraft(database, { spotId: draft.spotId, date: '2027-01-07' });

  expect(await database.read(listSessionDrafts)).toMatchObject([
    { date: '2027-01-07', spotName: 'North Park', attemptCount: 0 },
    { date: '2027-01-06', spotName: 'North Park', attemptCount: 1 },
  ]);
});

it('deletes the draft when its session is saved', async () => {
  const { readDraft, saveAsSession } = await setUpDraft();

  await saveAsSession();

  expect(await readDraft()).toBeNull();
});

it('keeps the draft when the save rolls back', async () => {
  const { database, draft, readDraft, saveAsSession } = await setUpDraft();
  database.failStatements(/COMMIT/);

  await expect(saveAsSession()).rejects.toThrow('injected failure');

  expect(await readDraft()).toEqual(draft);
});

it('ignores a draft write that follows the save', async () => {
  const { database, draft, readDraft, saveAsSession } = await setUpDraft();
  await saveAsSession();

  await insertSessionDraft(database, draft);

  expect(await readDraft()).toBeNull();
});

it('clears only the feature of a row whose feature was deleted', async () => {
  const { database, featureId, readDraft } = await setUpDraft();

  await database.write((transaction) => deleteFeature(transaction, featureId));

  expect(await readDraft()).toMatchObject({
    notes: 'Icy',
    attempts: [{ featureId: null, trick: { name: 'Indy' }, landed: false, quality: 4 }],
  });
});

it('keeps a deleted trick as a trick to create', async () => {
  const { database, trickId, readDraft } = await setUpDraft();

  await database.write((transaction) => deleteTrick(transaction, trickId));

  expect(await readDraft()).toMatchObject({
    attempts: [{ trick: { id: null, name: 'Indy', difficulty: 2 } }],
  });
});

it('has the current name of a renamed trick', async () => {
  const { database, trickId, readDraft } = await setUpDraft();
  const renamedTrick = { id: trickId, name: 'Indy grab', difficulty: 2 };

  await database.write((transaction) => updateTrick(transaction, renamedTrick));

  expect(await readDraft()).toMatchObject({ attempts: [{ trick: renamedTrick }] });
});

describe('after a merge of Indy into Indy grab', () => {
  async function mergeIntoIndyGrab(database: TestDatabase, sourceId: string) {
    const destinationId = await insertTrick(database, { name: 'Indy grab', difficulty: 3 });
    await database.write((transaction) => mergeTricks(transaction, { sourceId, destinationId }));
  }

  it('saves a row of Indy as Indy grab, and does not recreate Indy', async () => {
    const { database, trickId, readDraft } = await setUpDraft();
    await mergeIntoIndyGrab(database, trickId);
    const draft = await readDraft();

    await database.write((transaction) => saveSession(transaction, draft));

    expect(await database.read(listTrickStats)).toMatchObject([
      { name: 'Indy grab', attemptCount: 1 },
    ]);
  });

  it.each([
    ['indy', 'Indy grab'],
    ['Melon', 'Melon'],
  ])('gives a row that has the name %s and no id the trick %s', async (trick, expectedName) => {
    const { database, featureId, trickId, draft, readDraft } = await setUpDraft();
    const attempts = [buildAttemptRow({ featureId, trick })];
    await insertSessionDraft(database, { ...draft, attempts });

    await mergeIntoIndyGrab(database, trickId);

    expect(await readDraft()).toMatchObject({ attempts: [{ trick: { name: expectedName } }] });
  });
});
