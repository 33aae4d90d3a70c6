import { roundScoreToSteps } from './bands';
import { formatSteps, type Fraction } from './fraction';
import type { Rounding } from './model';

/** "Up 4.2 from 41.4 in 2025–26". The difference is that of the two displayed scores. */
export function formatScoreComparison(
  score: Fraction,
  previous: { score: Fraction; seasonLabel: string },
  rounding: Rounding,
): string {
  const previousSteps = roundScoreToSteps(previous.score, rounding);
  const differenceSteps = roundScoreToSteps(score, rounding) - previousSteps;
  const baseline = `${formatSteps(previousSteps, rounding)} in ${previous.seasonLabel}`;
  if (differenceSteps === 0) return `Level with ${baseline}`;
  if (score.numerator === 0) return `Score to beat: ${baseline}`;
  const direction = differenceSteps > 0 ? 'Up' : 'Down';
  return `${direction} ${formatSteps(Math.abs(differenceSteps), rounding)} from ${baseline}`;
}
