import { useMutation, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';

import { countStoredRecords, isDatabaseIntact } from '../database/read-logbook';
import { restoreBackup } from '../database/write-logbook';
import type { ReportProgress } from '../domain/batches';
import type { Backup, LogbookCounts } from '../domain/logbook';
import { useServices } from '../services/services-context';
import { connectDatabase, DATABASE_QUERY_KEY, DatabaseContext } from './database-context';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery } from './use-database-query';

/** `backup` has been validated by `parseBackup`. */
export type RestoreMutation = Mutation<{ backup: Backup; reportProgress: ReportProgress }>;

/** The function resolves to false when the database is corrupt or could not be opened. */
export function useIntegrityCheck(): () => Promise<boolean> {
  const database = use(DatabaseContext);
  return async () => database !== null && database.read(isDatabaseIntact);
}

export function useStoredCounts(): Query<LogbookCounts> {
  return useDatabaseQuery(['storedCounts'], countStoredRecords);
}

/** Replaces the contents of a readable database, in one transaction. */
export function useRestoreBackup(): RestoreMutation {
  return useDatabaseMutation(
    (transaction, { backup, reportProgress }) => restoreBackup(transaction, backup, reportProgress),
    { announcesMilestones: false },
  );
}

/** Archives an unreadable database instead of writing to it, and restores into a new one. */
export function useRecoverFromBackup(): RestoreMutation {
  const unreadableDatabase = use(DatabaseContext);
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ backup, reportProgress }) => {
      await unreadableDatabase?.close();
      await services.archiveDatabase();
      const database = await connectDatabase(services, ({ write }) =>
        write((transaction) => restoreBackup(transaction, backup, reportProgress)),
      );
      // A refetch now would use the closed database. DatabaseProvider remounts every screen.
      await queryClient.invalidateQueries({ refetchType: 'none' });
      queryClient.setQueryData(DATABASE_QUERY_KEY, database);
    },
  });
}
