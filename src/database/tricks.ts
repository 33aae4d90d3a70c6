import { createId } from '../domain/id';
import type { AttemptStats, Trick, TrickProperties, TrickSelection } from '../domain/model';
import { trickSchema } from '../domain/schemas';
import { compareByName, createNameKey } from '../domain/text';
import { ATTEMPT_STATS_COLUMNS } from './attempts';
import { insertRows } from './insert-rows';
import { recalculateMilestones } from './milestones';
import { listSessionDatesOfTrick } from './session-dates';
import type { Reader, Transaction } from './transaction';

/** A trick with its all-time figures. */
export type TrickStats = Trick & AttemptStats;

export async function listTricks(reader: Reader): Promise<Trick[]> {
  const tricks = await reader.selectAll<Trick>('SELECT id, name, difficulty, createdAt FROM trick');
  return tricks.sort(compareByName);
}

export function listTrickStats(reader: Reader): Promise<TrickStats[]> {
  return reader.selectAll(
    `SELECT trick.id, name, difficulty, trick.createdAt, ${ATTEMPT_STATS_COLUMNS}
     FROM trick LEFT JOIN attempt ON trickId = trick.id GROUP BY trick.id`,
  );
}

export function getTrickAttemptStats(reader: Reader, trickId: string): Promise<AttemptStats> {
  return reader.selectOne(`SELECT ${ATTEMPT_STATS_COLUMNS} FROM attempt WHERE trickId = ?`, [
    trickId,
  ]);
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
