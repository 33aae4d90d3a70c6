import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature, insertTrick, insertTrickResults } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import type { TestServices } from '../../../test/test-services';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';

let database: TestDatabase;
let services: TestServices;

beforeEach(async () => {
  database = await createTestDatabase();
  const featureId = await insertFeature(database, { type: 'jump' });
  await insertTrick(database, { name: 'FS 180' });
  await insertTrickResults(database, {
    featureId,
    trick: 'Indy',
    results: 'L',
    date: '2027-01-02',
  });
  services = await renderApp(database, `/features/${featureId}`);
  await pressButton('Log attempt here');
  await pressButton('Trick');
});

async function saveAndSelectLoggedTricks() {
  await pressButton('Save');
  await waitFor(() => expect(services.showToast).toHaveBeenCalledWith('Session saved', 'success'));
  return database.selectRows(
    `SELECT name, difficulty FROM attempt JOIN trick ON trick.id = trickId
     WHERE sessionDate = '2027-01-07'`,
  );
}

it("lists the feature's tricks, then the rider's others, then the catalogue", async () => {
  const rows = await screen.findAllByRole('button', { value: { text: /^Difficulty/ } });

  expect(rows.slice(0, 3).map((row) => row.props.accessibilityLabel)).toEqual([
    'Indy',
    'FS 180',
    'Straight air',
  ]);
});

it('creates a catalogue trick with its difficulty', async () => {
  await fillField('Search tricks', 'fs3');
  await pressButton('Frontside 360');

  expect(await saveAndSelectLoggedTricks()).toEqual([{ name: 'Frontside 360', difficulty: 3 }]);
});

it("suggests the rider's trick that the text means, instead of the catalogue's", async () => {
  await fillField('Search tricks', 'Frontside 180');

  expect(await screen.findByHintText('Your trick · same as "Frontside 180"')).toHaveAccessibleName(
    'FS 180',
  );
  expect(screen.queryByRole('button', { name: 'Frontside 180' })).toBeNull();
});

it('creates a name that means an existing trick, with the selected difficulty', async () => {
  await fillField('Search tricks', 'Front 1');
  await selectChip('4', 'Difficulty');
  await pressButton('Create "Front 1"');

  expect(await saveAndSelectLoggedTricks()).toEqual([{ name: 'Front 1', difficulty: 4 }]);
});

it('does not offer to create a name that exists', async () => {
  await fillField('Search tricks', 'indy ');

  expect(await screen.findByRole('button', { name: 'Indy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
});

it('rejects a name of more than 40 characters', async () => {
  await fillField('Search tricks', 'x'.repeat(41));

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 40 characters or fewer');
});
