import { createId } from '../domain/id';
import type { Attempt, IsoDate, Session, TrickProperties } from '../domain/model';
import { appendAttemptRow, type AttemptRow, type SessionFormValues } from '../domain/session-form';
import type { SqlRow } from './connection';
import { getPreferences } from './preferences';
import { findSessionDraft, listSessionDrafts, type SessionDraftSummary } from './session-drafts';
import { findSession, findTodaysSession } from './sessions';
import { findSpot, listSpots, type SpotSummary } from './spots';
import type { Reader } from './transaction';

/**
 * `sessionId` selects a stored session, and `draftId` a draft. Otherwise the form is for `spotId`,
 * by default the active spot, and `featureId` adds a row to today's session there, or to a new one.
 */
export type SessionFormTarget = {
  sessionId?: string;
  draftId?: string;
  spotId?: string;
  featureId?: string;
};

export type SessionFormData = {
  initialValues: SessionFormValues;
  /** Undefined for a new session. */
  storedDate: IsoDate | undefined;
  /** True when `initialValues` come from a draft. */
  isDraft: boolean;
  /** The index of the row that was added for the target's `featureId`. */
  newRowIndex: number | undefined;
  spots: SpotSummary[];
  drafts: SessionDraftSummary[];
};

export async function listAttemptRows(reader: Reader, sessionId: string): Promise<AttemptRow[]> {
  const rows = await reader.selectAll<
    SqlRow<Omit<Attempt, 'sessionId' | 'createdAt'>> & TrickProperties
  >(
    `SELECT attempt.id, trickId, name, difficulty, featureId, landed, quality
     FROM session
     JOIN attempt ON sessionDate = date AND sessionSequence = session.sequence
     JOIN trick ON trick.id = trickId
     WHERE session.id = ? ORDER BY attempt.sequence`,
    [sessionId],
  );
  return rows.map(({ trickId, name, difficulty, ...row }) => ({
    ...row,
    trick: { id: trickId, name, difficulty },
    landed: row.landed === 1,
  }));
}

/** An unsaved session for today, with the default mark. */
export async function buildDefaultSession(reader: Reader, spotId: string): Promise<Session> {
  const { defaultSessionMark } = await getPreferences(reader);
  return {
    id: createId(),
    spotId,
    date: reader.today,
    mark: defaultSessionMark,
    notes: '',
    createdAt: reader.now,
  };
}

async function findTargetSession(
  reader: Reader,
  target: SessionFormTarget,
): Promise<Session | null> {
  if (target.sessionId) return findSession(reader, target.sessionId);
  if (target.spotId && target.featureId) return findTodaysSession(reader, target.spotId);
  return null;
}

/** Null when there is no spot to log a session at. */
export async function getSessionFormData(
  reader: Reader,
  target: SessionFormTarget,
): Promise<SessionFormData | null> {
  const spot = await findSpot(reader, target.spotId);
  if (!spot) return null;

  const stored = await findTargetSession(reader, target);
  const { id, spotId, date, mark, notes } = stored ?? (await buildDefaultSession(reader, spot.id));
  const draft = target.draftId ? await findSessionDraft(reader, target.draftId) : null;
  const values = draft ?? {
    id,
    spotId,
    date,
    mark,
    notes,
    attempts: await listAttemptRows(reader, id),
  };
  return {
    initialValues: target.featureId ? appendAttemptRow(values, target.featureId) : values,
    storedDate: stored?.date,
    isDraft: draft !== null,
    newRowIndex: target.featureId ? values.attempts.length : undefined,
    spots: await listSpots(reader),
    drafts: await listSessionDrafts(reader),
  };
}
