import { screen } from '@testing-library/react-native';

import { insertFeature, insertTrick, insertTrickResults } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  featureId = await insertFeature(database);
});

async function openNewTrickForm(name: string) {
  await renderApp(database, '/tricks');
  await pressButton('Add trick');
  await fillField('Name', name);
}

async function openIndyForm() {
  await insertTrickResults(database, { featureId, trick: 'Indy', difficulty: 2, results: 'LML' });
  await renderApp(database, '/tricks');
  await pressButton(/^Indy/);
  await pressButton('Details');
  await pressButton('Edit');
}

it('creates a trick', async () => {
  await openNewTrickForm('Flying squirrel');

  await selectChip('4');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Flying squirrel, difficulty 4/)).toBeOnTheScreen();
});

it('fills the form from a catalogue suggestion', async () => {
  await openNewTrickForm('bs5');

  await pressButton('Backside 540');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Backside 540, difficulty 4/)).toBeOnTheScreen();
});

it("defaults to the catalogue's difficulty for the typed name", async () => {
  await openNewTrickForm('fs3');

  expect(screen.getByRole('radio', { name: '3' })).toBeChecked();
});

it('keeps a selected difficulty when the name changes', async () => {
  await openNewTrickForm('fs');
  await selectChip('5');

  await fillField('Name', 'fs3');

  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

it.each([
  ['épaule', 'Épaule'],
  ['метод', 'Метод'],
  ['indy ', 'Indy'],
])('rejects "%s" when "%s" exists', async (typedName, storedName) => {
  await insertTrick(database, { name: storedName });
  await openNewTrickForm(typedName);

  await pressButton('Save');

  expect(await screen.findByText('You already have a trick with this name')).toBeOnTheScreen();
  expect(database.selectRows('SELECT name FROM trick')).toEqual([{ name: storedName }]);
});

it('suggests the existing trick that a name means', async () => {
  await insertTrick(database, { name: 'Frontside 180' });

  await openNewTrickForm('FS 180');

  expect(screen.getByText(/You already have this trick as Frontside 180/)).toBeOnTheScreen();
});

it('saves a name that means an existing trick', async () => {
  await insertTrick(database, { name: 'Frontside 180' });
  await openNewTrickForm('FS 180');

  await pressButton('Save');

  expect(await screen.findByLabelText(/^FS 180, difficulty 2/)).toBeOnTheScreen();
});

it('renames a trick without changing its difficulty', async () => {
  await openIndyForm();

  await fillField('Name', 'Method');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Method' })).toBeOnTheScreen();
  expect(screen.getByText('Difficulty 2')).toBeOnTheScreen();
});

it('says how many attempts a new difficulty rescores', async () => {
  await openIndyForm();

  await selectChip('3');

  expect(screen.getByText(/This rescores 3 attempts/)).toBeOnTheScreen();
});
