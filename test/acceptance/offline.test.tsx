import { globSync } from 'node:fs';
import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { insertSession, setPreferences } from '../factories';
import { insertQuickLogRow } from '../logging-factories';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { pressButton } from '../user-actions';

/** Each route's URL, and text that it shows once its data is read. */
const ROUTES: [string, string | RegExp][] = [
  ['/', '1 feature · 100% covered'],
  ['/tricks', 'Indy'],
  ['/style', '13.7 points to Park Regular'],
  ['/progress', '1 session'],
  ['/more', 'Summary card'],
  ['/spots', '1 feature · 100% covered'],
  ['/spots/:spotId', '1 feature · 100% covered'],
  ['/spot-form?spotId=:spotId', 'Save'],
  ['/features?spotId=:spotId', 'Flat box'],
  ['/features/:featureId', 'Low risk'],
  ['/feature-form?spotId=:spotId', 'Save'],
  ['/tricks/:trickId', 'Indy'],
  ['/trick-form?trickId=:trickId', 'Save'],
  ['/quick-log', 'Indy'],
  ['/sessions', 'Icy landings'],
  ['/session-form?sessionId=:sessionId', 'Indy'],
  ['/session-review?sessionId=:sessionId', '100%'],
  ['/summary', /Sessions: 1/],
  ['/profile', /November to October/],
  ['/settings', /19\.7 ft/],
  ['/your-data', '1 session logged so far'],
];

async function renderPopulatedApp(urlPattern: string) {
  const database = await createTestDatabase();
  await setPreferences(database, { units: 'imperial', seasonStartMonth: 11 });
  const { featureId, trickId } = await insertQuickLogRow(database, 'Indy');
  const session = await insertSession(database, {
    notes: 'Icy landings',
    attempts: [{ featureId }],
  });
  const url = urlPattern
    .replace(':spotId', session.spotId)
    .replace(':featureId', featureId)
    .replace(':trickId', trickId)
    .replace(':sessionId', session.id);
  await renderApp(database, url);
}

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
