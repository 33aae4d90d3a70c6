import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/query-content';
import { useSpotFeatures } from '../../queries/features';
import { FeatureForm } from './feature-form';

export function FeatureFormScreen(): ReactNode {
  const { spotId, featureId } = useLocalSearchParams<{ spotId: string; featureId?: string }>();
  return (
    <QueryContent query={useSpotFeatures(spotId)}>
      {(spotFeatures) => (
        <FeatureForm
          spotId={spotId}
          spotFeatures={spotFeatures}
          feature={spotFeatures.find((feature) => feature.id === featureId)}
        />
      )}
    </QueryContent>
  );
}
