import { findFreePosition } from '../domain/free-position';
import { createId } from '../domain/id';
import type { Feature, FeaturePlacement, FeatureProperties } from '../domain/model';
import { featurePlacementSchema, featurePropertiesSchema } from '../domain/schemas';
import type { SqlRow } from './connection';
import { insertRows } from './insert-rows';
import { recalculateMilestones } from './milestones';
import { listSessionDatesOfFeature } from './session-dates';
import type { Reader, Transaction } from './transaction';

/** `isRidden` is true when the feature has an attempt in any season. */
export type SpotFeature = Feature & { isRidden: boolean };

/** Without a `placement`, the feature gets a free position on the map. */
export type NewFeature = FeatureProperties & { spotId: string; placement?: FeaturePlacement };

/** `getChange` receives the stored placement, so that queued updates build on each other. */
export type PlacementUpdate = {
  id: string;
  getChange: (stored: FeaturePlacement) => Partial<FeaturePlacement>;
};

const FEATURE_COLUMNS = [
  'id',
  'spotId',
  'name',
  'type',
  'x',
  'y',
  'rotation',
  'lengthM',
  'heightM',
  'risk',
  'addedAt',
  'retiredAt',
] as const;

/** Ordered from the top of the map to the bottom. */
async function selectSpotFeatures(
  reader: Reader,
  spotId: string,
  condition: 'true' | 'retiredAt IS NULL',
): Promise<SpotFeature[]> {
  const rows = await reader.selectAll<SqlRow<SpotFeature>>(
    `SELECT *, EXISTS (SELECT 1 FROM attempt WHERE featureId = feature.id) AS isRidden
     FROM feature WHERE spotId = ? AND ${condition} ORDER BY y, x, id`,
    [spotId],
  );
  return rows.map((row) => ({ ...row, isRidden: row.isRidden === 1 }));
}

/** Includes retired features. */
export function listSpotFeatures(reader: Reader, spotId: string): Promise<SpotFeature[]> {
  return selectSpotFeatures(reader, spotId, 'true');
}

export function listMapFeatures(reader: Reader, spotId: string): Promise<SpotFeature[]> {
  return selectSpotFeatures(reader, spotId, 'retiredAt IS NULL');
}

export function findFeature(reader: Reader, featureId: string): Promise<Feature | null> {
  return reader.selectOptional('SELECT * FROM feature WHERE id = ?', [featureId]);
}

export function insertFeatures(transaction: Transaction, features: Feature[]): Promise<void> {
  return insertRows(transaction, 'feature', FEATURE_COLUMNS, features);
}

export async function createFeature(transaction: Transaction, input: NewFeature): Promise<string> {
  const placement = input.placement ?? {
    ...findFreePosition(await listMapFeatures(transaction, input.spotId)),
    rotation: 0,
  };
  const feature: Feature = {
    ...featurePropertiesSchema.validateSync(input),
    ...featurePlacementSchema.validateSync(placement, { stripUnknown: true }),
    id: createId(),
    spotId: input.spotId,
    addedAt: transaction.now,
    retiredAt: null,
  };
  await insertFeatures(transaction, [feature]);
  return feature.id;
}

export async function updateFeature(
  transaction: Transaction,
  input: FeatureProperties & { id: string },
): Promise<void> {
  const stored = await findFeature(transaction, input.id);
  const { name, type, lengthM, heightM, risk } = featurePropertiesSchema.validateSync(input);
  await transaction.execute(
    'UPDATE feature SET name = ?, type = ?, lengthM = ?, heightM = ?, risk = ? WHERE id = ?',
    [name, type, lengthM, heightM, risk, input.id],
  );
  if (type !== stored?.type) {
    await recalculateMilestones(
      transaction,
      await listSessionDatesOfFeature(transaction, input.id),
    );
  }
}

/** Resolves to the previous placement. */
export async function updateFeaturePlacement(
  transaction: Transaction,
  { id, getChange }: PlacementUpdate,
): Promise<FeaturePlacement> {
  const stored = await transaction.selectOne<FeaturePlacement>(
    'SELECT x, y, rotation FROM feature WHERE id = ?',
    [id],
  );
  const { x, y, rotation } = featurePlacementSchema.validateSync({
    ...stored,
    ...getChange(stored),
  });
  await transaction.execute('UPDATE feature SET x = ?, y = ?, rotation = ? WHERE id = ?', [
    x,
    y,
    rotation,
    id,
  ]);
  return stored;
}

/** Takes the feature off the map and out of Quick log. Its attempts and all milestones remain. */
export async function retireFeature(transaction: Transaction, featureId: string): Promise<void> {
  await transaction.execute('UPDATE feature SET retiredAt = ? WHERE id = ? AND retiredAt IS NULL', [
    transaction.now,
    featureId,
  ]);
  await transaction.execute('DELETE FROM quickLogRow WHERE featureId = ?', [featureId]);
}

export async function restoreFeature(transaction: Transaction, featureId: string): Promise<void> {
  await transaction.execute(
    'UPDATE feature SET addedAt = ?, retiredAt = NULL WHERE id = ? AND retiredAt IS NOT NULL',
    [transaction.now, featureId],
  );
}

export async function deleteFeature(transaction: Transaction, featureId: string): Promise<void> {
  const affectedDates = await listSessionDatesOfFeature(transaction, featureId);
  await transaction.execute('DELETE FROM feature WHERE id = ?', [featureId]);
  await recalculateMilestones(transaction, affectedDates);
}
