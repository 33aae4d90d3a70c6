import { router } from 'expo-router';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/empty-state';

export function NoSpotsState(): ReactNode {
  return (
    <EmptyState
      icon={MountainSnow}
      title="Start with your home park"
      message="A spot is a park you ride. Draw its boxes, rails and jumps, then log every attempt on them."
      action={{ label: 'Create your first spot', onPress: () => router.navigate('/spot-form') }}
    />
  );
}
