import { createLookupById } from '../domain/collections';
import type { Attempt, IsoDate } from '../domain/model';
import type { SqlRow } from './connection';
import { insertRows } from './insert-rows';
import type { Reader, Transaction } from './transaction';

/** The result columns of `AttemptStats`, for a query that aggregates `attempt` rows. */
export const ATTEMPT_STATS_COLUMNS = `count(landed) AS attemptCount, total(landed) AS landingCount,
  max(quality) FILTER (WHERE landed) AS bestMark`;

/** A subquery for the `createdAt` of the last attempt of the outer query's `session` row. */
export const SELECT_LAST_ATTEMPT_AT = `SELECT createdAt FROM attempt
  WHERE sessionDate = session.date AND sessionSequence = session.sequence
  ORDER BY sequence DESC LIMIT 1`;

const ATTEMPT_COLUMNS = [
  'id',
  'sessionId',
  'spotId',
  'sessionDate',
  'sessionSequence',
  'trickId',
  'featureId',
  'landed',
  'quality',
  'createdAt',
] as const;

export type RecentAttempt = Pick<Attempt, 'id' | 'landed' | 'quality'> & {
  date: IsoDate;
  trickName: string;
  featureName: string;
};

/** The last `limit` attempts whose `filterColumn` equals `id`, newest first. */
export async function listRecentAttempts(
  reader: Reader,
  filterColumn: 'featureId' | 'trickId',
  id: string,
  limit: number,
): Promise<RecentAttempt[]> {
  const rows = await reader.selectAll<SqlRow<RecentAttempt>>(
    `SELECT id, landed, quality, sessionDate AS date,
       (SELECT name FROM trick WHERE id = trickId) AS trickName,
       (SELECT name FROM feature WHERE id = featureId) AS featureName
     FROM attempt WHERE ${filterColumn} = ?
     ORDER BY sessionDate DESC, sessionSequence DESC, sequence DESC LIMIT ?`,
    [id, limit],
  );
  return rows.map((row) => ({ ...row, landed: row.landed === 1 }));
}

/** Appends `attempts` to their stored sessions, in order. The caller updates the milestones. */
export async function insertAttempts(transaction: Transaction, attempts: Attempt[]): Promise<void> {
  const sessionIds = new Set(attempts.map((attempt) => attempt.sessionId));
  const getSession = createLookupById(
    await transaction.selectAll<{
      id: string;
      spotId: string;
      sessionDate: IsoDate;
      sessionSequence: number;
    }>(
      `SELECT id, spotId, date AS sessionDate, sequence AS sessionSequence
       FROM session WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify([...sessionIds])],
    ),
  );
  const rows = attempts.map((attempt) => {
    const { spotId, sessionDate, sessionSequence } = getSession(attempt.sessionId);
    return { ...attempt, spotId, sessionDate, sessionSequence, landed: Number(attempt.landed) };
  });
  await insertRows(transaction, 'attempt', ATTEMPT_COLUMNS, rows);
}

/** The caller updates the milestones. */
export async function updateAttempt(
  transaction: Transaction,
  { id, trickId, featureId, landed, quality }: Omit<Attempt, 'sessionId' | 'createdAt'>,
): Promise<void> {
  await transaction.execute(
    'UPDATE attempt SET trickId = ?, featureId = ?, landed = ?, quality = ? WHERE id = ?',
    [trickId, featureId, Number(landed), quality, id],
  );
}

/** The caller updates the milestones. */
export async function deleteAttempts(
  transaction: Transaction,
  attemptIds: string[],
): Promise<void> {
  await transaction.execute('DELETE FROM attempt WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attemptIds),
  ]);
}
