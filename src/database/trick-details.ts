import type { AttemptCounts, Feature, IsoDate } from '../domain/model';
import { TREND_WINDOW_SIZE } from '../domain/trick-trend';
import { listRecentAttempts, type RecentAttempt } from './attempts';
import type { Reader } from './transaction';
import { findTrickStats, type TrickStats } from './tricks';

/** More points than this are not legible at the width of a phone. */
const MAX_CHART_SESSION_COUNT = 20;

export type TrickSession = AttemptCounts & { date: IsoDate };

export type TrickFeature = AttemptCounts &
  Pick<Feature, 'id' | 'name' | 'type' | 'risk' | 'retiredAt'> & { spotName: string };

export type TrickDetails = {
  trick: TrickStats;
  today: IsoDate;
  firstLandingDate: IsoDate | null;
  recentAttempts: RecentAttempt[];
  sessions: TrickSession[];
  features: TrickFeature[];
};

/** The last sessions with an attempt of the trick, oldest first. */
async function listTrickSessions(reader: Reader, trickId: string): Promise<TrickSession[]> {
  const sessions = await reader.selectAll<TrickSession>(
    `SELECT sessionDate AS date, count(*) AS attemptCount, sum(landed) AS landingCount
     FROM attempt WHERE trickId = ? GROUP BY sessionDate, sessionSequence
     ORDER BY sessionDate DESC, sessionSequence DESC LIMIT ?`,
    [trickId, MAX_CHART_SESSION_COUNT],
  );
  return sessions.reverse();
}

/** The features with an attempt of the trick, most attempted first. */
function listTrickFeatures(reader: Reader, trickId: string): Promise<TrickFeature[]> {
  return reader.selectAll(
    // CROSS JOIN fixes the loop order, so that attemptByFeatureAndTrick covers the attempts.
    `SELECT feature.id, name, type, risk, retiredAt,
       (SELECT name FROM spot WHERE id = feature.spotId) AS spotName,
       count(*) AS attemptCount, sum(landed) AS landingCount
     FROM feature CROSS JOIN attempt ON featureId = feature.id AND trickId = ?
     GROUP BY feature.id ORDER BY attemptCount DESC, name`,
    [trickId],
  );
}

async function findFirstLandingDate(reader: Reader, trickId: string): Promise<IsoDate | null> {
  const { date } = await reader.selectOne<{ date: IsoDate | null }>(
    'SELECT min(sessionDate) AS date FROM attempt WHERE trickId = ? AND landed',
    [trickId],
  );
  return date;
}

export async function getTrickDetails(
  reader: Reader,
  trickId: string,
): Promise<TrickDetails | null> {
  const trick = await findTrickStats(reader, trickId);
  if (!trick) return null;
  return {
    trick,
    today: reader.today,
    firstLandingDate: await findFirstLandingDate(reader, trickId),
    recentAttempts: await listRecentAttempts(reader, 'trickId', trickId, TREND_WINDOW_SIZE),
    sessions: await listTrickSessions(reader, trickId),
    features: await listTrickFeatures(reader, trickId),
  };
}
