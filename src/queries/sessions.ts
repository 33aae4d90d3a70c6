import { saveSession } from '../database/save-session';
import {
  getSessionFormData,
  type SessionFormData,
  type SessionFormTarget,
} from '../database/session-form';
import {
  findSessionReview,
  saveSessionReview,
  type SessionReview,
} from '../database/session-review';
import { deleteSession, listSessionSummaries, type SessionSummary } from '../database/sessions';
import type { AttemptStats } from '../domain/model';
import type { DateRange } from '../domain/season';
import type { SessionFormValues } from '../domain/session-form';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useSessionSummaries(limit: number, range?: DateRange): Query<SessionSummary[]> {
  return useDatabaseQuery(['sessions', limit, range], (reader) =>
    listSessionSummaries(reader, limit, range),
  );
}

export function useSessionFormData(target: SessionFormTarget): Query<SessionFormData | null> {
  return useDatabaseQuery(['sessionForm', target], (reader) => getSessionFormData(reader, target));
}

export function useSessionReview(sessionId: string): Query<(SessionReview & AttemptStats) | null> {
  return useDatabaseQuery(['sessionReview', sessionId], (reader) =>
    findSessionReview(reader, sessionId),
  );
}

export function useSaveSessionReview(): Mutation<SessionReview> {
  return useDatabaseMutation(saveSessionReview);
}

export function useSaveSession(): Mutation<SessionFormValues> {
  return useDatabaseMutation(saveSession);
}

export function useDeleteSession(): Mutation<string> {
  return useDatabaseMutation(deleteSession);
}
