import { getOrInsert } from '../../domain/collections';
import { createId } from '../../domain/id';
import type { ImportContext } from '../../domain/logbook';
import type { Session, Spot } from '../../domain/model';
import { formatCount } from '../../domain/text';
import type { CsvAttempt } from './rows';
import { groupBySession, joinNotes, type SessionRow } from './session-rows';

export type PlannedAttempt = { row: SessionRow; attempt: CsvAttempt; session: Session };

/** `notices` are the rider's sentences for the defaults that were applied. */
type SessionPlan = {
  spots: Spot[];
  sessions: Session[];
  attempts: PlannedAttempt[];
  notices: string[];
};

function describeSpotDefaults(rows: SessionRow[]): string[] {
  const notices = new Set<string>();
  for (const { spot, spotName, matchingSpots } of rows) {
    if (!spot) notices.add(`Rows without a spot go to ${spotName.text}.`);
    const [match] = matchingSpots;
    if (match && matchingSpots.length > 1) {
      const choice = match.isActive ? 'active' : 'oldest';
      notices.add(
        `${matchingSpots.length} of your spots are named ${match.name}. The ${choice} one is used.`,
      );
    }
  }
  return [...notices];
}

/** Plans the new spots and the sessions. */
export function planSessions(rows: SessionRow[], { now, preferences }: ImportContext): SessionPlan {
  const newSpots = new Map<string, Spot>();
  const sessions: Session[] = [];
  const attempts: PlannedAttempt[] = [];
  let defaultMarkCount = 0;
  let hasJoinedNotes = false;

  function resolveSpot({ spotName, matchingSpots }: SessionRow): Spot {
    const createSpot = (): Spot => ({
      id: createId(),
      name: spotName.text,
      createdAt: now,
      isActive: false,
    });
    return matchingSpots[0] ?? getOrInsert(newSpots, spotName.key, createSpot);
  }

  for (const group of groupBySession(rows)) {
    const mark = group.find((row) => row.sessionMark !== null)?.sessionMark;
    const session: Session = {
      id: createId(),
      spotId: resolveSpot(group[0]).id,
      date: group[0].date,
      mark: mark ?? preferences.defaultSessionMark,
      notes: joinNotes(group.map((row) => row.notes)),
      createdAt: now,
    };
    sessions.push(session);
    if (!mark) defaultMarkCount += 1;
    for (const row of group) {
      if (row.notes && row.notes !== session.notes) hasJoinedNotes = true;
      if (row.attempt) attempts.push({ row, attempt: row.attempt, session });
    }
  }

  const notices = describeSpotDefaults(rows);
  if (rows.some((row) => row.sessionNumber === null)) {
    notices.push('Rows without a session number make one session for each day and spot.');
  }
  if (defaultMarkCount > 0) {
    notices.push(
      `${formatCount(defaultMarkCount, 'session')} without a mark will get your default mark, ${preferences.defaultSessionMark}.`,
    );
  }
  if (hasJoinedNotes) notices.push('Different notes in the rows of one session are joined.');
  return { spots: [...newSpots.values()], sessions, attempts, notices };
}
