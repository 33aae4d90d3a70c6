import { type Band, BANDS, hasReachedBand } from './bands';
import { createLookupById } from './collections';
import { calculateSeasonCoverage, isCoverageComplete, type SeasonCoverage } from './coverage';
import type { Attempt, IsoDate, IsoTimestamp } from './model';
import {
  addFeatureAttempt,
  addTrickAttempts,
  createSeasonTally,
  getScoreInputs,
  type SeasonTally,
  type SeasonTotals,
} from './season-tally';
import { calculateStyleScore } from './style-score';

/** In display order. A band's milestone has the band's key. */
export const MILESTONE_KEYS = [
  'firstLap',
  'firstTurns',
  'firstLanding',
  'fiveTricks',
  'parkRegular',
  'everyType',
  'fullCoverage',
  'styledRider',
  'ripper',
  'signature',
  'signatureBag',
] as const;

export type MilestoneKey = (typeof MILESTONE_KEYS)[number];

export type MilestoneRecord = { seasonStartYear: number; key: MilestoneKey; achievedAt: IsoDate };

/** The number of distinct tricks that `fiveTricks` and `signatureBag` each require. */
export const MILESTONE_TRICK_COUNT = 5;

export type ReplaySession = {
  date: IsoDate;
  spotId: string;
  attempts: Pick<Attempt, 'trickId' | 'featureId' | 'landed'>[];
  /** The `createdAt` of the last attempt; null without attempts. */
  lastAttemptAt: IsoTimestamp | null;
};

/** The milestones whose condition no attempt can undo, so that one check a session finds them. */
function listSessionMilestones(tally: SeasonTally, coverage: SeasonCoverage): MilestoneKey[] {
  const keys: MilestoneKey[] = [];
  if (tally.landedTrickIds.size > 0) keys.push('firstLanding');
  if (tally.landedTrickIds.size >= MILESTONE_TRICK_COUNT) keys.push('fiveTricks');
  if (isCoverageComplete(coverage.types)) keys.push('everyType');
  if (isCoverageComplete(coverage.features)) keys.push('fullCoverage');
  return keys;
}

/**
 * Replays `sessions` attempt by attempt, and maps each milestone to the date of the first of them
 * in which its condition holds. `priorTotals` aggregates the season's attempts before `sessions`.
 */
export function replayMilestones(
  priorTotals: SeasonTotals,
  sessions: ReplaySession[],
): Map<MilestoneKey, IsoDate> {
  const tally = createSeasonTally(priorTotals);
  const getTrick = createLookupById(priorTotals.tricks);
  const getFeature = createLookupById(priorTotals.features);
  const achievedDates = new Map<MilestoneKey, IsoDate>();
  const unreachedBands: Band[] = [...BANDS];

  function recordMilestones(keys: MilestoneKey[], date: IsoDate): void {
    for (const key of keys) {
      if (!achievedDates.has(key)) achievedDates.set(key, date);
    }
  }

  // The score and a land rate can fall again within a session, so this runs after every attempt.
  function recordAttemptMilestones(date: IsoDate): void {
    if (tally.signatureTrickIds.size >= MILESTONE_TRICK_COUNT) {
      recordMilestones(['signatureBag'], date);
    }
    const { total } = calculateStyleScore(getScoreInputs(tally));
    while (unreachedBands[0] && hasReachedBand(total, unreachedBands[0])) {
      recordMilestones([unreachedBands[0].key], date);
      unreachedBands.shift();
    }
  }

  for (const { date, spotId, attempts, lastAttemptAt } of sessions) {
    recordMilestones(['firstLap', 'firstTurns'], date);
    if (lastAttemptAt === null) continue;

    for (const { trickId, featureId, landed } of attempts) {
      addTrickAttempts(tally, getTrick(trickId), { attemptCount: 1, landingCount: Number(landed) });
      addFeatureAttempt(tally, getFeature(featureId), landed);
      recordAttemptMilestones(date);
    }

    const spotFeatures = priorTotals.features.filter((feature) => feature.spotId === spotId);
    const coverage = calculateSeasonCoverage(
      spotFeatures,
      tally.attemptedFeatureIds,
      lastAttemptAt,
    );
    recordMilestones(listSessionMilestones(tally, coverage), date);
  }
  return achievedDates;
}
