import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ReadError } from '../../components/read-error';
import { PreferencesContext, usePreferencesQuery } from '../../queries/preferences';
import { UnreadableLogbook } from './unreadable-logbook';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: preferences, error, refetch } = usePreferencesQuery();
  if (!preferences) return error && <UnreadableLogbook error={error} onRetry={refetch} />;
  return (
    <>
      {error && (
        <SafeAreaView edges={['top']}>
          <ReadError onRetry={refetch} />
        </SafeAreaView>
      )}
      <PreferencesContext value={preferences}>{children}</PreferencesContext>
    </>
  );
}
