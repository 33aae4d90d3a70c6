import { FEATURE_TYPE_LABELS } from '../labels';
import type { FeatureType } from '../model';
import { formatCount } from '../text';
import { TREND_WINDOW_SIZE } from '../trick-trend';
import type { CandidateTrick } from './candidate-tricks';
import type { Candidate } from './target-ranking';

function explainUnlandedType(type: FeatureType): string {
  if (type === 'other') return 'A feature type you have not landed this season';
  return `No landing on a ${FEATURE_TYPE_LABELS[type].toLowerCase()} this season`;
}

function explainNewTrick({ attemptCount, prerequisites: [prerequisite] }: CandidateTrick): string {
  if (attemptCount > 0) return `Still to land, after ${formatCount(attemptCount, 'attempt')}`;
  if (!prerequisite) return 'A basic that other tricks build on';
  const suffix = prerequisite.trend === 'holding' ? ', which is holding' : '';
  return `Builds on your ${prerequisite.name}${suffix}`;
}

export function explainCandidate({ reason, trick, feature }: Candidate): string {
  switch (reason) {
    case 'unlandedType':
      return explainUnlandedType(feature.type);
    case 'slippingTrick':
      return `Slipping: ${trick.recentLandingCount} of your last ${TREND_WINDOW_SIZE} landed`;
    case 'pastSeasonTrick':
      return 'Landed before, but not yet this season';
    case 'newTrick':
      return explainNewTrick(trick);
    case 'unriddenFeature':
      return 'A feature you have not ridden this season';
  }
}
