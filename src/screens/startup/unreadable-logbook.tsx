import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NewerSchemaError } from '../../domain/errors';
import { EmptyStateWithRestore } from '../your-data/empty-state-with-restore';

export function UnreadableLogbook({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <EmptyStateWithRestore
        icon={TriangleAlert}
        title="Couldn't open your logbook"
        message={
          error instanceof NewerSchemaError
            ? 'It was saved by a newer version of the app. Update the app to open it. Nothing has been changed.'
            : 'The file on this phone could not be read. Nothing has been changed. If Retry fails too, restore a backup.'
        }
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </SafeAreaView>
  );
}
