import { calculateBandProgress } from './bands';
import { formatSteps, type Fraction } from './fraction';
import type { Rounding } from './model';

/** "Up 4.2 from 41.4 in 2025–26". The difference is that of the two displayed scores. */
export function formatScoreComparison(
  score: Fraction,
  previous: { score: Fraction; seasonLabel: string },
  rounding: Rounding,
): string {
  const { scoreLabel } = calculateBandProgress(score, rounding);
  const previousScoreLabel = calculateBandProgress(previous.score, rounding).scoreLabel;
  const stepCount = Math.round((Number(scoreLabel) - Number(previousScoreLabel)) * 10 ** rounding);
  const baseline = `${previousScoreLabel} in ${previous.seasonLabel}`;
  if (stepCount === 0) return `Level with ${baseline}`;
  const direction = stepCount > 0 ? 'Up' : 'Down';
  return `${direction} ${formatSteps(Math.abs(stepCount), rounding)} from ${baseline}`;
}
