import { createId } from '../domain/id';
import type { Attempt, Session } from '../domain/model';
import type { QuickLogRowKey } from '../domain/quick-log';
import { deleteAttempts, insertAttempts } from './attempts';
import { advanceMilestones, recalculateMilestones } from './milestones';
import { buildDefaultSession } from './session-form';
import { findSession, findTodaysSession, insertSessions } from './sessions';
import type { Transaction } from './transaction';

/** One attempt for each of `rows`, all with the same result. */
export type AttemptBatch = { spotId: string; rows: QuickLogRowKey[]; landed: boolean };

export type LoggedBatch = {
  attemptIds: string[];
  /** The session as it was when the batch was logged. */
  session: Session;
  hasCreatedSession: boolean;
};

export type QualityChange = Pick<LoggedBatch, 'attemptIds'> & Pick<Attempt, 'quality'>;

/** Appends to today's latest session at the spot, which it creates if there is none. */
export async function logAttempts(
  transaction: Transaction,
  { spotId, rows, landed }: AttemptBatch,
): Promise<LoggedBatch> {
  const storedSession = await findTodaysSession(transaction, spotId);
  const session = storedSession ?? (await buildDefaultSession(transaction, spotId));
  if (!storedSession) await insertSessions(transaction, [session]);

  const attempts = rows.map(({ featureId, trickId }) => ({
    id: createId(),
    sessionId: session.id,
    trickId,
    featureId,
    landed,
    quality: null,
    createdAt: transaction.now,
  }));
  await insertAttempts(transaction, attempts);
  await advanceMilestones(transaction, session.date);
  return {
    attemptIds: attempts.map((attempt) => attempt.id),
    session,
    hasCreatedSession: !storedSession,
  };
}

/** Deletes the session only if it has no attempts and its fields still equal `session`'s. */
async function deleteUnchangedSession(transaction: Transaction, session: Session): Promise<void> {
  await transaction.execute(
    `DELETE FROM session
     WHERE id = ? AND date = ? AND mark = ? AND notes = ? AND NOT EXISTS (
       SELECT 1 FROM attempt WHERE sessionDate = session.date AND sessionSequence = session.sequence
     )`,
    [session.id, session.date, session.mark, session.notes],
  );
}

/** Also deletes a session that the batch created, unless it has been edited or added to since. */
export async function undoLoggedBatch(transaction: Transaction, batch: LoggedBatch): Promise<void> {
  const storedSession = await findSession(transaction, batch.session.id);
  if (!storedSession) return;

  await deleteAttempts(transaction, batch.attemptIds);
  if (batch.hasCreatedSession) await deleteUnchangedSession(transaction, batch.session);
  await recalculateMilestones(transaction, [storedSession.date]);
}

export async function updateAttemptQuality(
  transaction: Transaction,
  { attemptIds, quality }: QualityChange,
): Promise<void> {
  await transaction.execute(
    'UPDATE attempt SET quality = ? WHERE id IN (SELECT value FROM json_each(?))',
    [quality, JSON.stringify(attemptIds)],
  );
}
