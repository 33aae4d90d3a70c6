import type { Model, ModelAttempt, ModelFeature } from './model';
import { describeScore, formatPercentage } from './score';
import {
  compareByName,
  countAttempts,
  filterByTrick,
  getSeasonYear,
  listAttempts,
  listSeasonSessions,
  listSpotFeatures,
  splitByCoverage,
} from './selectors';

function countTypes(features: ModelFeature[]) {
  return new Set(features.map((feature) => feature.type)).size;
}

export function listSeasonCoverage(model: Model, seasonYear: number) {
  const attempts = listAttempts(listSeasonSessions(model, seasonYear));
  const isPastSeason = seasonYear < getSeasonYear(model, model.today);
  return model.spots.toSorted(compareByName).map((spot) => {
    const lastAttempt = attempts.findLast((attempt) => attempt.feature.spot === spot);
    const step = isPastSeason && lastAttempt ? lastAttempt.step : model.step;
    const { covered, uncovered } = splitByCoverage(listSpotFeatures(model, spot), attempts, step);
    const counted = [...covered, ...uncovered];
    return {
      name: spot.name,
      features: { coveredCount: covered.length, totalCount: counted.length },
      types: { coveredCount: countTypes(covered), totalCount: countTypes(counted) },
    };
  });
}

function listTopTricks(model: Model, attempts: ModelAttempt[]) {
  return model.tricks
    .map((trick) => ({ ...trick, ...countAttempts(filterByTrick(attempts, trick)) }))
    .filter((trick) => trick.attemptCount >= 3)
    .sort(
      (first, second) =>
        second.landingCount / second.attemptCount - first.landingCount / first.attemptCount ||
        second.attemptCount - first.attemptCount ||
        compareByName(first, second),
    )
    .slice(0, 5);
}

/** The lines of the summary that give its totals, top tricks and coverage. */
export function listSummaryLines(model: Model, seasonYear: number) {
  const { rounding } = model.preferences;
  const sessions = listSeasonSessions(model, seasonYear);
  const attempts = listAttempts(sessions);
  const { attemptCount, landingCount } = countAttempts(attempts);
  const { band, scoreLabel } = describeScore(attempts, rounding);
  const formatShare = (count: number, totalCount: number) =>
    `${formatPercentage(count, totalCount, rounding)} (${count} of ${totalCount})`;

  return [
    `Sessions: ${sessions.length}`,
    `Attempts: ${attemptCount}`,
    `Land rate: ${attemptCount > 0 ? formatPercentage(landingCount, attemptCount, rounding) : '—'}`,
    `Style: ${band.name}, ${scoreLabel} of 100`,
    ...listTopTricks(model, attempts).map(
      (trick, index) =>
        `${index + 1}. ${trick.name}: ${formatShare(trick.landingCount, trick.attemptCount)}`,
    ),
    ...listSeasonCoverage(model, seasonYear).map(
      ({ name, features: { coveredCount, totalCount } }) =>
        `• ${name}: ${coveredCount > 0 ? formatShare(coveredCount, totalCount) : '0%'}`,
    ),
  ];
}
