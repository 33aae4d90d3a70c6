import { formatFraction } from '../fraction';
import type { Feature, Rounding, TrickSelection } from '../model';
import {
  addFeatureAttempt,
  addTrickAttempts,
  createSeasonTally,
  getScoreInputs,
  type SeasonTotals,
} from '../season-tally';
import { calculateStyleScore } from '../style-score';

/** An exact number of points. Unlike in a `Fraction`, `numerator` can be negative. */
export type ScoreChange = { numerator: number; denominator: number };

/** The change in the season's style score from one more landing of `trick` on `feature`. */
export function calculateScoreChange(
  seasonTotals: SeasonTotals,
  { id, difficulty }: TrickSelection,
  feature: Pick<Feature, 'id' | 'type'>,
): ScoreChange {
  const tally = createSeasonTally(seasonTotals);
  const before = calculateStyleScore(getScoreInputs(tally)).total;
  addTrickAttempts(
    tally,
    { id: id ?? 'unsaved', difficulty },
    { attemptCount: 1, landingCount: 1 },
  );
  addFeatureAttempt(tally, feature, true);
  const after = calculateStyleScore(getScoreInputs(tally)).total;
  return {
    numerator: after.numerator * before.denominator - before.numerator * after.denominator,
    denominator: after.denominator * before.denominator,
  };
}

/** "+6.3" or "−0.2". A change that rounds to zero is "±0". */
export function formatScoreChange(
  { numerator, denominator }: ScoreChange,
  rounding: Rounding,
): string {
  const magnitude = formatFraction({ numerator: Math.abs(numerator), denominator }, rounding);
  if (magnitude === '0') return '±0';
  return `${numerator < 0 ? '−' : '+'}${magnitude}`;
}
