import type { AttemptStats, Session } from '../domain/model';
import { sessionReviewSchema } from '../domain/session-form';
import { ATTEMPT_STATS_COLUMNS } from './attempts';
import type { Reader, Transaction } from './transaction';

export type SessionReview = Pick<Session, 'id' | 'mark' | 'notes'>;

export function findSessionReview(
  reader: Reader,
  sessionId: string,
): Promise<(SessionReview & AttemptStats) | null> {
  return reader.selectOptional(
    `SELECT session.id, mark, notes, ${ATTEMPT_STATS_COLUMNS}
     FROM session LEFT JOIN attempt ON sessionDate = date AND sessionSequence = session.sequence
     WHERE session.id = ? GROUP BY session.id`,
    [sessionId],
  );
}

/** Rejects when the session has been deleted. */
export async function saveSessionReview(
  transaction: Transaction,
  review: SessionReview,
): Promise<void> {
  const { mark, notes } = sessionReviewSchema.validateSync(review);
  await transaction.selectOne('UPDATE session SET mark = ?, notes = ? WHERE id = ? RETURNING id', [
    mark,
    notes,
    review.id,
  ]);
}
