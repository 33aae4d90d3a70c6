import {
  type CatalogueTrick,
  createSynonymKey,
  findCatalogueTrick,
  listUnusedCatalogueTricks,
} from '../catalogue/catalogue';
import type { AttemptCounts, FeatureType, TrickSelection } from '../model';
import type { TrickTrend } from '../trick-trend';

/**
 * One trick's all-time results on one feature type, at every spot and on retired features too.
 * Each value is the highest index in `RISKS` among the features that qualify; null without one.
 */
export type TypeResult = { landedRisk: number | null; consistentRisk: number | null };

/** A trick with its all-time counts and its counts in the current season. */
export type TrickHistory = TrickSelection &
  AttemptCounts & {
    trend: TrickTrend;
    recentLandingCount: number;
    seasonCounts: AttemptCounts;
    /** Has the types that the trick was attempted on. */
    resultsByType: Partial<Record<FeatureType, TypeResult>>;
    /** The features on the map of the targets' spot that the trick was landed on. */
    landedFeatureIds: string[];
  };

export type CandidateTrick = TrickHistory & {
  catalogueTrick: CatalogueTrick | undefined;
  prerequisites: TrickHistory[];
};

function createEmptyHistory({ name, difficulty }: CatalogueTrick): TrickHistory {
  const counts = { attemptCount: 0, landingCount: 0 };
  return {
    id: null,
    name,
    difficulty,
    ...counts,
    trend: 'new',
    recentLandingCount: 0,
    seasonCounts: counts,
    resultsByType: {},
    landedFeatureIds: [],
  };
}

/**
 * Keeps one trick of each set of synonyms: the one with the most landings this season, then
 * all-time. Targeting another would promise spread points for a second name of the same trick.
 */
function indexBySynonymKey(tricks: TrickHistory[]): Map<string, TrickHistory> {
  const ascendingTricks = [...tricks].sort(
    (first, second) =>
      first.seasonCounts.landingCount - second.seasonCounts.landingCount ||
      first.landingCount - second.landingCount,
  );
  return new Map(ascendingTricks.map((trick) => [createSynonymKey(trick.name), trick]));
}

/** The rider's tricks and the rest of the catalogue, with their prerequisites resolved. */
export function listCandidateTricks(riderTricks: TrickHistory[]): CandidateTrick[] {
  const tricksBySynonymKey = indexBySynonymKey([
    ...riderTricks,
    ...listUnusedCatalogueTricks(riderTricks).map(createEmptyHistory),
  ]);
  return [...tricksBySynonymKey.values()].map((trick) => {
    const catalogueTrick = findCatalogueTrick(trick.name);
    const prerequisites = (catalogueTrick?.prerequisites ?? []).flatMap(
      (name) => tricksBySynonymKey.get(createSynonymKey(name)) ?? [],
    );
    return { ...trick, catalogueTrick, prerequisites };
  });
}
