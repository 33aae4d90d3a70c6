import type { IsoDate } from '../../../src/domain/model';
import type {
  Model,
  ModelAttempt,
  ModelFeature,
  ModelRow,
  ModelSession,
  ModelSpot,
  ModelTrick,
} from './model';

export function getSeasonYear(model: Model, date: IsoDate) {
  const [year, month] = date.split('-').map(Number);
  return month < model.preferences.seasonStartMonth ? year - 1 : year;
}

/** The current season and every season with a session, in ascending order. */
export function listSeasonYears(model: Model) {
  const dates = [model.today, ...model.sessions.map((session) => session.date)];
  return [...new Set(dates.sort().map((date) => getSeasonYear(model, date)))];
}

/** By date, then by creation. */
export function listSessions(model: Model) {
  return model.sessions.toSorted((first, second) => first.date.localeCompare(second.date));
}

export function listSeasonSessions(model: Model, seasonYear: number) {
  return listSessions(model).filter(({ date }) => getSeasonYear(model, date) === seasonYear);
}

export function listTodaysSessions(model: Model, spot: ModelSpot) {
  return model.sessions.filter((session) => session.spot === spot && session.date === model.today);
}

export function listAttempts(sessions: ModelSession[]) {
  return sessions.flatMap((session) => session.attempts);
}

export function listLandings(attempts: ModelAttempt[]) {
  return attempts.filter((attempt) => attempt.landed);
}

export function filterByTrick(attempts: ModelAttempt[], trick: ModelTrick) {
  return attempts.filter((attempt) => attempt.trick === trick);
}

export function filterByFeature(attempts: ModelAttempt[], feature: ModelFeature) {
  return attempts.filter((attempt) => attempt.feature === feature);
}

export function countAttempts(attempts: ModelAttempt[]) {
  return { attemptCount: attempts.length, landingCount: listLandings(attempts).length };
}

/** Includes retired features. */
export function listSpotFeatures(model: Model, spot: ModelSpot) {
  return model.features.filter((feature) => feature.spot === spot);
}

export function isOnMap(feature: ModelFeature, step: number) {
  return feature.addedStep <= step && step < feature.retiredStep;
}

/** Covered features have one of `attempts`. Uncovered ones have none and are on the map at `step`. */
export function splitByCoverage(features: ModelFeature[], attempts: ModelAttempt[], step: number) {
  const covered = features.filter((feature) => filterByFeature(attempts, feature).length > 0);
  const uncovered = features.filter(
    (feature) => isOnMap(feature, step) && !covered.includes(feature),
  );
  return { covered, uncovered };
}

export function hasQuickLogRow(model: Model, { feature, trick }: ModelRow) {
  return model.quickLogRows.some((row) => row.feature === feature && row.trick === trick);
}

/** From the top of the map to the bottom. */
export function listQuickLogRows(model: Model, spot: ModelSpot) {
  return listSpotFeatures(model, spot)
    .sort((first, second) => first.y - second.y)
    .flatMap((feature) => model.quickLogRows.filter((row) => row.feature === feature));
}

const nameCollator = new Intl.Collator('en', { numeric: true });

export function compareByName(first: { name: string }, second: { name: string }) {
  return nameCollator.compare(first.name, second.name);
}
