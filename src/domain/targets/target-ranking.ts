import { CATALOGUE } from '../catalogue/catalogue';
import { type Feature, FEATURE_TYPES, RISKS } from '../model';
import type { SeasonTally } from '../season-tally';
import { compareByName } from '../text';
import type { CandidateTrick } from './candidate-tricks';
import { isPairAllowed, MIN_ADVANCED_DIFFICULTY, type RiderLevel } from './target-limits';

/** The hardest trick that is suggested for getting to know a feature. */
const MAX_INTRODUCTORY_DIFFICULTY = 2;

export type TargetFeature = Pick<Feature, 'id' | 'name' | 'type' | 'risk'>;

type TargetReason =
  'unlandedType' | 'slippingTrick' | 'newTrick' | 'unriddenFeature' | 'pastSeasonTrick';

export type Candidate = { reason: TargetReason; trick: CandidateTrick; feature: TargetFeature };

function getCatalogueIndex({ catalogueTrick }: CandidateTrick): number {
  return catalogueTrick ? CATALOGUE.indexOf(catalogueTrick) : CATALOGUE.length;
}

/** Easiest first. Independent of the id, so that storing a catalogue trick does not reorder it. */
function compareTricks(first: CandidateTrick, second: CandidateTrick): number {
  return (
    first.difficulty - second.difficulty ||
    second.landingCount - first.landingCount ||
    getCatalogueIndex(first) - getCatalogueIndex(second) ||
    compareByName(first, second)
  );
}

/** Lowest risk first. At equal risk a box precedes a rail, and a jump a pipe. */
function compareFeatures(first: TargetFeature, second: TargetFeature): number {
  return (
    RISKS.indexOf(first.risk) - RISKS.indexOf(second.risk) ||
    FEATURE_TYPES.indexOf(first.type) - FEATURE_TYPES.indexOf(second.type)
  );
}

/** Tricks that the rider is already attempting first, then those closest to the rider's level. */
function sortNewTricks(tricks: CandidateTrick[], level: RiderLevel): CandidateTrick[] {
  const getLevelDistance = (trick: CandidateTrick): number =>
    Math.abs(trick.difficulty - level.difficulty);
  return [...tricks].sort(
    (first, second) =>
      second.seasonCounts.attemptCount - first.seasonCounts.attemptCount ||
      getLevelDistance(first) - getLevelDistance(second),
  );
}

function hasRelatedLanding(trick: CandidateTrick, feature: TargetFeature): boolean {
  const relatedTricks = trick.landingCount > 0 ? [trick] : trick.prerequisites;
  return relatedTricks.some(({ landedFeatureIds }) => landedFeatureIds.includes(feature.id));
}

/**
 * The lowest risk among `sortedFeatures`, preferring a feature with a related landing. An advanced
 * trick needs air time, so it stays on such a jump even when there is a smaller one.
 */
function selectFeature(
  trick: CandidateTrick,
  sortedFeatures: TargetFeature[],
): TargetFeature | undefined {
  const [safestFeature] = sortedFeatures;
  const relatedFeature = sortedFeatures.find((feature) => hasRelatedLanding(trick, feature));
  const needsAirTime =
    relatedFeature?.type === 'jump' && trick.difficulty >= MIN_ADVANCED_DIFFICULTY;
  return needsAirTime || relatedFeature?.risk === safestFeature?.risk
    ? relatedFeature
    : safestFeature;
}

/** One list for each reason, in order of priority. Each list has its best candidate first. */
export function rankCandidates(
  allowedTricks: CandidateTrick[],
  allowedFeatures: TargetFeature[],
  level: RiderLevel,
  { landedTypes, attemptedFeatureIds }: SeasonTally,
): Candidate[][] {
  const tricks = [...allowedTricks].sort(compareTricks);
  const features = [...allowedFeatures].sort(compareFeatures);

  function pairWithEasiestTrick(feature: TargetFeature, reason: TargetReason): Candidate[] {
    const trick = tricks.find((option) => isPairAllowed(option, feature, level));
    return trick && trick.difficulty <= MAX_INTRODUCTORY_DIFFICULTY
      ? [{ reason, trick, feature }]
      : [];
  }

  function pairWithSafestFeature(trick: CandidateTrick, reason: TargetReason): Candidate[] {
    const options = features.filter(
      (option) => level.landedRiskByType.has(option.type) && isPairAllowed(trick, option, level),
    );
    const feature = selectFeature(trick, options);
    return feature ? [{ reason, trick, feature }] : [];
  }

  const unlandedTypeFeatures = features.filter(({ type }) => !landedTypes.has(type));
  const unriddenFeatures = features.filter(
    ({ id, type }) => landedTypes.has(type) && !attemptedFeatureIds.has(id),
  );
  const slippingTricks = tricks.filter(
    ({ trend, seasonCounts }) => trend === 'slipping' && seasonCounts.attemptCount > 0,
  );
  const newTricks = tricks.filter(({ landingCount }) => landingCount === 0);
  const pastSeasonTricks = tricks.filter(
    ({ landingCount, seasonCounts }) => landingCount > 0 && seasonCounts.landingCount === 0,
  );
  return [
    unlandedTypeFeatures.flatMap((feature) => pairWithEasiestTrick(feature, 'unlandedType')),
    slippingTricks.flatMap((trick) => pairWithSafestFeature(trick, 'slippingTrick')),
    pastSeasonTricks.flatMap((trick) => pairWithSafestFeature(trick, 'pastSeasonTrick')),
    sortNewTricks(newTricks, level).flatMap((trick) => pairWithSafestFeature(trick, 'newTrick')),
    unriddenFeatures.flatMap((feature) => pairWithEasiestTrick(feature, 'unriddenFeature')),
  ];
}
