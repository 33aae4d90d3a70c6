import { keepPreviousData, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses without a network connection.
        networkMode: 'always',
        retry: false,
        // Data changes only through a mutation, which invalidates it.
        staleTime: Infinity,
        // No cache outlives its screen, so a form never initializes from an outdated result.
        gcTime: 0,
        // A screen that regains focus shows its last result until the new one arrives.
        placeholderData: keepPreviousData,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  // The date, and with it the season, may have changed while the app was in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    });
    return () => subscription.remove();
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
