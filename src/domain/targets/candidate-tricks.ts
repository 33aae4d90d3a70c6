import {
  type CatalogueTrick,
  createSynonymKey,
  findCatalogueTrick,
  listUnusedCatalogueTricks,
} from '../catalogue/catalogue';
import type { AttemptCounts, Feature, TrickSelection } from '../model';
import type { TrickTrend } from '../trick-trend';

/** The all-time counts of one trick on one feature, which may be retired or at any spot. */
export type FeatureResult = AttemptCounts & Pick<Feature, 'type' | 'risk'> & { featureId: string };

/** A trick with its all-time counts and its counts in the current season. */
export type TrickHistory = TrickSelection &
  AttemptCounts & {
    trend: TrickTrend;
    recentLandingCount: number;
    seasonCounts: AttemptCounts;
    featureResults: FeatureResult[];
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
    featureResults: [],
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
