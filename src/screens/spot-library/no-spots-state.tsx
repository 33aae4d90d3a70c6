import { router } from 'expo-router';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import type { ReactNode } from 'react';

import { EmptyStateWithRestore } from '../your-data/empty-state-with-restore';

export function NoSpotsState(): ReactNode {
  return (
    <EmptyStateWithRestore
      icon={MountainSnow}
      title="Start with your home park"
      message="A spot is a park you ride. Draw its boxes, rails and jumps, then log every attempt on them."
      action={{ label: 'Create your first spot', onPress: () => router.navigate('/spot-form') }}
    />
  );
}
