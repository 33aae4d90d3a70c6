import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/empty-state';
import { NewerSchemaError } from '../../domain/errors';
import { DatabaseContext, useOpenDatabase } from '../../queries/database-context';

/** Renders `children` once the database is open, or explains why it cannot be opened. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: database, error, refetch } = useOpenDatabase();
  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  if (!error) return null;
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn't open your logbook"
      message={
        error instanceof NewerSchemaError
          ? 'It was saved by a newer version of the app. Update the app to open it. Nothing has been changed.'
          : 'The file on this phone could not be read. Nothing has been changed.'
      }
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
