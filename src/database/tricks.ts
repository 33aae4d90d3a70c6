import { createId } from '../domain/id';
import type { AttemptStats, Trick, TrickProperties, TrickSelection } from '../domain/model';
import { trickSchema } from '../domain/schemas';
import { compareByName, createNameKey } from '../domain/text';
import { calculateTrickTrend, TREND_WINDOW_SIZE, type TrickTrend } from '../domain/trick-trend';
import { replaceTrickInDrafts } from './draft-values';
import { insertRows } from './insert-rows';
import { recalculateMilestones } from './milestones';
import { listSessionDatesOfTrick } from './session-dates';
import type { Reader, Transaction } from './transaction';

/** A trick with its all-time figures. */
export type TrickStats = Trick & AttemptStats & { recentLandingCount: number; trend: TrickTrend };

type TrickStatsRow = Omit<TrickStats, 'attemptCount' | 'trend'> & { missCount: number };

export type TrickMerge = { sourceId: string; destinationId: string };

export const SELECT_TRICK = 'SELECT id, name, difficulty, createdAt FROM trick';

// Each subquery counts or seeks one index range, which is faster than aggregating a join.
const SELECT_TRICK_STATS = `SELECT id, name, difficulty, createdAt,
    (SELECT count(*) FROM attempt WHERE trickId = trick.id AND landed = 0) AS missCount,
    (SELECT count(*) FROM attempt WHERE trickId = trick.id AND landed = 1) AS landingCount,
    (SELECT max(quality) FROM attempt WHERE trickId = trick.id AND landed = 1) AS bestMark,
    (SELECT total(landed) FROM (
       SELECT landed FROM attempt WHERE trickId = trick.id
       ORDER BY sessionDate DESC, sessionSequence DESC, sequence DESC LIMIT ${TREND_WINDOW_SIZE}
    )) AS recentLandingCount
  FROM trick`;

function createTrickStats({ missCount, ...row }: TrickStatsRow): TrickStats {
  const counts = { attemptCount: missCount + row.landingCount, landingCount: row.landingCount };
  return { ...row, ...counts, trend: calculateTrickTrend(counts, row.recentLandingCount) };
}

export async function listTricks(reader: Reader): Promise<Trick[]> {
  const tricks = await reader.selectAll<Trick>(SELECT_TRICK);
  return tricks.sort(compareByName);
}

export async function listTrickStats(reader: Reader): Promise<TrickStats[]> {
  const rows = await reader.selectAll<TrickStatsRow>(SELECT_TRICK_STATS);
  return rows.map(createTrickStats);
}

export async function findTrickStats(reader: Reader, trickId: string): Promise<TrickStats | null> {
  const row = await reader.selectOptional<TrickStatsRow>(`${SELECT_TRICK_STATS} WHERE id = ?`, [
    trickId,
  ]);
  return row && createTrickStats(row);
}

export function insertTricks(transaction: Transaction, tricks: Trick[]): Promise<void> {
  const rows = tricks.map((trick) => ({ ...trick, nameKey: createNameKey(trick.name) }));
  return insertRows(
    transaction,
    'trick',
    ['id', 'name', 'nameKey', 'difficulty', 'createdAt'],
    rows,
  );
}

export async function createTrick(
  transaction: Transaction,
  input: TrickProperties,
): Promise<string> {
  const { name, difficulty } = trickSchema.validateSync(input);
  const id = createId();
  await insertTricks(transaction, [{ id, name, difficulty, createdAt: transaction.now }]);
  return id;
}

/** The id of the stored trick with the selection's id, else with its name, else of a new trick. */
export async function findOrCreateTrick(
  transaction: Transaction,
  selection: TrickSelection,
): Promise<string> {
  const { id } = await transaction.selectOne<{ id: string | null }>(
    `SELECT coalesce(
       (SELECT id FROM trick WHERE id = ?), (SELECT id FROM trick WHERE nameKey = ?)
     ) AS id`,
    [selection.id, createNameKey(selection.name)],
  );
  return id ?? createTrick(transaction, selection);
}

export async function updateTrick(
  transaction: Transaction,
  input: TrickProperties & { id: string },
): Promise<void> {
  const { name, difficulty } = trickSchema.validateSync(input);
  const stored = await transaction.selectOne<Pick<Trick, 'difficulty'>>(
    'SELECT difficulty FROM trick WHERE id = ?',
    [input.id],
  );
  await transaction.execute('UPDATE trick SET name = ?, nameKey = ?, difficulty = ? WHERE id = ?', [
    name,
    createNameKey(name),
    difficulty,
    input.id,
  ]);
  if (difficulty !== stored.difficulty) {
    await recalculateMilestones(transaction, await listSessionDatesOfTrick(transaction, input.id));
  }
}

export async function deleteTrick(transaction: Transaction, trickId: string): Promise<void> {
  const affectedDates = await listSessionDatesOfTrick(transaction, trickId);
  await transaction.execute('DELETE FROM trick WHERE id = ?', [trickId]);
  await recalculateMilestones(transaction, affectedDates);
}

/** Deletes the source after moving its attempts, Quick log rows and draft rows to the destination. */
export async function mergeTricks(
  transaction: Transaction,
  { sourceId, destinationId }: TrickMerge,
): Promise<void> {
  if (sourceId === destinationId) throw new Error(`sourceId ${sourceId} equals destinationId`);
  const destination = await transaction.selectOne<TrickSelection>(
    'SELECT id, name, difficulty FROM trick WHERE id = ?',
    [destinationId],
  );
  const affectedDates = await listSessionDatesOfTrick(transaction, sourceId);
  const parameters = [destinationId, sourceId];
  await transaction.execute('UPDATE attempt SET trickId = ? WHERE trickId = ?', parameters);
  // OR IGNORE skips a row that the destination already has; the cascade then deletes it.
  await transaction.execute(
    'UPDATE OR IGNORE quickLogRow SET trickId = ? WHERE trickId = ?',
    parameters,
  );
  await replaceTrickInDrafts(transaction, await listTricks(transaction), sourceId, destination);
  await transaction.execute('DELETE FROM trick WHERE id = ?', [sourceId]);
  await recalculateMilestones(transaction, affectedDates);
}
