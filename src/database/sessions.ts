import type { AttemptCounts, Session } from '../domain/model';
import type { DateRange } from '../domain/season';
import { insertRows } from './insert-rows';
import { recalculateMilestones } from './milestones';
import type { Reader, Transaction } from './transaction';

export type SessionSummary = Pick<Session, 'id' | 'date' | 'mark' | 'notes'> &
  AttemptCounts & { spotName: string };

const SESSION_COLUMNS = ['id', 'spotId', 'date', 'mark', 'notes', 'createdAt'] as const;
export const SELECT_SESSION = `SELECT ${SESSION_COLUMNS.join(', ')} FROM session`;

/** Dates compare as text, so `endDate` only has to sort after every date. */
const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-32' };

/** The last `limit` sessions in `range`, newest first. */
export function listSessionSummaries(
  reader: Reader,
  limit: number,
  range = ALL_DATES,
): Promise<SessionSummary[]> {
  return reader.selectAll(
    `SELECT session.id, date, mark, notes,
       (SELECT name FROM spot WHERE id = session.spotId) AS spotName,
       count(landed) AS attemptCount, total(landed) AS landingCount
     FROM (
       SELECT * FROM session WHERE date >= ? AND date < ? ORDER BY date DESC, sequence DESC LIMIT ?
     ) AS session
     LEFT JOIN attempt ON sessionDate = date AND sessionSequence = session.sequence
     GROUP BY date, session.sequence ORDER BY date DESC, session.sequence DESC`,
    [range.startDate, range.endDate, limit],
  );
}

export function findSession(reader: Reader, sessionId: string): Promise<Session | null> {
  return reader.selectOptional(`${SELECT_SESSION} WHERE id = ?`, [sessionId]);
}

/** The most recently created of today's sessions at the spot. */
export function findTodaysSession(reader: Reader, spotId: string): Promise<Session | null> {
  return reader.selectOptional(
    `${SELECT_SESSION} WHERE spotId = ? AND date = ? ORDER BY sequence DESC LIMIT 1`,
    [spotId, reader.today],
  );
}

/** The order of `sessions` becomes their order of creation. The caller updates the milestones. */
export function insertSessions(transaction: Transaction, sessions: Session[]): Promise<void> {
  return insertRows(transaction, 'session', SESSION_COLUMNS, sessions);
}

/** The caller updates the milestones. */
export async function updateSession(
  transaction: Transaction,
  { id, spotId, date, mark, notes }: Omit<Session, 'createdAt'>,
): Promise<void> {
  await transaction.execute(
    'UPDATE session SET spotId = ?, date = ?, mark = ?, notes = ? WHERE id = ?',
    [spotId, date, mark, notes, id],
  );
}

export async function deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
  const deletedRows = await transaction.selectAll<Pick<Session, 'date'>>(
    'DELETE FROM session WHERE id = ? RETURNING date',
    [sessionId],
  );
  await recalculateMilestones(
    transaction,
    deletedRows.map((row) => row.date),
  );
}
