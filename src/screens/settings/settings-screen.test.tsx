import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import {
  openTab,
  pressButton,
  pressConfirmationAction,
  selectChip,
} from '../../../test/user-actions';

it.each(['Metric', '1 decimal', '7'])('selects %s by default', async (name) => {
  await renderApp(await createTestDatabase(), '/settings');

  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

it('applies the rounding to a screen that was already open', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId, difficulty: 5 }] });
  await renderApp(database, '/style');
  await screen.findByText('3.7 points to Styled Rider');

  await openTab('More');
  await pressButton('Settings');
  await selectChip('0 decimals');
  await pressButton('Save');
  await openTab('Style');

  expect(await screen.findByText('4 points to Styled Rider')).toBeOnTheScreen();
});

it('discards a change after Cancel is confirmed', async () => {
  const services = await renderApp(await createTestDatabase(), '/more');
  await pressButton('Settings');
  await selectChip('Imperial');

  await pressButton('Cancel');
  await pressConfirmationAction(services, 'Discard');
  await pressButton('Settings');

  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
});

it('keeps the choices after a failed save', async () => {
  const database = await createTestDatabase();
  await renderApp(database, '/settings');
  await selectChip('Imperial');
  database.failStatements(/UPDATE preferences/);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});
