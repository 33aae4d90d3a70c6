import type { IsoDate } from '../domain/model';
import {
  createSeason,
  type DateRange,
  getSeasonOfDate,
  listSeasonsOfDates,
  type SeasonSelection,
} from '../domain/season';
import { getPreferences } from './preferences';
import type { Reader } from './transaction';

async function hasSession(reader: Reader, range: DateRange): Promise<boolean> {
  const row = await reader.selectOptional(
    'SELECT date FROM session WHERE date >= ? AND date < ? LIMIT 1',
    [range.startDate, range.endDate],
  );
  return row !== null;
}

/** The dates of the last session before `range` and the first one after it, where they exist. */
async function listAdjacentSessionDates(reader: Reader, range: DateRange): Promise<IsoDate[]> {
  const rows = await reader.selectAll<{ date: IsoDate | null }>(
    `SELECT max(date) AS date FROM session WHERE date < ?
     UNION ALL SELECT min(date) FROM session WHERE date >= ?`,
    [range.startDate, range.endDate],
  );
  return rows.map((row) => row.date).filter((date) => date !== null);
}

/** Selects the current season when `startYear` is null or its season has no session. */
export async function getSeasonSelection(
  reader: Reader,
  startYear: number | null,
): Promise<SeasonSelection> {
  const { seasonStartMonth } = await getPreferences(reader);
  const currentSeason = getSeasonOfDate(reader.today, seasonStartMonth);
  const requestedSeason = startYear === null ? null : createSeason(startYear, seasonStartMonth);
  const season =
    requestedSeason && (await hasSession(reader, requestedSeason))
      ? requestedSeason
      : currentSeason;

  const candidateDates = [reader.today, ...(await listAdjacentSessionDates(reader, season))].sort();
  const candidates = listSeasonsOfDates(candidateDates, seasonStartMonth);
  return {
    season,
    isCurrent: season.startYear === currentSeason.startYear,
    currentStartYear: currentSeason.startYear,
    previousSeason: candidates.findLast((candidate) => candidate.startYear < season.startYear),
    nextSeason: candidates.find((candidate) => candidate.startYear > season.startYear),
  };
}
