import type { Reader } from '../../../src/database/transaction';
import { getTrickDetails } from '../../../src/database/trick-details';
import { listTrickStats } from '../../../src/database/tricks';
import type { Model, ModelAttempt, ModelTrick } from '../model/model';
import {
  countAttempts,
  filterByTrick,
  listAttempts,
  listLandings,
  listSessions,
} from '../model/selectors';
import { calculateStats, countByRecord, listLastAttempts, sortById } from './attempt-figures';

function isHolding(attempts: ModelAttempt[]) {
  return attempts.length >= 4 && 100 * listLandings(attempts).length >= 70 * attempts.length;
}

function calculateTrend(attempts: ModelAttempt[]) {
  if (attempts.length < 4) return 'new';
  if (isHolding(attempts.slice(-10))) return 'holding';
  return isHolding(attempts.slice(0, -10)) ? 'slipping' : 'learning';
}

function buildExpectedTile(model: Model, trick: ModelTrick) {
  const attempts = filterByTrick(listAttempts(listSessions(model)), trick);
  return {
    ...trick,
    ...calculateStats(attempts),
    recentLandingCount: listLandings(attempts.slice(-10)).length,
    trend: calculateTrend(attempts),
  };
}

export async function assertTrickTiles(reader: Reader, model: Model) {
  const expectedTiles = model.tricks.map((trick) => buildExpectedTile(model, trick));

  expect(sortById(await listTrickStats(reader))).toMatchObject(sortById(expectedTiles));
}

export async function assertTrickDetails(reader: Reader, model: Model, trick: ModelTrick) {
  const sessions = listSessions(model)
    .map((session) => ({ ...session, attempts: filterByTrick(session.attempts, trick) }))
    .filter((session) => session.attempts.length > 0);
  const attempts = listAttempts(sessions);
  const sessionCounts = sessions.map((session) => ({
    date: session.date,
    ...countAttempts(session.attempts),
  }));

  const details = await getTrickDetails(reader, trick.id);

  expect({ ...details, features: sortById(details.features) }).toMatchObject({
    trick: buildExpectedTile(model, trick),
    firstLandingDate: sessionCounts.find((session) => session.landingCount > 0)?.date ?? null,
    recentAttempts: listLastAttempts(attempts, 10),
    sessions: sessionCounts.slice(-20),
    features: countByRecord(attempts, 'feature'),
  });
}
