import { screen } from '@testing-library/react-native';

import { insertFeature } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { createTestServices } from '../../../test/test-services';
import { pressButton } from '../../../test/user-actions';

function FailingDatePicker(): never {
  throw new Error('injected render failure');
}

async function causeRenderError() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const database = await createTestDatabase();
  await insertFeature(database);
  const services = { ...createTestServices(database), DatePicker: FailingDatePicker };
  await renderApp(database, '/', services);
  await pressButton('New session');
  await pressButton('Date');
}

afterEach(() => jest.restoreAllMocks());

it('explains a render error', async () => {
  await causeRenderError();

  expect(await screen.findByText(/Everything you saved is still/)).toBeOnTheScreen();
});

it('reopens the logbook on Try again', async () => {
  await causeRenderError();

  await pressButton('Try again');

  expect(await screen.findByText('North Park')).toBeOnTheScreen();
});

it('opens the map for a link to an unknown route', async () => {
  const database = await createTestDatabase();
  await insertFeature(database);

  await renderApp(database, '/unknown');

  expect(await screen.findByRole('button', { name: 'Edit layout' })).toBeOnTheScreen();
});
