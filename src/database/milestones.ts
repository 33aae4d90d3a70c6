import { type MilestoneRecord, replayMilestones, type ReplaySession } from '../domain/milestones';
import type { IsoDate } from '../domain/model';
import { type DateRange, getSeasonOfDate, listSeasonsOfDates } from '../domain/season';
import { SELECT_LAST_ATTEMPT_AT } from './attempts';
import { getPreferences } from './preferences';
import { getSeasonTotals } from './season-totals';
import { listSessionDates } from './session-dates';
import type { Reader, Transaction } from './transaction';

const SELECT_RECORDS = 'SELECT seasonStartYear, key, achievedAt FROM milestoneRecord';

export function listMilestoneRecords(reader: Reader): Promise<MilestoneRecord[]> {
  return reader.selectAll(SELECT_RECORDS);
}

export function listSeasonMilestoneRecords(
  reader: Reader,
  seasonStartYear: number,
): Promise<MilestoneRecord[]> {
  return reader.selectAll(`${SELECT_RECORDS} WHERE seasonStartYear = ?`, [seasonStartYear]);
}

/**
 * Runs `write`, and returns its result with the records whose season and key are new. The
 * comparison stays in SQLite, so earlier seasons add no rows to transfer.
 */
export async function trackNewMilestones<Result>(
  transaction: Transaction,
  write: () => Promise<Result>,
): Promise<{ result: Result; newRecords: MilestoneRecord[] }> {
  const { priorIdsJson } = await transaction.selectOne<{ priorIdsJson: string }>(
    'SELECT json_group_array(seasonStartYear || key) AS priorIdsJson FROM milestoneRecord',
  );
  const result = await write();
  const newRecords = await transaction.selectAll<MilestoneRecord>(
    `${SELECT_RECORDS} WHERE seasonStartYear || key NOT IN (SELECT value FROM json_each(?))`,
    [priorIdsJson],
  );
  return { result, newRecords };
}

async function listReplaySessions(reader: Reader, range: DateRange): Promise<ReplaySession[]> {
  // One JSON array a session transfers faster than one row an attempt.
  const rows = await reader.selectAll<Omit<ReplaySession, 'attempts'> & { attemptsJson: string }>(
    `SELECT date, spotId, (${SELECT_LAST_ATTEMPT_AT}) AS lastAttemptAt,
       (SELECT json_group_array(json_object(
          'trickId', trickId, 'featureId', featureId, 'landed', json(iif(landed, 'true', 'false'))
        ) ORDER BY sequence) FROM attempt
        WHERE sessionDate = session.date AND sessionSequence = session.sequence) AS attemptsJson
     FROM session WHERE date >= ? AND date < ? ORDER BY date, sequence`,
    [range.startDate, range.endDate],
  );
  return rows.map(({ attemptsJson, ...session }) => ({
    ...session,
    attempts: JSON.parse(attemptsJson),
  }));
}

/**
 * Call after adding a session or attempts on `date`. Replays the season from that date, and only
 * adds records or makes them earlier.
 */
export async function advanceMilestones(transaction: Transaction, date: IsoDate): Promise<void> {
  const { seasonStartMonth } = await getPreferences(transaction);
  const season = getSeasonOfDate(date, seasonStartMonth);
  const sessions = await listReplaySessions(transaction, { ...season, startDate: date });
  const priorTotals = await getSeasonTotals(transaction, season, {
    cutoffDate: date,
    coverageInstants: sessions.flatMap((session) => session.lastAttemptAt ?? []),
  });
  const achievedDates = replayMilestones(priorTotals, sessions);
  await transaction.execute(
    // SQLite's grammar needs the WHERE clause to tell ON CONFLICT from a join constraint.
    `INSERT INTO milestoneRecord (seasonStartYear, key, achievedAt)
     SELECT ?, key, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET achievedAt = excluded.achievedAt
       WHERE excluded.achievedAt < achievedAt`,
    [season.startYear, JSON.stringify(Object.fromEntries(achievedDates))],
  );
}

/**
 * Call after a deletion, or an edit of a value that the replay reads. Replaces the records of the
 * seasons that contain `dates`.
 */
export async function recalculateMilestones(
  transaction: Transaction,
  dates: IsoDate[],
): Promise<void> {
  const { seasonStartMonth } = await getPreferences(transaction);
  for (const season of listSeasonsOfDates(dates, seasonStartMonth)) {
    await transaction.execute('DELETE FROM milestoneRecord WHERE seasonStartYear = ?', [
      season.startYear,
    ]);
    await advanceMilestones(transaction, season.startDate);
  }
}

export async function recalculateAllMilestones(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM milestoneRecord');
  await recalculateMilestones(transaction, await listSessionDates(transaction));
}
