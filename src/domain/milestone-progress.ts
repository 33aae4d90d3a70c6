import { BANDS, roundScoreToSteps } from './bands';
import { type Coverage, isCoverageComplete, type SpotSeasonCoverage } from './coverage';
import { MILESTONE_TRICK_COUNT, type MilestoneKey } from './milestones';
import type { Rounding } from './model';
import type { SeasonReport } from './season-report';
import { calculateStyleScore } from './style-score';

/** A `target` of 0 means that there is nothing to count yet. */
type MilestoneProgress = { value: number; target: number; description: string };

function calculateCoverageRatio({ coveredCount, totalCount }: Coverage): number {
  return coveredCount / totalCount;
}

/** Any one spot earns a coverage milestone, so the progress is that of the best-covered spot. */
function calculateCoverageProgress(
  spots: SpotSeasonCoverage[],
  unit: 'types' | 'features',
): MilestoneProgress {
  const [spot] = spots
    .filter((candidate) => candidate[unit].totalCount > 0)
    .sort(
      (first, second) => calculateCoverageRatio(second[unit]) - calculateCoverageRatio(first[unit]),
    );
  if (!spot) return { value: 0, target: 0, description: 'Add features to a spot first' };

  const subject = unit === 'types' ? 'Feature types tried' : 'Features ridden';
  // Retiring a feature can complete the coverage, but only the next attempt earns the milestone.
  const description = isCoverageComplete(spot[unit])
    ? `Log one more attempt at ${spot.name}`
    : `${subject} at ${spot.name}`;
  return { value: spot[unit].coveredCount, target: spot[unit].totalCount, description };
}

function calculateScoreProgress(
  key: MilestoneKey,
  report: SeasonReport,
  rounding: Rounding,
): MilestoneProgress {
  const band = BANDS.find((candidate) => candidate.key === key);
  if (!band) throw new Error(`key ${key} is not the key of a band`);
  const stepCount = roundScoreToSteps(calculateStyleScore(report.scoreInputs).total, rounding);
  return { value: stepCount / 10 ** rounding, target: band.floor, description: 'Style score' };
}

/** The progress towards a milestone that the season has not achieved. */
export function calculateMilestoneProgress(
  key: MilestoneKey,
  report: SeasonReport,
  rounding: Rounding,
): MilestoneProgress {
  switch (key) {
    case 'firstLap':
    case 'firstTurns':
      return { value: 0, target: 1, description: 'Sessions logged' };
    case 'firstLanding':
      return { value: 0, target: 1, description: 'Attempts landed' };
    case 'fiveTricks':
      return {
        value: report.scoreInputs.landedTrickCount,
        target: MILESTONE_TRICK_COUNT,
        description: 'Different tricks landed',
      };
    case 'everyType':
      return calculateCoverageProgress(report.spots, 'types');
    case 'fullCoverage':
      return calculateCoverageProgress(report.spots, 'features');
    case 'parkRegular':
    case 'styledRider':
    case 'ripper':
    case 'signature':
      return calculateScoreProgress(key, report, rounding);
    case 'signatureBag':
      return {
        value: report.signatureTrickCount,
        target: MILESTONE_TRICK_COUNT,
        description: 'Difficulty 5 tricks at 50% or better over 4 or more attempts',
      };
  }
}
