import {
  type AttemptBatch,
  logAttempts,
  type LoggedBatch,
  type QualityChange,
  undoLoggedBatch,
  updateAttemptQuality,
} from '../database/log-attempts';
import { getQuickLog, type QuickLogData } from '../database/quick-log';
import { addQuickLogRow, type NewQuickLogRow, removeQuickLogRow } from '../database/quick-log-rows';
import type { QuickLogRowKey } from '../domain/quick-log';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery } from './use-database-query';

export function useQuickLog(spotId: string | undefined): Query<QuickLogData | null> {
  return useDatabaseQuery(['quickLog', spotId], (reader) => getQuickLog(reader, spotId));
}

export function useAddQuickLogRow(): Mutation<NewQuickLogRow> {
  return useDatabaseMutation(addQuickLogRow);
}

export function useRemoveQuickLogRow(): Mutation<QuickLogRowKey> {
  return useDatabaseMutation(removeQuickLogRow);
}

export function useLogAttempts(): Mutation<AttemptBatch, LoggedBatch> {
  return useDatabaseMutation(logAttempts);
}

export function useUndoLoggedBatch(): Mutation<LoggedBatch> {
  return useDatabaseMutation(undoLoggedBatch);
}

export function useUpdateAttemptQuality(): Mutation<QualityChange> {
  return useDatabaseMutation(updateAttemptQuality);
}
