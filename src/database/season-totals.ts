import type { IsoDate, IsoTimestamp } from '../domain/model';
import type { DateRange } from '../domain/season';
import type { SeasonTotals } from '../domain/season-tally';
import type { SqlRow } from './connection';
import type { Reader } from './transaction';

type TotalsOptions = {
  /** Only the attempts before this date are aggregated. By default the season's `endDate`. */
  cutoffDate?: IsoDate;
  /** The instants at which the caller calculates coverage, and so needs the features on the map. */
  coverageInstants?: IsoTimestamp[];
};

/**
 * Aggregates only the index entries inside `season`. Returns a feature only if it is attempted in
 * `season`, or is on the map at some time from the first to the last of `coverageInstants`.
 */
export async function getSeasonTotals(
  reader: Reader,
  season: DateRange,
  { cutoffDate = season.endDate, coverageInstants = [] }: TotalsOptions = {},
): Promise<SeasonTotals> {
  const tricks = await reader.selectAll<SeasonTotals['tricks'][number]>(
    `SELECT trick.id, difficulty, count(landed) AS attemptCount, total(landed) AS landingCount
     FROM trick
     LEFT JOIN attempt ON trickId = trick.id AND sessionDate >= ? AND sessionDate < ?
     GROUP BY trick.rowid`,
    [season.startDate, cutoffDate],
  );
  const instants = [...coverageInstants].sort();
  const featureRows = await reader.selectAll<SqlRow<SeasonTotals['features'][number]>>(
    `WITH seasonAttempt AS NOT MATERIALIZED (
       SELECT * FROM attempt WHERE sessionDate >= ?1 AND sessionDate < ?2
     ), countedAttempt AS NOT MATERIALIZED (
       SELECT * FROM attempt WHERE sessionDate >= ?1 AND sessionDate < ?3
     )
     SELECT id, spotId, type, addedAt, retiredAt,
       EXISTS (SELECT 1 FROM countedAttempt WHERE featureId = feature.id) AS isAttempted,
       EXISTS (SELECT 1 FROM countedAttempt WHERE featureId = feature.id AND landed) AS isLanded
     FROM feature
     WHERE (addedAt <= ?5 AND (retiredAt IS NULL OR retiredAt > ?4))
       OR EXISTS (SELECT 1 FROM seasonAttempt WHERE featureId = feature.id)`,
    [season.startDate, season.endDate, cutoffDate, instants.at(0) ?? null, instants.at(-1) ?? null],
  );
  const features = featureRows.map((row) => ({
    ...row,
    isAttempted: row.isAttempted === 1,
    isLanded: row.isLanded === 1,
  }));
  return { tricks, features };
}
