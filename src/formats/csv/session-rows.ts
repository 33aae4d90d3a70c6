import { type Group, groupBy } from '../../domain/collections';
import type { Spot } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import { createName, type Name } from './cells';
import type { CsvRow } from './rows';
import { createDayKey, createSessionKey } from './session-numbers';

/** A row with the spot and the session that it belongs to. */
export type SessionRow = CsvRow & {
  spotName: Name;
  /** The stored spots with `spotName`. The row belongs to the first, or without any to a new one. */
  matchingSpots: Spot[];
  dayKey: string;
  number: number;
  sessionKey: string;
};

const DEFAULT_SPOT_NAME = 'Imported spot';

/** A row without a spot goes to the active spot, and one without a number to session 1. */
export function assignSessions(rows: CsvRow[], storedSpots: Spot[]): SessionRow[] {
  const spots = [...storedSpots].sort(
    (first, second) => Number(second.isActive) - Number(first.isActive),
  );
  const spotsByNameKey = groupBy(spots, (spot) => createNameKey(spot.name));
  const defaultSpotName = createName(spots[0]?.name ?? DEFAULT_SPOT_NAME);
  return rows.map((row) => {
    const spotName = row.spot ?? defaultSpotName;
    const dayKey = createDayKey(row.date, spotName.key);
    const number = row.sessionNumber ?? 1;
    return {
      ...row,
      spotName,
      matchingSpots: spotsByNameKey.get(spotName.key) ?? [],
      dayKey,
      number,
      sessionKey: createSessionKey(dayKey, number),
    };
  });
}

/**
 * The rows of each session, in file order. The sessions with one `dayKey` are sorted by number
 * among their own positions, because the order of creation is all that stores a number.
 */
export function groupBySession(rows: SessionRow[]): Group<SessionRow>[] {
  const sessions = [...groupBy(rows, (row) => row.sessionKey).values()];
  const descendingSessions = [...sessions].sort(
    ([first], [second]) => second.number - first.number,
  );
  const stacksByDayKey = groupBy(descendingSessions, ([row]) => row.dayKey);
  // Each position takes the lowest remaining number of its day, which is the top of the stack.
  return sessions
    .map(([row]) => stacksByDayKey.get(row.dayKey)?.pop())
    .filter((session) => session !== undefined);
}

/** A session's notes are the distinct notes of its rows, one a line. */
export function joinNotes(notes: (string | null)[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n');
}
