import { screen, within } from '@testing-library/react-native';

import { insertFeature } from '../factories';
import { tapMap } from '../map-gestures';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { layOutMap, openTab, pressButton, selectChip } from '../user-actions';

it('check 3: a 6 m feature reads 19.7 ft after a switch to imperial', async () => {
  const database = await createTestDatabase();
  await insertFeature(database, { lengthM: 6 });
  await renderApp(database, '/more');

  await pressButton('Settings');
  await selectChip('Imperial');
  await pressButton('Save');
  await openTab('Map');
  await layOutMap();
  await tapMap({ x: 200, y: 300 });

  expect(await screen.findByText(/19\.7 ft long/)).toBeOnTheScreen();
});

it('check 5: a new session starts with the default session mark', async () => {
  const database = await createTestDatabase();
  await insertFeature(database);
  await renderApp(database, '/more');

  await pressButton('Settings');
  await selectChip('9', 'Default session mark');
  await pressButton('Save');
  await openTab('Map');
  await pressButton('New session');

  const markField = within(await screen.findByLabelText('Session mark'));
  expect(markField.getByRole('radio', { name: '9' })).toBeChecked();
});
