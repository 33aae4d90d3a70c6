import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { trackNewMilestones } from '../database/milestones';
import type { Transaction } from '../database/transaction';
import { SAVE_ERROR_MESSAGE } from '../domain/labels';
import type { MilestoneRecord } from '../domain/milestones';
import { useServices } from '../services/services-context';
import { useDatabase } from './database-context';

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

type MutationOptions = {
  /** Pass false for a write that rebuilds the milestone records, such as a backup restore. */
  announcesMilestones?: boolean;
};

/** Provides the function that receives the milestone records that a committed write added. */
export const AnnounceMilestonesContext = createContext<(records: MilestoneRecord[]) => void>(
  () => undefined,
);

/**
 * Runs `write` in one transaction. A commit refreshes every query and announces the milestones
 * that it reached; a failure shows a toast.
 */
export function useDatabaseMutation<Input, Result>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
  { announcesMilestones = true }: MutationOptions = {},
): Mutation<Input, Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const announceMilestones = use(AnnounceMilestonesContext);
  const { showToast } = useServices();

  async function commitWrite(input: Input): Promise<Result> {
    if (!announcesMilestones) return database.write((transaction) => write(transaction, input));
    const { result, newRecords } = await database.write((transaction) =>
      trackNewMilestones(transaction, () => write(transaction, input)),
    );
    if (newRecords.length > 0) announceMilestones(newRecords);
    return result;
  }

  return useMutation({
    mutationFn: commitWrite,
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: () => showToast(SAVE_ERROR_MESSAGE, 'error'),
  });
}
