import type { DateRange } from '../domain/season';
import type { SeasonTotals } from '../domain/season-tally';
import type { SqlRow } from './connection';
import type { Reader } from './transaction';

/** Reads only the index entries inside `range`, so the cost is independent of other seasons. */
export async function getSeasonTotals(reader: Reader, range: DateRange): Promise<SeasonTotals> {
  const parameters = [range.startDate, range.endDate];
  const tricks = await reader.selectAll<SeasonTotals['tricks'][number]>(
    `SELECT trick.id, difficulty, count(landed) AS attemptCount, total(landed) AS landingCount
     FROM trick
     LEFT JOIN attempt ON trickId = trick.id AND sessionDate >= ?1 AND sessionDate < ?2
     GROUP BY trick.id`,
    parameters,
  );
  const featureRows = await reader.selectAll<SqlRow<SeasonTotals['features'][number]>>(
    `WITH rangeAttempt AS NOT MATERIALIZED (
       SELECT featureId, landed FROM attempt WHERE sessionDate >= ?1 AND sessionDate < ?2
     )
     SELECT id, spotId, type, addedAt, retiredAt,
       EXISTS (SELECT 1 FROM rangeAttempt WHERE featureId = feature.id) AS isAttempted,
       EXISTS (SELECT 1 FROM rangeAttempt WHERE featureId = feature.id AND landed) AS isLanded
     FROM feature`,
    parameters,
  );
  const features = featureRows.map((row) => ({
    ...row,
    isAttempted: row.isAttempted === 1,
    isLanded: row.isLanded === 1,
  }));
  return { tricks, features };
}
