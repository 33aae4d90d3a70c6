import type { IsoDate } from '../domain/model';
import type { SqlValue } from './connection';
import type { Reader } from './transaction';

async function selectDates(
  reader: Reader,
  sql: string,
  parameters?: SqlValue[],
): Promise<IsoDate[]> {
  const rows = await reader.selectAll<{ date: IsoDate }>(sql, parameters);
  return rows.map((row) => row.date);
}

export function listSessionDates(reader: Reader): Promise<IsoDate[]> {
  return selectDates(reader, 'SELECT DISTINCT date FROM session');
}

export function listSessionDatesAtSpot(reader: Reader, spotId: string): Promise<IsoDate[]> {
  return selectDates(reader, 'SELECT DISTINCT date FROM session WHERE spotId = ?', [spotId]);
}

export function listSessionDatesOfTrick(reader: Reader, trickId: string): Promise<IsoDate[]> {
  return selectDates(reader, 'SELECT DISTINCT sessionDate AS date FROM attempt WHERE trickId = ?', [
    trickId,
  ]);
}

/** The sessions that used the feature, or whose last attempt was logged while it was on the map. */
export function listSessionDatesOfFeature(reader: Reader, featureId: string): Promise<IsoDate[]> {
  return selectDates(
    reader,
    `SELECT sessionDate AS date FROM attempt WHERE featureId = ?1
     UNION
     SELECT date FROM feature JOIN session USING (spotId)
     WHERE feature.id = ?1 AND (
       SELECT createdAt >= addedAt AND (retiredAt IS NULL OR createdAt < retiredAt) FROM attempt
       WHERE sessionDate = session.date AND sessionSequence = session.sequence
       ORDER BY sequence DESC LIMIT 1
     )`,
    [featureId],
  );
}
