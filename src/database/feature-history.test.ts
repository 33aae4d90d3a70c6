import { insertFeature, insertSession } from '../../test/factories';
import { createTestDatabase } from '../../test/test-database';
import { getFeatureHistory } from './feature-history';

/** Logs `sessions` in order, with every attempt on one feature, and returns its history. */
async function getHistoryOfSessions(sessions) {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  for (const session of sessions) {
    const attempts = session.attempts.map((attempt) => ({ ...attempt, featureId }));
    await insertSession(database, { ...session, attempts });
  }
  return database.read((reader) => getFeatureHistory(reader, featureId));
}

it('excludes missed attempts from the best mark', async () => {
  const { stats } = await getHistoryOfSessions([
    { attempts: [{ quality: 6 }, { quality: 9, landed: false }] },
  ]);

  expect(stats).toEqual({ attemptCount: 2, landingCount: 1, bestMark: 6 });
});

it('lists the last five attempts, newest first', async () => {
  const { recentAttempts } = await getHistoryOfSessions([
    { attempts: [1, 2, 3, 4, 5, 6].map((quality) => ({ quality })) },
  ]);

  expect(recentAttempts.map(({ quality }) => quality)).toEqual([6, 5, 4, 3, 2]);
});

it('sorts the attempts of a back-filled session by its date', async () => {
  const { recentAttempts } = await getHistoryOfSessions([
    { date: '2027-01-07', attempts: [{}] },
    { date: '2027-01-01', attempts: [{}] },
  ]);

  expect(recentAttempts.map(({ date }) => date)).toEqual(['2027-01-07', '2027-01-01']);
});

it('lists the most attempted trick first', async () => {
  const { tricks } = await getHistoryOfSessions([
    { attempts: [{ trick: '50-50' }, { trick: 'Lipslide' }, { trick: 'Lipslide', landed: false }] },
  ]);

  expect(tricks).toMatchObject([
    { name: 'Lipslide', attemptCount: 2, landingCount: 1 },
    { name: '50-50', attemptCount: 1, landingCount: 1 },
  ]);
});
