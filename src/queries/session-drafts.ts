import {
  deleteSessionDraft,
  listSessionDrafts,
  saveSessionDraft,
  type SessionDraftSummary,
} from '../database/session-drafts';
import type { SessionFormValues } from '../domain/session-form';
import { useDatabase } from './database-context';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery, useLazyDatabaseQuery } from './use-database-query';

type SyncSessionDraft = (values: SessionFormValues, hasUnsavedChanges: boolean) => void;

export function useSessionDrafts(): Query<SessionDraftSummary[]> {
  return useDatabaseQuery(['sessionDrafts'], listSessionDrafts);
}

export function useListSessionDrafts(): Mutation<void, SessionDraftSummary[]> {
  return useLazyDatabaseQuery(listSessionDrafts);
}

export function useDeleteSessionDraft(): Mutation<string> {
  return useDatabaseMutation(deleteSessionDraft);
}

/**
 * Stores the open form's draft, or deletes it when the form has no unsaved changes. It runs during
 * typing, so it is not a mutation: it invalidates no query and causes no render.
 */
export function useSyncSessionDraft(): SyncSessionDraft {
  const database = useDatabase();
  return (values, hasUnsavedChanges) => {
    database
      .write((transaction) =>
        hasUnsavedChanges
          ? saveSessionDraft(transaction, values)
          : deleteSessionDraft(transaction, values.id),
      )
      // The form still has the values. The next change writes again, and Save reports a failure.
      .catch(() => undefined);
  };
}
