import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { findConfirmation, pressButton, pressConfirmationAction } from '../../../test/user-actions';

async function createRiddenFeature() {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database, { name: 'Flat box' });
  await insertSession(database, {
    attempts: [{ featureId, quality: 8 }, { featureId }, { featureId, landed: false }],
  });
  return { database, sheetUrl: `/features/${featureId}` };
}

async function openFeatureSheet() {
  const { database, sheetUrl } = await createRiddenFeature();
  return { database, services: await renderApp(database, sheetUrl) };
}

it("shows the feature's figures", async () => {
  await openFeatureSheet();

  expect(await screen.findByLabelText('Attempts: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Landings: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Land rate: 66.7%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best mark: 8')).toBeOnTheScreen();
});

it('counts the attempts that a deletion would remove', async () => {
  const { services } = await openFeatureSheet();

  await pressButton('Delete');

  const { message } = await findConfirmation(services);
  expect(message).toContain('Delete Flat box and its 3 attempts?');
});

it('retires a feature from the delete confirmation, with its attempts intact', async () => {
  const { database, services } = await openFeatureSheet();

  await pressButton('Delete');
  await pressConfirmationAction(services, 'Retire');

  expect(await screen.findByText('0 features · 0% covered')).toBeOnTheScreen();
  expect(database.selectRows('SELECT id FROM attempt')).toHaveLength(3);
});

it('brings a retired feature back from the feature list', async () => {
  await openFeatureSheet();
  await pressButton('Retire');
  await pressButton('Feature list');

  await pressButton('Bring back');

  expect(await screen.findByRole('heading', { name: 'Ridden' })).toBeOnTheScreen();
});

it('offers Retry after a failed read', async () => {
  const { database, sheetUrl } = await createRiddenFeature();
  database.failStatements(/FROM feature/);
  await renderApp(database, sheetUrl);
  await screen.findByText("Couldn't read your logbook");
  database.failStatements(null);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Attempts: 3')).toBeOnTheScreen();
});
