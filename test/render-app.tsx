import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../src/services/services-context';
import type { TestDatabase } from './test-database';
import { createTestServices } from './test-services';

/** Renders the app's real routes on `database`, and returns the services that they call. */
export async function renderApp(
  database: TestDatabase,
  initialUrl = '/',
  services = createTestServices(database),
) {
  await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}
