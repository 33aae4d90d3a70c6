import { getTrickDetails, type TrickDetails } from '../database/trick-details';
import { getTrickOptionsData } from '../database/trick-options';
import {
  createTrick,
  deleteTrick,
  listTricks,
  listTrickStats,
  mergeTricks,
  type TrickMerge,
  type TrickStats,
  updateTrick,
} from '../database/tricks';
import type { Trick, TrickProperties } from '../domain/model';
import type { TrickOptionsData } from '../domain/trick-options';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery } from './use-database-query';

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

export function useTrickDetails(trickId: string): Query<TrickDetails | null> {
  return useDatabaseQuery(['trickDetails', trickId], (reader) => getTrickDetails(reader, trickId));
}

export function useCreateTrick(): Mutation<TrickProperties, string> {
  return useDatabaseMutation(createTrick);
}

export function useUpdateTrick(): Mutation<TrickProperties & { id: string }> {
  return useDatabaseMutation(updateTrick);
}

export function useMergeTricks(): Mutation<TrickMerge> {
  return useDatabaseMutation(mergeTricks);
}

export function useDeleteTrick(): Mutation<string> {
  return useDatabaseMutation(deleteTrick);
}
