import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Transaction } from '../database/transaction';
import { SAVE_ERROR_MESSAGE } from '../domain/labels';
import { useServices } from '../services/services-context';
import { useDatabase } from './database-context';

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** Runs `write` in one transaction. A commit refreshes every query; a failure shows a toast. */
export function useDatabaseMutation<Input, Result>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showToast } = useServices();
  return useMutation({
    mutationFn: (input: Input) => database.write((transaction) => write(transaction, input)),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: () => showToast(SAVE_ERROR_MESSAGE, 'error'),
  });
}
