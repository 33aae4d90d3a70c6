import {
  type FeatureHistory,
  getFeatureHistory,
  getFeatureStats,
} from '../database/feature-history';
import {
  createFeature,
  deleteFeature,
  listSpotFeatures,
  type NewFeature,
  type PlacementUpdate,
  restoreFeature,
  retireFeature,
  type SpotFeature,
  updateFeature,
  updateFeaturePlacement,
} from '../database/features';
import type { AttemptStats, FeaturePlacement, FeatureProperties } from '../domain/model';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery, useLazyDatabaseQuery } from './use-database-query';

export function useSpotFeatures(spotId: string): Query<SpotFeature[]> {
  return useDatabaseQuery(['spotFeatures', spotId], (reader) => listSpotFeatures(reader, spotId));
}

export function useFeatureHistory(featureId: string): Query<FeatureHistory | null> {
  return useDatabaseQuery(['featureHistory', featureId], (reader) =>
    getFeatureHistory(reader, featureId),
  );
}

export function useGetFeatureStats(): Mutation<string, AttemptStats> {
  return useLazyDatabaseQuery(getFeatureStats);
}

export function useCreateFeature(): Mutation<NewFeature, string> {
  return useDatabaseMutation(createFeature);
}

export function useUpdateFeature(): Mutation<FeatureProperties & { id: string }> {
  return useDatabaseMutation(updateFeature);
}

export function useUpdateFeaturePlacement(): Mutation<PlacementUpdate, FeaturePlacement> {
  return useDatabaseMutation(updateFeaturePlacement);
}

export function useRetireFeature(): Mutation<string> {
  return useDatabaseMutation(retireFeature);
}

export function useRestoreFeature(): Mutation<string> {
  return useDatabaseMutation(restoreFeature);
}

export function useDeleteFeature(): Mutation<string> {
  return useDatabaseMutation(deleteFeature);
}
