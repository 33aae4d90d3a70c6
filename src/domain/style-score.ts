import type { Fraction } from './fraction';
import { FEATURE_TYPES } from './model';

export const MAX_POINTS = { spread: 40, typeRange: 30, difficulty: 30 };

/** The number of distinct landed tricks that earns all the spread points. */
export const FULL_SPREAD_TRICK_COUNT = 20;

export type ScoreInputs = {
  landedTrickCount: number;
  landedTypeCount: number;
  /** The sum of the trick's difficulty over all attempts, landed or missed. */
  difficultySum: number;
  attemptCount: number;
};

export type StyleScore = {
  spread: Fraction;
  typeRange: Fraction;
  difficulty: Fraction;
  total: Fraction;
};

/**
 * Each part is a whole multiple of 1 / (14 × attemptCount), so the numerators are integers and
 * the total is exact. A floating-point sum can fall just below a band threshold that it equals.
 */
export function calculateStyleScore(inputs: ScoreInputs): StyleScore {
  const { landedTrickCount, landedTypeCount, difficultySum, attemptCount } = inputs;
  const attemptDivisor = Math.max(attemptCount, 1);
  const denominator = 14 * attemptDivisor;

  function calculatePart(value: number, maxValue: number, maxPoints: number): Fraction {
    return { numerator: (value * maxPoints * denominator) / maxValue, denominator };
  }

  const spread = calculatePart(
    Math.min(landedTrickCount, FULL_SPREAD_TRICK_COUNT),
    FULL_SPREAD_TRICK_COUNT,
    MAX_POINTS.spread,
  );
  const typeRange = calculatePart(landedTypeCount, FEATURE_TYPES.length, MAX_POINTS.typeRange);
  // (mean difficulty − 1) ÷ 4, with both operands multiplied by attemptCount.
  const difficulty = calculatePart(
    difficultySum - attemptCount,
    4 * attemptDivisor,
    MAX_POINTS.difficulty,
  );
  const numerator = spread.numerator + typeRange.numerator + difficulty.numerator;
  return { spread, typeRange, difficulty, total: { numerator, denominator } };
}
