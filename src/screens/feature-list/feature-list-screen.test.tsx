import { screen } from '@testing-library/react-native';

import { insertFeature, insertSpot } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { pressButton } from '../../../test/user-actions';
import { retireFeature } from '../../database/features';

it('groups retired features by season, latest retirement first', async () => {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  for (const [name, time] of [
    ['Box 1', '2026-03-01T12:00:00'],
    ['Box 2', '2026-12-01T12:00:00'],
    ['Box 3', '2027-01-02T12:00:00'],
  ]) {
    database.clock.setTime(time);
    const featureId = await insertFeature(database, { name });
    await database.write((transaction) => retireFeature(transaction, featureId));
  }

  await renderApp(database, `/features?spotId=${spotId}`);

  const texts = await screen.findAllByText(/^Retired|^Box \d/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Retired in 2026–27',
    'Box 3',
    'Box 2',
    'Retired in 2025–26',
    'Box 1',
  ]);
});

it('opens from a map whose features are all retired', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await database.write((transaction) => retireFeature(transaction, featureId));
  await renderApp(database);

  await pressButton('See 1 retired feature');

  expect(await screen.findByRole('button', { name: 'Bring back' })).toBeOnTheScreen();
});
