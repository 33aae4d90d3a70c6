import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { type Database, openDatabase } from '../database/database';
import { useServices } from '../services/services-context';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

/** Opens the database once. A static query ignores invalidation. */
export function useOpenDatabase(): UseQueryResult<Database> {
  const { openConnection, getCurrentTime } = useServices();
  return useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await openConnection(), getCurrentTime),
    staleTime: 'static',
  });
}
