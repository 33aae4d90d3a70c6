import { buildAttemptRow, insertFeature, insertSession, insertSpot } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { saveSession } from './save-session';
import { listSessionSummaries } from './sessions';

async function createDatabaseWithFeature() {
  const database = await createTestDatabase();
  return { database, featureId: await insertFeature(database) };
}

function saveValues(database, values) {
  return database.write((transaction) => saveSession(transaction, values));
}

function listSessions(database) {
  return database.read((reader) => listSessionSummaries(reader, 10));
}

it('saves a session without attempts', async () => {
  const database = await createTestDatabase();

  await insertSession(database, { mark: 4 });

  expect(await listSessions(database)).toMatchObject([{ mark: 4, attemptCount: 0 }]);
});

it('saves the same values twice as one session', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  const values = await insertSession(database, { attempts: [{ featureId }] });

  await saveValues(database, values);

  expect(await listSessions(database)).toMatchObject([{ attemptCount: 1 }]);
});

it('leaves the attempts unchanged when the notes are edited', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  const values = await insertSession(database, { attempts: [{ featureId, quality: 6 }] });
  const expectedRows = database.selectRows('SELECT * FROM attempt');

  await saveValues(database, { ...values, notes: 'Icy' });

  expect(database.selectRows('SELECT * FROM attempt')).toEqual(expectedRows);
});

it('applies changed, removed and added rows in one save', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  const values = await insertSession(database, { attempts: [{ featureId }, { featureId }] });
  const changedRow = { ...values.attempts[1], landed: false };
  const addedRow = buildAttemptRow({ featureId, quality: 9 });

  await saveValues(database, { ...values, attempts: [changedRow, addedRow] });

  expect(database.selectRows('SELECT id, landed, quality FROM attempt ORDER BY sequence')).toEqual([
    { id: changedRow.id, landed: 0, quality: null },
    { id: addedRow.id, landed: 1, quality: 9 },
  ]);
});

it('creates one trick for two rows with the same new name', async () => {
  const { database, featureId } = await createDatabaseWithFeature();

  await insertSession(database, {
    attempts: ['Method', 'method'].map((trick) => ({ featureId, trick })),
  });

  expect(database.selectRows('SELECT name FROM trick')).toEqual([{ name: 'Method' }]);
});

it('rolls back a trick created inline when the save fails', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  database.failStatements(/INSERT INTO attempt/);

  await expect(insertSession(database, { attempts: [{ featureId }] })).rejects.toThrow('injected');

  expect(database.selectRows('SELECT * FROM trick')).toEqual([]);
});

it('rejects an attempt on a feature of another spot', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  const spotId = await insertSpot(database, 'South Park');

  const save = insertSession(database, { spotId, attempts: [{ featureId }] });

  await expect(save).rejects.toThrow(`featureId ${featureId} does not belong to spotId ${spotId}`);
});

it('changes the spot of a session whose attempts are removed in the same save', async () => {
  const { database, featureId } = await createDatabaseWithFeature();
  const values = await insertSession(database, { attempts: [{ featureId }] });
  const spotId = await insertSpot(database, 'South Park');

  await saveValues(database, { ...values, spotId, attempts: [] });

  expect(await listSessions(database)).toMatchObject([{ spotName: 'South Park' }]);
});

it('rejects a date after today', async () => {
  const database = await createTestDatabase();

  const save = insertSession(database, { date: '2027-01-08' });

  await expect(save).rejects.toThrow('Pick today or an earlier day');
});

it('accepts a stored date that has become tomorrow', async () => {
  const database = await createTestDatabase();
  const values = await insertSession(database, { date: '2027-01-07' });
  database.clock.setTime('2027-01-06T20:00:00');

  await saveValues(database, { ...values, mark: 9 });

  expect(await listSessions(database)).toMatchObject([{ date: '2027-01-07', mark: 9 }]);
});

it('lists sessions by date and then by creation, newest first', async () => {
  const database = await createTestDatabase();

  await insertSession(database, { notes: 'morning' });
  await insertSession(database, { notes: 'afternoon' });
  await insertSession(database, { notes: 'back-filled', date: '2027-01-01' });

  const sessions = await listSessions(database);
  expect(sessions.map(({ notes }) => notes)).toEqual(['afternoon', 'morning', 'back-filled']);
});
