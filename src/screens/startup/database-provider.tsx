import type { ReactNode } from 'react';

import { DatabaseContext, useOpenDatabase } from '../../queries/database-context';
import { UnreadableLogbook } from './unreadable-logbook';

/** Renders `children` once the database is open, or explains why it cannot be opened. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: database, dataUpdatedAt, error, refetch } = useOpenDatabase();
  if (!database) return error && <UnreadableLogbook error={error} onRetry={refetch} />;
  return (
    // The key remounts every screen when a recovery replaces the database.
    <DatabaseContext key={dataUpdatedAt} value={database}>
      {children}
    </DatabaseContext>
  );
}
