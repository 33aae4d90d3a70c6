import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Only a link from outside the app can name an unknown route. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
