import type { CoverageFeature } from './coverage';
import type { AttemptCounts, Feature, FeatureType, Trick } from './model';
import type { ScoreInputs } from './style-score';

type ScoredTrick = Pick<Trick, 'id' | 'difficulty'>;

/** Every trick and a season's features, each with the aggregates of its attempts in a date range. */
export type SeasonTotals = {
  tricks: (ScoredTrick & AttemptCounts)[];
  features: (CoverageFeature & { spotId: string; isAttempted: boolean; isLanded: boolean })[];
};

/** The mutable accumulator that the style score and the milestones are read from. */
export type SeasonTally = {
  attemptCount: number;
  difficultySum: number;
  countsByTrickId: Map<string, AttemptCounts>;
  landedTrickIds: Set<string>;
  signatureTrickIds: Set<string>;
  attemptedFeatureIds: Set<string>;
  landedTypes: Set<FeatureType>;
};

export const CONSISTENCY_LIMITS = { minAttemptCount: 4, minLandRate: 0.5 };

export function isLandedConsistently({ attemptCount, landingCount }: AttemptCounts): boolean {
  const { minAttemptCount, minLandRate } = CONSISTENCY_LIMITS;
  return attemptCount >= minAttemptCount && landingCount >= minLandRate * attemptCount;
}

export function addTrickAttempts(
  tally: SeasonTally,
  trick: ScoredTrick,
  added: AttemptCounts,
): void {
  const counts = tally.countsByTrickId.get(trick.id) ?? { attemptCount: 0, landingCount: 0 };
  counts.attemptCount += added.attemptCount;
  counts.landingCount += added.landingCount;
  tally.countsByTrickId.set(trick.id, counts);

  tally.attemptCount += added.attemptCount;
  tally.difficultySum += added.attemptCount * trick.difficulty;
  if (counts.landingCount > 0) tally.landedTrickIds.add(trick.id);
  if (trick.difficulty === 5 && isLandedConsistently(counts)) tally.signatureTrickIds.add(trick.id);
  else tally.signatureTrickIds.delete(trick.id);
}

export function addFeatureAttempt(
  tally: SeasonTally,
  feature: Pick<Feature, 'id' | 'type'>,
  landed: boolean,
): void {
  tally.attemptedFeatureIds.add(feature.id);
  if (landed) tally.landedTypes.add(feature.type);
}

export function createSeasonTally(totals: SeasonTotals): SeasonTally {
  const tally: SeasonTally = {
    attemptCount: 0,
    difficultySum: 0,
    countsByTrickId: new Map(),
    landedTrickIds: new Set(),
    signatureTrickIds: new Set(),
    attemptedFeatureIds: new Set(),
    landedTypes: new Set(),
  };
  for (const trick of totals.tricks) addTrickAttempts(tally, trick, trick);
  for (const feature of totals.features) {
    if (feature.isAttempted) addFeatureAttempt(tally, feature, feature.isLanded);
  }
  return tally;
}

export function getScoreInputs(tally: SeasonTally): ScoreInputs {
  return {
    landedTrickCount: tally.landedTrickIds.size,
    landedTypeCount: tally.landedTypes.size,
    difficultySum: tally.difficultySum,
    attemptCount: tally.attemptCount,
  };
}
