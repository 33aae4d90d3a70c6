import type { AttemptCounts, Rounding } from './model';

/** An exact ratio of two non-negative integers. */
export type Fraction = { numerator: number; denominator: number };

export const NO_VALUE_LABEL = '—';

/** Rounds half-up to a whole number of display steps: 1 at rounding 0, 0.1 at rounding 1. */
export function roundToSteps({ numerator, denominator }: Fraction, rounding: Rounding): number {
  return Math.floor((2 * numerator * 10 ** rounding + denominator) / (2 * denominator));
}

export function formatSteps(stepCount: number, rounding: Rounding): string {
  return String(stepCount / 10 ** rounding);
}

export function formatFraction(fraction: Fraction, rounding: Rounding): string {
  return formatSteps(roundToSteps(fraction, rounding), rounding);
}

/** "0%" and "100%" are reserved for exact values. A `totalCount` of 0 gives "0%". */
export function formatPercentage(count: number, totalCount: number, rounding: Rounding): string {
  if (count === 0) return '0%';
  if (count === totalCount) return '100%';
  const stepCount = roundToSteps({ numerator: 100 * count, denominator: totalCount }, rounding);
  const maxStepCount = 100 * 10 ** rounding - 1;
  return `${formatSteps(Math.min(Math.max(stepCount, 1), maxStepCount), rounding)}%`;
}

export function formatLandRate(counts: AttemptCounts, rounding: Rounding): string {
  if (counts.attemptCount === 0) return NO_VALUE_LABEL;
  return formatPercentage(counts.landingCount, counts.attemptCount, rounding);
}
