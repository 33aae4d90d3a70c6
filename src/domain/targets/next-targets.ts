import type { TrickSelection } from '../model';
import { createSeasonTally, type SeasonTotals } from '../season-tally';
import { listCandidateTricks, type TrickHistory } from './candidate-tricks';
import { calculateScoreChange, type ScoreChange } from './score-change';
import { explainCandidate } from './target-explanation';
import { calculateRiderLevel, isFeatureAllowed, isTrickAllowed } from './target-limits';
import { type Candidate, rankCandidates, type TargetFeature } from './target-ranking';

const MAX_TARGET_COUNT = 5;

export type Target = {
  trick: TrickSelection;
  feature: TargetFeature;
  explanation: string;
  scoreChange: ScoreChange;
};

export type NoTargetsCause = 'noFeatures' | 'noAllowedFeature' | 'noAllowedTrick';

/** `emptyCause` is null exactly when there are targets. */
type TargetSelection = { targets: Target[]; emptyCause: NoTargetsCause | null };

/** A trick appears once, as do an unlanded feature type and a family of new tricks. */
function isDuplicate(first: Candidate, second: Candidate): boolean {
  if (first.trick === second.trick) return true;
  if (first.reason !== second.reason) return false;
  if (first.reason === 'unlandedType') return first.feature.type === second.feature.type;
  return (
    first.reason === 'newTrick' &&
    first.trick.catalogueTrick?.family === second.trick.catalogueTrick?.family
  );
}

/** Takes the best remaining candidate of each list in turn, so that the reasons vary. */
function selectRoundRobin(candidateLists: Candidate[][]): Candidate[] {
  const selected: Candidate[] = [];
  for (let round = 0; round < MAX_TARGET_COUNT; round += 1) {
    for (const candidates of candidateLists) {
      const next = candidates.find(
        (candidate) => !selected.some((other) => isDuplicate(candidate, other)),
      );
      if (next) selected.push(next);
    }
  }
  return selected.slice(0, MAX_TARGET_COUNT);
}

/** `mapFeatures` are the features on the map of the spot that the targets are for. */
export function selectTargets(
  riderTricks: TrickHistory[],
  mapFeatures: TargetFeature[],
  seasonTotals: SeasonTotals,
): TargetSelection {
  if (mapFeatures.length === 0) return { targets: [], emptyCause: 'noFeatures' };
  const level = calculateRiderLevel(riderTricks);
  const features = mapFeatures.filter((feature) => isFeatureAllowed(feature, level));
  if (features.length === 0) return { targets: [], emptyCause: 'noAllowedFeature' };

  const tricks = listCandidateTricks(riderTricks).filter((trick) => isTrickAllowed(trick, level));
  const candidateLists = rankCandidates(tricks, features, level, createSeasonTally(seasonTotals));
  const targets = selectRoundRobin(candidateLists).map((candidate) => {
    const { trick, feature } = candidate;
    return {
      trick: { id: trick.id, name: trick.name, difficulty: trick.difficulty },
      feature,
      explanation: explainCandidate(candidate),
      scoreChange: calculateScoreChange(seasonTotals, trick, feature),
    };
  });
  return { targets, emptyCause: targets.length === 0 ? 'noAllowedTrick' : null };
}
