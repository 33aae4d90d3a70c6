import type { Database } from '../src/database/database';
import { getSeasonReport } from '../src/database/season-report';
import { createSeason } from '../src/domain/season';
import type { SeasonReport } from '../src/domain/season-report';

/** Defaults to an empty 2026–27 season. */
export function buildSeasonReport(overrides: Partial<SeasonReport> = {}): SeasonReport {
  return {
    season: createSeason(2026, 10),
    sessions: [],
    scoreInputs: { landedTrickCount: 0, landedTypeCount: 0, difficultySum: 0, attemptCount: 0 },
    signatureTrickCount: 0,
    tricks: [],
    spots: [],
    milestoneDates: {},
    ...overrides,
  };
}

/** Reads the season that starts in October of `startYear`, by default the test clock's season. */
export function readSeasonReport(database: Database, startYear = 2026) {
  return database.read((reader) => getSeasonReport(reader, createSeason(startYear, 10)));
}

export async function readMilestoneDates(database: Database, startYear?: number) {
  return (await readSeasonReport(database, startYear)).milestoneDates;
}
