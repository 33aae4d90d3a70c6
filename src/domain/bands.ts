import { formatSteps, type Fraction, roundToSteps } from './fraction';
import type { Rounding } from './model';

/** In ascending order. A band runs from its `floor` up to, and excluding, the next band's. */
export const BANDS = [
  { key: 'firstTurns', name: 'First Turns', floor: 0 },
  { key: 'parkRegular', name: 'Park Regular', floor: 20 },
  { key: 'styledRider', name: 'Styled Rider', floor: 40 },
  { key: 'ripper', name: 'Ripper', floor: 60 },
  { key: 'signature', name: 'Signature', floor: 80 },
] as const;

export const BAND_WIDTH = 20;

export type Band = (typeof BANDS)[number];

export type BandProgress = {
  band: Band;
  scoreLabel: string;
  gaugeLabel: string;
  /** In [0, 1]. */
  gaugeFill: number;
};

export function hasReachedBand(score: Fraction, band: Band): boolean {
  return score.numerator >= band.floor * score.denominator;
}

function findNextBand(score: Fraction): Band | undefined {
  return BANDS.find((band) => !hasReachedBand(score, band));
}

/** The score in display steps. It stays one step below a band that `score` has not reached. */
export function roundScoreToSteps(score: Fraction, rounding: Rounding): number {
  const stepCount = roundToSteps(score, rounding);
  const nextBand = findNextBand(score);
  return nextBand ? Math.min(stepCount, nextBand.floor * 10 ** rounding - 1) : stepCount;
}

export function calculateBandProgress(score: Fraction, rounding: Rounding): BandProgress {
  const band = BANDS.findLast((candidate) => hasReachedBand(score, candidate)) ?? BANDS[0];
  const nextBand = findNextBand(score);
  const stepCount = roundScoreToSteps(score, rounding);
  const scoreLabel = formatSteps(stepCount, rounding);
  if (!nextBand) return { band, scoreLabel, gaugeLabel: 'Top band', gaugeFill: 1 };

  const remainingPoints = formatSteps(nextBand.floor * 10 ** rounding - stepCount, rounding);
  const unit = remainingPoints === '1' ? 'point' : 'points';
  return {
    band,
    scoreLabel,
    gaugeLabel: `${remainingPoints} ${unit} to ${nextBand.name}`,
    gaugeFill: (score.numerator / score.denominator - band.floor) / BAND_WIDTH,
  };
}
