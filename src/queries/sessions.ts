import { saveSession } from '../database/save-session';
import {
  getSessionFormData,
  type SessionFormData,
  type SessionFormTarget,
} from '../database/session-form';
import { deleteSession, listSessionSummaries, type SessionSummary } from '../database/sessions';
import type { SessionFormValues } from '../domain/session-form';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useSessionSummaries(limit: number): Query<SessionSummary[]> {
  return useDatabaseQuery(['sessions', limit], (reader) => listSessionSummaries(reader, limit));
}

export function useSessionFormData(target: SessionFormTarget): Query<SessionFormData | null> {
  return useDatabaseQuery(['sessionForm', target], (reader) => getSessionFormData(reader, target));
}

export function useSaveSession(): Mutation<SessionFormValues> {
  return useDatabaseMutation(saveSession);
}

export function useDeleteSession(): Mutation<string> {
  return useDatabaseMutation(deleteSession);
}
