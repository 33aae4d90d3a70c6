import { addQuickLogRow, type NewQuickLogRow } from '../database/quick-log-rows';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';

export function useAddQuickLogRow(): Mutation<NewQuickLogRow> {
  return useDatabaseMutation(addQuickLogRow);
}
