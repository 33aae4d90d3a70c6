import type { Database } from '../src/database/database';
import { getNextTargets } from '../src/database/next-targets';
import { getSeasonReport } from '../src/database/season-report';
import { createSeason } from '../src/domain/season';

/** Reads the season that starts in October of `startYear`, by default the test clock's season. */
export function readSeasonReport(database: Database, startYear = 2026) {
  return database.read((reader) => getSeasonReport(reader, createSeason(startYear, 10)));
}

export async function readMilestoneDates(database: Database, startYear?: number) {
  return (await readSeasonReport(database, startYear)).milestoneDates;
}

export async function listTargets(database: Database) {
  const data = await database.read(getNextTargets);
  if (!data) throw new Error('database has no active spot');
  return data.targets;
}

/**
 * The rows of every table, by table name, in storage order. That order replaces the `sequence`
 * values, whose gaps a restore closes.
 */
export async function dumpTables(database: Database) {
  const tables = await database.read((reader) =>
    reader.selectAll<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'"),
  );
  const dump: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    const rows = await database.read((reader) =>
      reader.selectAll<Record<string, unknown>>(`SELECT * FROM ${name} NOT INDEXED`),
    );
    dump[name] = rows.map(({ sequence, sessionSequence, ...row }) => row);
  }
  return dump;
}
