import {
  type AttemptCounts,
  type AttemptStats,
  type Feature,
  type IsoDate,
  RECENT_FEATURE_ATTEMPT_COUNT,
} from '../domain/model';
import { compareByName } from '../domain/text';
import { ATTEMPT_STATS_COLUMNS, listRecentAttempts, type RecentAttempt } from './attempts';
import { findFeature } from './features';
import type { Reader } from './transaction';

type FeatureTrick = AttemptCounts & { id: string; name: string };

export type FeatureHistory = {
  feature: Feature;
  today: IsoDate;
  stats: AttemptStats;
  tricks: FeatureTrick[];
  recentAttempts: RecentAttempt[];
};

export function getFeatureStats(reader: Reader, featureId: string): Promise<AttemptStats> {
  return reader.selectOne(`SELECT ${ATTEMPT_STATS_COLUMNS} FROM attempt WHERE featureId = ?`, [
    featureId,
  ]);
}

/** The tricks attempted on the feature, most attempted first. */
export async function listFeatureTricks(
  reader: Reader,
  featureId: string,
): Promise<FeatureTrick[]> {
  const tricks = await reader.selectAll<FeatureTrick>(
    `SELECT trickId AS id, (SELECT name FROM trick WHERE id = trickId) AS name,
       count(*) AS attemptCount, sum(landed) AS landingCount
     FROM attempt WHERE featureId = ? GROUP BY trickId`,
    [featureId],
  );
  return tricks.sort(
    (first, second) => second.attemptCount - first.attemptCount || compareByName(first, second),
  );
}

export async function getFeatureHistory(
  reader: Reader,
  featureId: string,
): Promise<FeatureHistory | null> {
  const feature = await findFeature(reader, featureId);
  if (!feature) return null;
  return {
    feature,
    today: reader.today,
    stats: await getFeatureStats(reader, featureId),
    tricks: await listFeatureTricks(reader, featureId),
    recentAttempts: await listRecentAttempts(
      reader,
      'featureId',
      featureId,
      RECENT_FEATURE_ATTEMPT_COUNT,
    ),
  };
}
