import { globSync } from 'node:fs';
import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { renderPopulatedApp, ROUTES } from '../routes';
import { pressButton } from '../user-actions';

beforeAll(() => onlineManager.setOnline(false));
afterAll(() => onlineManager.setOnline(true));

it.each(ROUTES)('check 11: %s loads offline', async (urlPattern, expectedText) => {
  await renderPopulatedApp(urlPattern);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('check 11: a write commits and refreshes its screen offline', async () => {
  await renderPopulatedApp('/quick-log');

  await pressButton('Missed');

  expect(await screen.findByText(/1 of 2 landed/)).toBeOnTheScreen();
});

it('check 11: ROUTES has one entry for each route file', () => {
  // Layouts begin with "_", and the not-found redirect with "+".
  const routeFiles = globSync('src/app/**/[!_+]*.tsx');

  expect(ROUTES).toHaveLength(routeFiles.length);
});
