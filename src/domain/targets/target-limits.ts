import { type Feature, FEATURE_TYPES, type FeatureType, RISKS } from '../model';
import { isLandedConsistently } from '../season-tally';
import type { CandidateTrick, TrickHistory } from './candidate-tricks';

type RatedFeature = Pick<Feature, 'type' | 'risk'>;

/** Risk indexes are positions in `RISKS`. `NO_LANDING` is one below the lowest. */
const NO_LANDING = -1;
const LOW_RISK = RISKS.indexOf('low');
const MEDIUM_RISK = RISKS.indexOf('medium');
const HIGH_RISK = RISKS.indexOf('high');

/** From this difficulty, a trick may need the air time or length of a high-risk feature. */
export const MIN_ADVANCED_DIFFICULTY = 4;

export type RiderLevel = {
  /** The difficulty of the hardest consistently landed trick; 0 without one. */
  difficulty: number;
  /** The highest risk index with a landing, for each type that has one. */
  landedRiskByType: Map<FeatureType, number>;
};

function getLandedRisk(trick: TrickHistory, type: FeatureType): number {
  return trick.resultsByType[type]?.landedRisk ?? NO_LANDING;
}

export function calculateRiderLevel(tricks: TrickHistory[]): RiderLevel {
  const landedRiskByType = new Map<FeatureType, number>();
  for (const type of FEATURE_TYPES) {
    const landedRisk = Math.max(NO_LANDING, ...tricks.map((trick) => getLandedRisk(trick, type)));
    if (landedRisk !== NO_LANDING) landedRiskByType.set(type, landedRisk);
  }
  return {
    difficulty: Math.max(
      0,
      ...tricks.filter(isLandedConsistently).map((trick) => trick.difficulty),
    ),
    landedRiskByType,
  };
}

/** Landed consistently, landed this season and not slipping. */
function isReliable(trick: TrickHistory): boolean {
  return (
    isLandedConsistently(trick) && trick.seasonCounts.landingCount > 0 && trick.trend !== 'slipping'
  );
}

/** The limits that depend on the trick alone. */
export function isTrickAllowed(trick: CandidateTrick, level: RiderLevel): boolean {
  const maxDifficulty = level.difficulty + 1;
  if (trick.difficulty > maxDifficulty) return false;
  if (!trick.catalogueTrick) return true;
  if (trick.catalogueTrick.family === 'flip') return isReliable(trick);
  if (trick.landingCount > 0) return true;
  // The rider's own rating of a trick that was never landed can be too low.
  return trick.catalogueTrick.difficulty <= maxDifficulty && trick.prerequisites.every(isReliable);
}

/** The limits that depend on the feature alone. */
export function isFeatureAllowed(feature: RatedFeature, level: RiderLevel): boolean {
  const risk = RISKS.indexOf(feature.risk);
  const landedRisk = level.landedRiskByType.get(feature.type);
  if (landedRisk !== undefined) return risk <= landedRisk + 1;
  const hasMediumLanding = Math.max(...level.landedRiskByType.values()) >= MEDIUM_RISK;
  return risk <= (hasMediumLanding ? MEDIUM_RISK : LOW_RISK);
}

/** A catalogue trick moves to a type after a prerequisite: a rail's boardslide follows its 50-50. */
function suitsType(trick: CandidateTrick, type: FeatureType): boolean {
  if (trick.resultsByType[type]) return true;
  if (!trick.catalogueTrick?.featureTypes.includes(type)) return false;
  return (
    trick.prerequisites.length === 0 ||
    trick.prerequisites.some((prerequisite) => getLandedRisk(prerequisite, type) !== NO_LANDING)
  );
}

/** The highest risk index for `trick` on `type`. */
function getMaxRisk(trick: CandidateTrick, type: FeatureType, level: RiderLevel): number {
  const landedRisk = getLandedRisk(trick, type);
  if (landedRisk === NO_LANDING) {
    const firstLandingRisk = trick.difficulty >= MIN_ADVANCED_DIFFICULTY ? HIGH_RISK : MEDIUM_RISK;
    return Math.min(firstLandingRisk, level.landedRiskByType.get(type) ?? MEDIUM_RISK);
  }
  const consistentRisk = trick.resultsByType[type]?.consistentRisk;
  const canStepUp = isReliable(trick) && consistentRisk === landedRisk && landedRisk < HIGH_RISK;
  return canStepUp ? landedRisk + 1 : landedRisk;
}

/** The limits on pairing an allowed trick with an allowed feature. */
export function isPairAllowed(
  trick: CandidateTrick,
  { type, risk }: RatedFeature,
  level: RiderLevel,
): boolean {
  return suitsType(trick, type) && RISKS.indexOf(risk) <= getMaxRisk(trick, type, level);
}
