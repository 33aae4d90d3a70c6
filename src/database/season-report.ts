import { createLookupById } from '../domain/collections';
import { calculateSeasonCoverage } from '../domain/coverage';
import type { IsoTimestamp, Spot } from '../domain/model';
import type { DateRange, Season } from '../domain/season';
import type { SeasonReport, SessionMark } from '../domain/season-report';
import { createSeasonTally, getScoreInputs } from '../domain/season-tally';
import { compareByName } from '../domain/text';
import { listSeasonMilestoneRecords } from './milestones';
import { getSeasonTotals } from './season-totals';
import type { Reader } from './transaction';

/** `lastAttemptAt` is the `createdAt` of the spot's last attempt in a date range. */
type SpotActivity = Pick<Spot, 'id' | 'name'> & { lastAttemptAt: IsoTimestamp | null };

function listSessionMarks(reader: Reader, range: DateRange): Promise<SessionMark[]> {
  return reader.selectAll(
    'SELECT date, mark FROM session WHERE date >= ? AND date < ? ORDER BY date, sequence',
    [range.startDate, range.endDate],
  );
}

async function listSpotActivity(reader: Reader, range: DateRange): Promise<SpotActivity[]> {
  const spots = await reader.selectAll<SpotActivity>(
    `SELECT id, name,
       (SELECT attempt.createdAt FROM session
        JOIN attempt ON sessionDate = date AND sessionSequence = session.sequence
        WHERE session.spotId = spot.id AND date >= ? AND date < ?
        ORDER BY date DESC, session.sequence DESC, attempt.sequence DESC LIMIT 1) AS lastAttemptAt
     FROM spot ORDER BY createdAt`,
    [range.startDate, range.endDate],
  );
  return spots.sort(compareByName);
}

export async function getSeasonReport(reader: Reader, season: Season): Promise<SeasonReport> {
  const isPastSeason = season.endDate <= reader.today;
  // A past season uses the map as it was then, so rebuilding the park does not change it.
  const getCoverageInstant = ({ lastAttemptAt }: SpotActivity): IsoTimestamp =>
    isPastSeason && lastAttemptAt !== null ? lastAttemptAt : reader.now;
  const spotActivity = await listSpotActivity(reader, season);
  const totals = await getSeasonTotals(reader, season, {
    coverageInstants: spotActivity.map(getCoverageInstant),
  });
  const tally = createSeasonTally(totals);
  const records = await listSeasonMilestoneRecords(reader, season.startYear);
  const getTrick = createLookupById(
    await reader.selectAll<{ id: string; name: string }>('SELECT id, name FROM trick'),
  );

  const spots = spotActivity.map((spot) => {
    const spotFeatures = totals.features.filter((feature) => feature.spotId === spot.id);
    return {
      id: spot.id,
      name: spot.name,
      ...calculateSeasonCoverage(spotFeatures, tally.attemptedFeatureIds, getCoverageInstant(spot)),
    };
  });

  return {
    season,
    sessions: await listSessionMarks(reader, season),
    scoreInputs: getScoreInputs(tally),
    signatureTrickCount: tally.signatureTrickIds.size,
    tricks: totals.tricks
      .filter((trick) => trick.attemptCount > 0)
      .map((trick) => ({ ...trick, name: getTrick(trick.id).name })),
    spots,
    milestoneDates: Object.fromEntries(records.map((record) => [record.key, record.achievedAt])),
  };
}
