import type { TrickOptionsData } from '../domain/trick-options';
import { listFeatureTricks } from './feature-history';
import { findFeature } from './features';
import type { Reader } from './transaction';
import { listTricks } from './tricks';

export async function getTrickOptionsData(
  reader: Reader,
  featureId: string | null,
): Promise<TrickOptionsData> {
  const storedTricks = await listTricks(reader);
  const feature = featureId === null ? null : await findFeature(reader, featureId);
  if (!feature) return { storedTricks, feature: null };
  const featureTricks = await listFeatureTricks(reader, feature.id);
  return {
    storedTricks,
    feature: { type: feature.type, trickIds: featureTricks.map((trick) => trick.id) },
  };
}
