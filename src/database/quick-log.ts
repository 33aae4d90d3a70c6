import type { AttemptCounts, Spot } from '../domain/model';
import { countResults, type QuickLogRow, type QuickLogRowKey } from '../domain/quick-log';
import { findTodaysSession } from './sessions';
import { findSpot } from './spots';
import type { Reader } from './transaction';

export type QuickLogData = {
  spot: Spot;
  /** Ordered from the top of the map to the bottom. */
  rows: QuickLogRow[];
  /** All of today's attempts at the spot, including those that match no row. */
  todaysCounts: AttemptCounts;
  todaysSessionId: string | undefined;
};

/** For `spotId`, by default the active spot. Null when there is no such spot. */
export async function getQuickLog(reader: Reader, spotId?: string): Promise<QuickLogData | null> {
  const spot = await findSpot(reader, spotId);
  if (!spot) return null;

  const rows = await reader.selectAll<Omit<QuickLogRow, 'results'>>(
    `SELECT featureId, trickId, feature.name AS featureName, type, risk,
       trick.name AS trickName, difficulty
     FROM feature
     JOIN quickLogRow ON featureId = feature.id
     JOIN trick ON trick.id = trickId
     WHERE spotId = ? ORDER BY y, x, featureId, sequence`,
    [spot.id],
  );
  const attempts = await reader.selectAll<QuickLogRowKey & { landed: number }>(
    `SELECT featureId, trickId, landed FROM attempt
     WHERE sessionDate = ? AND spotId = ? ORDER BY sessionSequence, sequence`,
    [reader.today, spot.id],
  );
  return {
    spot,
    rows: rows.map((row) => ({
      ...row,
      results: attempts
        .filter(({ featureId, trickId }) => featureId === row.featureId && trickId === row.trickId)
        .map((attempt) => attempt.landed === 1),
    })),
    todaysCounts: countResults(attempts.map((attempt) => attempt.landed === 1)),
    todaysSessionId: (await findTodaysSession(reader, spot.id))?.id,
  };
}
