import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { pressButton } from '../../../test/user-actions';

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  featureId = await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId, trick: 'Pretzel', difficulty: 5 }] });
});

it.each([
  ['Spread', '2 of 40 points, 1 of 20 tricks'],
  ['Type range', '4.3 of 30 points, 1 of 7 types'],
  ['Difficulty', '30 of 30 points, average 5'],
])('shows %s against its maximum', async (name, expectedText) => {
  await renderApp(database, '/style');

  expect(await screen.findByRole('progressbar', { name })).toHaveAccessibilityValue({
    text: expectedText,
  });
});

it('explains that a warm-up can lower the score', async () => {
  await renderApp(database, '/style');

  expect(await screen.findByText(/easy attempts lower it/)).toBeOnTheScreen();
});

it("compares the score with the previous season's", async () => {
  await insertSession(database, { date: '2026-02-01', attempts: [{ featureId }] });

  await renderApp(database, '/style');

  expect(await screen.findByText('Up 30 from 6.3 in 2025–26')).toBeOnTheScreen();
});

it('has no comparison in the first season', async () => {
  await renderApp(database, '/style');
  await screen.findByText('36.3');

  expect(screen.queryByText(/in 2025–26/)).not.toBeOnTheScreen();
});

it('shows the score of a past season', async () => {
  await insertSession(database, { date: '2026-02-01', attempts: [{ featureId }] });
  await renderApp(database, '/style');

  await pressButton('Previous season');

  expect(await screen.findByText('13.7 points to Park Regular')).toBeOnTheScreen();
});
