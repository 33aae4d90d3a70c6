import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { insertFeature, insertSpot, setPreferences } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';

async function openNewFeatureForm() {
  const database = await createTestDatabase();
  await renderApp(database, `/feature-form?spotId=${await insertSpot(database)}`);
  return database;
}

it("fills in the picked type's default name", async () => {
  await openNewFeatureForm();

  await selectChip('Pipe');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pipe 1');
});

it('keeps a typed name when the type changes', async () => {
  await openNewFeatureForm();
  await fillField('Name', 'Rainbow');

  await selectChip('Rail');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rainbow');
});

it('shows a field error for a length outside the limits', async () => {
  await openNewFeatureForm();
  await fillField('Length', '61');

  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 0.5 to 60 m')).toBeOnTheScreen();
});

it('announces a field error to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openNewFeatureForm();
  await fillField('Name', '');

  await pressButton('Save');

  await screen.findByText('Enter a name');
  expect(announce).toHaveBeenCalledWith('Enter a name');
});

it('stays filled after a failed save', async () => {
  const database = await openNewFeatureForm();
  await fillField('Name', 'Rainbow');
  database.failStatements(/INSERT INTO feature/);

  await pressButton('Save');

  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rainbow');
});

it('leaves exactly 6 m stored when a feature is renamed in imperial', async () => {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  const featureId = await insertFeature(database, { lengthM: 6 });
  await setPreferences(database, { units: 'imperial' });
  await renderApp(database, `/feature-form?spotId=${spotId}&featureId=${featureId}`);

  await fillField('Name', 'Renamed');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit layout' });
  expect(database.selectRows('SELECT name, lengthM FROM feature')).toEqual([
    { name: 'Renamed', lengthM: 6 },
  ]);
});
