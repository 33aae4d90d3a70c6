import type { IsoDate } from '../../../src/domain/model';
import type { Model, ModelAttempt, ModelSession } from './model';
import { BANDS, calculateScore, countLandedTricks } from './score';
import {
  countAttempts,
  filterByTrick,
  getSeasonYear,
  isOnMap,
  listLandings,
  listSeasonSessions,
  listSeasonYears,
  listSpotFeatures,
  splitByCoverage,
} from './selectors';

/** By milestone key, whether its condition holds. */
type Conditions = Record<string, boolean>;

export function listSignatureTricks(model: Model, attempts: ModelAttempt[]) {
  return model.tricks.filter((trick) => {
    const { attemptCount, landingCount } = countAttempts(filterByTrick(attempts, trick));
    return trick.difficulty === 5 && attemptCount >= 4 && landingCount / attemptCount >= 0.5;
  });
}

function checkAttemptConditions(model: Model, attempts: ModelAttempt[]): Conditions {
  const score = calculateScore(attempts);
  return {
    firstLanding: listLandings(attempts).length > 0,
    fiveTricks: countLandedTricks(attempts) >= 5,
    signatureBag: listSignatureTricks(model, attempts).length >= 5,
    ...Object.fromEntries(BANDS.map((band) => [band.key, score >= band.floor])),
  };
}

function checkCoverageConditions(
  model: Model,
  session: ModelSession,
  attempts: ModelAttempt[],
): Conditions {
  const lastAttempt = session.attempts.at(-1);
  if (!lastAttempt) return {};
  const features = listSpotFeatures(model, session.spot);
  const { covered, uncovered } = splitByCoverage(features, attempts, lastAttempt.step);
  return {
    fullCoverage: uncovered.length === 0,
    everyType: uncovered.every(({ type }) => covered.some((feature) => feature.type === type)),
  };
}

/** Every check that the rules make in the season, each from all the attempts up to it. */
function replaySeason(model: Model, seasonYear: number) {
  const checks: { date: IsoDate; conditions: Conditions }[] = [];
  const attempts: ModelAttempt[] = [];
  for (const session of listSeasonSessions(model, seasonYear)) {
    const { date } = session;
    checks.push({ date, conditions: { firstLap: true, firstTurns: true } });
    for (const attempt of session.attempts) {
      attempts.push(attempt);
      checks.push({ date, conditions: checkAttemptConditions(model, attempts) });
    }
    checks.push({ date, conditions: checkCoverageConditions(model, session, attempts) });
  }
  return checks;
}

/** Adds a record, or makes one earlier, for each condition that holds on or after `minDate`. */
function addRecords(model: Model, seasonYear: number, minDate = '') {
  const dates = (model.milestoneDates[seasonYear] ??= {});
  for (const { date, conditions } of replaySeason(model, seasonYear)) {
    for (const [key, isMet] of Object.entries(conditions)) {
      const isEarliest = dates[key] === undefined || date < dates[key];
      if (isMet && isEarliest && date >= minDate) dates[key] = date;
    }
  }
}

/** For data added on `date`, which never clears a record or makes it later. */
export function recordAddition(model: Model, date: IsoDate) {
  addRecords(model, getSeasonYear(model, date), date);
}

export function replaceRecords(model: Model, seasonYear: number) {
  delete model.milestoneDates[seasonYear];
  addRecords(model, seasonYear);
}

/** Everything that `replaySeason` reads. */
function serializeReplayInput(model: Model, seasonYear: number) {
  const sessions = listSeasonSessions(model, seasonYear).map(({ date, spot, attempts }) => ({
    date,
    attempts: attempts.map(({ id, trick, feature, landed }) => [
      id,
      trick.id,
      trick.difficulty,
      feature.id,
      feature.type,
      landed,
    ]),
    map: listSpotFeatures(model, spot)
      .filter((feature) => isOnMap(feature, attempts.at(-1)?.step ?? -1))
      .map(({ id, type }) => [id, type]),
  }));
  return JSON.stringify(sessions);
}

/** Applies a deletion or an edit, and replaces the records of each season whose input it changed. */
export function applyRevision(model: Model, revise: () => void) {
  const priorModel = structuredClone(model);
  revise();
  for (const year of new Set([...listSeasonYears(priorModel), ...listSeasonYears(model)])) {
    if (serializeReplayInput(model, year) !== serializeReplayInput(priorModel, year)) {
      replaceRecords(model, year);
    }
  }
}
