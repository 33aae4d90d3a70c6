import { getParkMap, type ParkMapData } from '../database/park-map';
import {
  activateSpot,
  countSpotContents,
  createSpot,
  deleteSpot,
  listSpots,
  renameSpot,
  type SpotContentCounts,
  type SpotSummary,
} from '../database/spots';
import type { Spot } from '../domain/model';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery, useLazyDatabaseQuery } from './use-database-query';

export function useSpots(): Query<SpotSummary[]> {
  return useDatabaseQuery(['spots'], listSpots);
}

export function useParkMap(spotId: string | undefined): Query<ParkMapData | null> {
  return useDatabaseQuery(['parkMap', spotId], (reader) => getParkMap(reader, spotId));
}

export function useCountSpotContents(): Mutation<string, SpotContentCounts> {
  return useLazyDatabaseQuery(countSpotContents);
}

export function useCreateSpot(): Mutation<Pick<Spot, 'name'>, string> {
  return useDatabaseMutation(createSpot);
}

export function useRenameSpot(): Mutation<Pick<Spot, 'id' | 'name'>> {
  return useDatabaseMutation(renameSpot);
}

export function useActivateSpot(): Mutation<string> {
  return useDatabaseMutation(activateSpot);
}

export function useDeleteSpot(): Mutation<string> {
  return useDatabaseMutation(deleteSpot);
}
