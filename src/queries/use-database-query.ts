import { type QueryKey, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Reader } from '../database/transaction';
import { READ_ERROR_MESSAGE } from '../domain/labels';
import { useServices } from '../services/services-context';
import { useDatabase } from './database-context';
import type { Mutation } from './use-database-mutation';

export type Query<Data> = UseQueryResult<Data>;

/** Runs `read` when the screen gains focus, and after each write for as long as it has focus. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Data>,
): Query<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn: () => database.read(read), subscribed: isFocused });
}

/** A read that an event handler starts with `mutate`. A failure shows an error toast. */
export function useLazyDatabaseQuery<Input, Data>(
  read: (reader: Reader, input: Input) => Promise<Data>,
): Mutation<Input, Data> {
  const database = useDatabase();
  const { showToast } = useServices();
  return useMutation({
    mutationFn: (input: Input) => database.read((reader) => read(reader, input)),
    onError: () => showToast(READ_ERROR_MESSAGE, 'error'),
  });
}
