import { insertQuickLogRow, insertSession, insertSpot, setPreferences } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { logAttempts, type LoggedBatch, undoLoggedBatch } from './log-attempts';
import { saveSessionReview } from './session-review';

async function setUpLogging() {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  const row = await insertQuickLogRow(database, 'Indy');
  return {
    database,
    row,
    logLanding: (rows = [row]) =>
      database.write((transaction) => logAttempts(transaction, { spotId, rows, landed: true })),
    undoBatch: (batch: LoggedBatch) =>
      database.write((transaction) => undoLoggedBatch(transaction, batch)),
  };
}

describe('logAttempts', () => {
  it("creates today's session with the default mark", async () => {
    const { database, logLanding } = await setUpLogging();
    await setPreferences(database, { defaultSessionMark: 9 });

    await logLanding();

    expect(database.selectRows('SELECT date, mark FROM session')).toEqual([
      { date: '2027-01-07', mark: 9 },
    ]);
  });

  it("appends to the latest of today's sessions at the spot", async () => {
    const { database, logLanding } = await setUpLogging();
    await insertSession(database);
    const latestSession = await insertSession(database);
    await insertSession(database, { spotId: await insertSpot(database, 'South Park') });

    await logLanding();

    expect(database.selectRows('SELECT sessionId FROM attempt')).toEqual([
      { sessionId: latestSession.id },
    ]);
  });

  it('starts a new session after midnight', async () => {
    const { database, logLanding } = await setUpLogging();
    await logLanding();
    database.clock.setTime('2027-01-08T00:00:01');

    await logLanding();

    expect(database.selectRows('SELECT sessionDate FROM attempt ORDER BY sequence')).toEqual([
      { sessionDate: '2027-01-07' },
      { sessionDate: '2027-01-08' },
    ]);
  });

  it('records the milestones that it reaches', async () => {
    const { database, logLanding } = await setUpLogging();

    await logLanding();

    expect(database.selectRows('SELECT key, achievedAt FROM milestoneRecord')).toContainEqual({
      key: 'firstLanding',
      achievedAt: '2027-01-07',
    });
  });

  it('stores nothing when the feature of one row is deleted', async () => {
    const { database, row, logLanding } = await setUpLogging();

    await expect(logLanding([row, { ...row, featureId: 'deleted' }])).rejects.toThrow(
      'FOREIGN KEY',
    );

    expect(database.selectRows('SELECT id FROM session')).toEqual([]);
  });
});

describe('undoLoggedBatch', () => {
  it('deletes the session that the batch created', async () => {
    const { database, logLanding, undoBatch } = await setUpLogging();

    await undoBatch(await logLanding());

    expect(database.selectRows('SELECT id FROM session')).toEqual([]);
  });

  it('clears the milestones that the batch reached', async () => {
    const { database, logLanding, undoBatch } = await setUpLogging();

    await undoBatch(await logLanding());

    expect(database.selectRows('SELECT key FROM milestoneRecord')).toEqual([]);
  });

  it('keeps an empty session that the batch did not create', async () => {
    const { database, logLanding, undoBatch } = await setUpLogging();
    const { id } = await insertSession(database);

    await undoBatch(await logLanding());

    expect(database.selectRows('SELECT id FROM session')).toEqual([{ id }]);
  });

  it.each([
    { mark: 7, notes: 'Icy' },
    { mark: 9, notes: '' },
  ])('keeps a created session that was since edited to %j', async (review) => {
    const { database, logLanding, undoBatch } = await setUpLogging();
    const batch = await logLanding();
    await database.write((transaction) =>
      saveSessionReview(transaction, { ...review, id: batch.session.id }),
    );

    await undoBatch(batch);

    expect(database.selectRows('SELECT mark, notes FROM session')).toEqual([review]);
  });

  it('keeps the attempts that were since added to a created session', async () => {
    const { database, logLanding, undoBatch } = await setUpLogging();
    const firstBatch = await logLanding();
    const secondBatch = await logLanding();

    await undoBatch(firstBatch);

    expect(database.selectRows('SELECT id FROM attempt')).toEqual([
      { id: secondBatch.attemptIds[0] },
    ]);
  });

  it("deletes yesterday's attempt after midnight", async () => {
    const { database, logLanding, undoBatch } = await setUpLogging();
    const batch = await logLanding();
    database.clock.setTime('2027-01-08T00:00:01');

    await undoBatch(batch);

    expect(database.selectRows('SELECT id FROM attempt')).toEqual([]);
  });
});
