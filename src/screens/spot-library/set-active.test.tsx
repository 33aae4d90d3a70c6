import { screen, waitFor } from '@testing-library/react-native';

import { insertSpot } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { pressButton } from '../../../test/user-actions';

async function renderTwoSpots(url: string) {
  const database = await createTestDatabase();
  await insertSpot(database, 'North Park');
  await insertSpot(database, 'Dome');
  await renderApp(database, url);
}

it("returns to the map when the library was opened from the map's title", async () => {
  await renderTwoSpots('/');
  await pressButton(/^North Park, /);

  await pressButton('Set active');

  expect(await screen.findByRole('button', { name: /^Dome, 0 features/ })).toBeOnTheScreen();
});

it('stays in the library when it was opened from More', async () => {
  await renderTwoSpots('/more');
  await pressButton('Spot library');

  await pressButton('Set active');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Set active' })).toHaveProp(
      'accessibilityHint',
      'North Park',
    ),
  );
});
