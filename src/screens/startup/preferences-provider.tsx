import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ReadError } from '../../components/read-error';
import { PreferencesContext, usePreferencesQuery } from '../../queries/preferences';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: preferences, isError, refetch } = usePreferencesQuery();
  return (
    <>
      {isError && (
        <SafeAreaView edges={['top']}>
          <ReadError onRetry={refetch} />
        </SafeAreaView>
      )}
      {preferences && <PreferencesContext value={preferences}>{children}</PreferencesContext>}
    </>
  );
}
