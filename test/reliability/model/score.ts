import type { ModelAttempt } from './model';
import { listLandings } from './selectors';

export const BANDS = [
  { key: 'firstTurns', name: 'First Turns', floor: 0 },
  { key: 'parkRegular', name: 'Park Regular', floor: 20 },
  { key: 'styledRider', name: 'Styled Rider', floor: 40 },
  { key: 'ripper', name: 'Ripper', floor: 60 },
  { key: 'signature', name: 'Signature', floor: 80 },
];

/** 39.99999999999999 becomes 40. Unequal figures of a small logbook differ by far more than 1e-9. */
function removeFloatError(value: number) {
  return Number(value.toFixed(9));
}

function roundHalfUp(value: number, rounding: number) {
  return Math.round(removeFloatError(value * 10 ** rounding)) / 10 ** rounding;
}

export function countLandedTricks(attempts: ModelAttempt[]) {
  return new Set(listLandings(attempts).map((attempt) => attempt.trick)).size;
}

export function calculateScore(attempts: ModelAttempt[]) {
  if (attempts.length === 0) return 0;
  const landedTypes = new Set(listLandings(attempts).map((attempt) => attempt.feature.type));
  const difficultySum = attempts.reduce((sum, attempt) => sum + attempt.trick.difficulty, 0);

  const spread = Math.min(1, countLandedTricks(attempts) / 20) * 40;
  const typeRange = (landedTypes.size / 7) * 30;
  const difficulty = ((difficultySum / attempts.length - 1) / 4) * 30;
  return removeFloatError(spread + typeRange + difficulty);
}

export function describeScore(attempts: ModelAttempt[], rounding: number) {
  const score = calculateScore(attempts);
  const bandIndex = BANDS.findLastIndex((band) => score >= band.floor);
  const [band, nextBand] = BANDS.slice(bandIndex);
  if (!nextBand) {
    return { band, scoreLabel: String(roundHalfUp(score, rounding)), gaugeLabel: 'Top band' };
  }

  const shownScore = roundHalfUp(Math.min(score, nextBand.floor - 10 ** -rounding), rounding);
  const distance = removeFloatError(nextBand.floor - shownScore);
  return {
    band,
    scoreLabel: String(shownScore),
    gaugeLabel: `${distance} ${distance === 1 ? 'point' : 'points'} to ${nextBand.name}`,
  };
}

export function formatPercentage(count: number, totalCount: number, rounding: number) {
  if (count === 0) return '0%';
  if (count === totalCount) return '100%';
  const displayStep = 10 ** -rounding;
  const percentage = Math.min(Math.max((100 * count) / totalCount, displayStep), 100 - displayStep);
  return `${roundHalfUp(percentage, rounding)}%`;
}
