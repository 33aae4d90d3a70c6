import type { Feature, IsoTimestamp, Spot } from './model';

export type CoverageFeature = Pick<Feature, 'id' | 'type' | 'addedAt' | 'retiredAt'>;

export type Coverage = { coveredCount: number; totalCount: number };

export type SeasonCoverage = { features: Coverage; types: Coverage };

export type SpotSeasonCoverage = Pick<Spot, 'id' | 'name'> & SeasonCoverage;

function isOnMap(feature: CoverageFeature, instant: IsoTimestamp): boolean {
  return feature.addedAt <= instant && (feature.retiredAt === null || instant < feature.retiredAt);
}

function countTypes(features: CoverageFeature[]): number {
  return new Set(features.map((feature) => feature.type)).size;
}

/**
 * One spot's coverage in a season, by feature and by feature type. An attempted feature counts
 * even when retired; any other counts only if it was on the map at `instant`.
 */
export function calculateSeasonCoverage(
  spotFeatures: CoverageFeature[],
  attemptedFeatureIds: ReadonlySet<string>,
  instant: IsoTimestamp,
): SeasonCoverage {
  const isAttempted = (feature: CoverageFeature): boolean => attemptedFeatureIds.has(feature.id);
  const covered = spotFeatures.filter(isAttempted);
  const counted = spotFeatures.filter(
    (feature) => isAttempted(feature) || isOnMap(feature, instant),
  );
  return {
    features: { coveredCount: covered.length, totalCount: counted.length },
    types: { coveredCount: countTypes(covered), totalCount: countTypes(counted) },
  };
}

export function isCoverageComplete({ coveredCount, totalCount }: Coverage): boolean {
  return totalCount > 0 && coveredCount === totalCount;
}
