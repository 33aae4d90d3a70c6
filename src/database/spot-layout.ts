import type { SpotLayout } from '../domain/logbook';
import type { Spot } from '../domain/model';
import { createFeature } from './features';
import { createSpot } from './spots';
import type { Reader, Transaction } from './transaction';

/** Excludes retired features. */
export async function getSpotLayout(reader: Reader, spotId: string): Promise<SpotLayout> {
  const { name } = await reader.selectOne<Pick<Spot, 'name'>>(
    'SELECT name FROM spot WHERE id = ?',
    [spotId],
  );
  return {
    name,
    features: await reader.selectAll(
      `SELECT name, type, risk, lengthM, heightM, x, y, rotation FROM feature
       WHERE spotId = ? AND retiredAt IS NULL ORDER BY y, x`,
      [spotId],
    ),
  };
}

/** Returns the id of the new spot. */
export async function createSpotFromLayout(
  transaction: Transaction,
  layout: SpotLayout,
): Promise<string> {
  const spotId = await createSpot(transaction, { name: layout.name });
  for (const { x, y, rotation, ...properties } of layout.features) {
    await createFeature(transaction, { ...properties, spotId, placement: { x, y, rotation } });
  }
  return spotId;
}
