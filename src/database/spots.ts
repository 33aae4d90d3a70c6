import type { Coverage } from '../domain/coverage';
import { createId } from '../domain/id';
import type { Spot } from '../domain/model';
import { spotSchema } from '../domain/schemas';
import { compareByName } from '../domain/text';
import type { SqlRow } from './connection';
import { insertRows } from './insert-rows';
import { recalculateMilestones } from './milestones';
import { listSessionDatesAtSpot } from './session-dates';
import type { Reader, Transaction } from './transaction';

/** The coverage is all-time and counts the features that are on the map. */
export type SpotSummary = Spot & Coverage;

export type SpotContentCounts = {
  featureCount: number;
  sessionCount: number;
  attemptCount: number;
};

export async function listSpots(reader: Reader): Promise<SpotSummary[]> {
  const rows = await reader.selectAll<SqlRow<SpotSummary>>(
    `SELECT spot.*, count(feature.id) AS totalCount,
       total(EXISTS (SELECT 1 FROM attempt WHERE featureId = feature.id)) AS coveredCount
     FROM spot LEFT JOIN feature ON feature.spotId = spot.id AND retiredAt IS NULL
     GROUP BY spot.id ORDER BY spot.createdAt`,
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 })).sort(compareByName);
}

/** The spot with `spotId`, or the active spot when `spotId` is undefined. */
export async function findSpot(reader: Reader, spotId?: string): Promise<SpotSummary | null> {
  const spots = await listSpots(reader);
  return spots.find((spot) => (spotId === undefined ? spot.isActive : spot.id === spotId)) ?? null;
}

export function countSpotContents(reader: Reader, spotId: string): Promise<SpotContentCounts> {
  return reader.selectOne(
    `SELECT
       (SELECT count(*) FROM feature WHERE spotId = ?1) AS featureCount,
       (SELECT count(*) FROM session WHERE spotId = ?1) AS sessionCount,
       (SELECT count(*) FROM attempt
        WHERE featureId IN (SELECT id FROM feature WHERE spotId = ?1)) AS attemptCount`,
    [spotId],
  );
}

export function insertSpots(transaction: Transaction, spots: Spot[]): Promise<void> {
  const rows = spots.map((spot) => ({ ...spot, isActive: Number(spot.isActive) }));
  return insertRows(transaction, 'spot', ['id', 'name', 'createdAt', 'isActive'], rows);
}

/** When no spot is active, activates the most recently ridden one, else the newest. */
export async function ensureActiveSpot(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `UPDATE spot SET isActive = 1
     WHERE NOT EXISTS (SELECT 1 FROM spot WHERE isActive)
       AND id = coalesce(
         (SELECT spotId FROM session ORDER BY date DESC, sequence DESC LIMIT 1),
         (SELECT id FROM spot ORDER BY createdAt DESC LIMIT 1)
       )`,
  );
}

export async function createSpot(
  transaction: Transaction,
  input: Pick<Spot, 'name'>,
): Promise<string> {
  const { name } = spotSchema.validateSync(input);
  const id = createId();
  await insertSpots(transaction, [{ id, name, createdAt: transaction.now, isActive: false }]);
  await ensureActiveSpot(transaction);
  return id;
}

export async function renameSpot(
  transaction: Transaction,
  input: Pick<Spot, 'id' | 'name'>,
): Promise<void> {
  const { name } = spotSchema.validateSync(input);
  await transaction.execute('UPDATE spot SET name = ? WHERE id = ?', [name, input.id]);
}

/** Rejects for an unknown `spotId`, so that the rollback keeps a spot active. */
export async function activateSpot(transaction: Transaction, spotId: string): Promise<void> {
  await transaction.execute('UPDATE spot SET isActive = 0 WHERE isActive');
  await transaction.selectOne('UPDATE spot SET isActive = 1 WHERE id = ? RETURNING id', [spotId]);
}

export async function deleteSpot(transaction: Transaction, spotId: string): Promise<void> {
  const affectedDates = await listSessionDatesAtSpot(transaction, spotId);
  await transaction.execute('DELETE FROM spot WHERE id = ?', [spotId]);
  await ensureActiveSpot(transaction);
  await recalculateMilestones(transaction, affectedDates);
}
