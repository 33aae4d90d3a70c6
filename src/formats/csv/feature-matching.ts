import { getOrInsert, groupBy, memoize } from '../../domain/collections';
import { FEATURE_TYPE_LABELS } from '../../domain/labels';
import type { Feature, FeatureType } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import { createName } from './cells';
import type { SessionRow } from './session-rows';

/** What is known about one feature name at one spot. */
type FeatureMatch = {
  /** The file's first spelling. */
  name: string;
  /** Those on the map come first. */
  storedFeatures: Feature[];
  /** The types that a row without `feature_type` can mean. */
  types: Set<FeatureType>;
};

export const UNKNOWN_FEATURE_NAME = 'Unknown feature';

function createMatch(name: string, storedFeatures: Feature[] = []): FeatureMatch {
  const onMap = storedFeatures.filter((feature) => feature.retiredAt === null);
  const retired = storedFeatures.filter((feature) => feature.retiredAt !== null);
  const types = (onMap.length > 0 ? onMap : retired).map((feature) => feature.type);
  return { name, storedFeatures: [...onMap, ...retired], types: new Set(types) };
}

/** The returned function gives the same object for all rows with one spot and feature name. */
export function createFeatureMatcher(
  rows: SessionRow[],
  storedFeatures: Feature[],
): (row: SessionRow) => FeatureMatch {
  const storedByKey = groupBy(
    storedFeatures,
    ({ spotId, name }) => `${spotId} ${createNameKey(name)}`,
  );
  const matchesBySpot = new Map<string, Map<string, FeatureMatch>>();
  const getDefaultName = memoize((type: FeatureType | null | undefined) =>
    createName(type ? FEATURE_TYPE_LABELS[type] : UNKNOWN_FEATURE_NAME),
  );

  function matchFeature({ attempt, spotName, matchingSpots }: SessionRow): FeatureMatch {
    const name = attempt?.feature ?? getDefaultName(attempt?.featureType);
    const matches = getOrInsert(matchesBySpot, spotName.key, () => new Map<string, FeatureMatch>());
    return getOrInsert(matches, name.key, () => {
      const [spot] = matchingSpots;
      return createMatch(name.text, spot && storedByKey.get(`${spot.id} ${name.key}`));
    });
  }

  for (const row of rows) {
    if (!row.attempt) continue;
    const { types } = matchFeature(row);
    if (row.attempt.featureType) types.add(row.attempt.featureType);
  }
  return matchFeature;
}
