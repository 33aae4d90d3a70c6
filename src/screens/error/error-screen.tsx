import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/empty-state';
import { useColors } from '../../theme/use-colors';

/** Replaces the app after a render error. It has no access to the database. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon={TriangleAlert}
        title="The app caught an edge"
        message="Something went wrong on this screen. Everything you saved is still in your logbook."
        action={{ label: 'Try again', onPress: retry }}
      />
    </SafeAreaView>
  );
}
