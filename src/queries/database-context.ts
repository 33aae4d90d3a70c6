import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { type Database, openDatabase } from '../database/database';
import type { Services } from '../services/services';
import { useServices } from '../services/services-context';

export const DATABASE_QUERY_KEY = ['database'];

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

/** Opens the database and runs `initialize` on it. Closes the connection when either fails. */
export async function connectDatabase(
  { openConnection, getCurrentTime }: Services,
  initialize?: (database: Database) => Promise<void>,
): Promise<Database> {
  const connection = await openConnection();
  try {
    const database = await openDatabase(connection, getCurrentTime);
    await initialize?.(database);
    return database;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Opens the database once. A static query ignores invalidation. */
export function useOpenDatabase(): UseQueryResult<Database> {
  const services = useServices();
  return useQuery({
    queryKey: DATABASE_QUERY_KEY,
    queryFn: () => connectDatabase(services),
    staleTime: 'static',
  });
}
