import { getTrickOptionsData } from '../database/trick-options';
import {
  createTrick,
  deleteTrick,
  getTrickAttemptStats,
  listTricks,
  listTrickStats,
  type TrickStats,
  updateTrick,
} from '../database/tricks';
import type { AttemptStats, Trick, TrickProperties } from '../domain/model';
import type { TrickOptionsData } from '../domain/trick-options';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery, useLazyDatabaseQuery } from './use-database-query';

export function useTricks(): Query<Trick[]> {
  return useDatabaseQuery(['tricks'], listTricks);
}

export function useTrickOptionsData(featureId: string | null): Query<TrickOptionsData> {
  return useDatabaseQuery(['trickOptions', featureId], (reader) =>
    getTrickOptionsData(reader, featureId),
  );
}

export function useTrickStats(): Query<TrickStats[]> {
  return useDatabaseQuery(['trickStats'], listTrickStats);
}

export function useGetTrickAttemptStats(): Mutation<string, AttemptStats> {
  return useLazyDatabaseQuery(getTrickAttemptStats);
}

export function useCreateTrick(): Mutation<TrickProperties, string> {
  return useDatabaseMutation(createTrick);
}

export function useUpdateTrick(): Mutation<TrickProperties & { id: string }> {
  return useDatabaseMutation(updateTrick);
}

export function useDeleteTrick(): Mutation<string> {
  return useDatabaseMutation(deleteTrick);
}
