import { router } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/empty-state';

export function NoFeaturesState({
  spotId,
  onNavigate,
}: {
  spotId: string;
  onNavigate?: () => void;
}): ReactNode {
  function openFeatureForm(): void {
    onNavigate?.();
    router.navigate(`/feature-form?spotId=${spotId}`);
  }

  return (
    <EmptyState
      icon={Shapes}
      title="No features yet"
      message="Add the boxes, rails and jumps that you ride at this spot."
      action={{ label: 'Add a feature', onPress: openFeatureForm }}
    />
  );
}
