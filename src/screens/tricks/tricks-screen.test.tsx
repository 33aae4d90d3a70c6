import { screen } from '@testing-library/react-native';

import {
  insertFeature,
  insertSpot,
  insertTrick,
  insertTrickResults,
} from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';

async function renderInventory() {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertTrickResults(database, { featureId, trick: 'Indy', results: 'LLLM' });
  await insertTrickResults(database, { featureId, trick: 'Frontside 360', results: 'LMMM' });
  await insertTrick(database, { name: 'McTwist', difficulty: 5 });
  await renderApp(database, '/tricks');
}

async function listTileNames() {
  const tiles = await screen.findAllByHintText('Flips the tile');
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

it('starts empty', async () => {
  const database = await createTestDatabase();
  await insertSpot(database);

  await renderApp(database, '/tricks');

  expect(await screen.findByRole('button', { name: 'Add your first trick' })).toBeOnTheScreen();
});

it.each([
  ['Name', ['Frontside 360', 'Indy', 'McTwist']],
  ['Land rate', ['Indy', 'Frontside 360', 'McTwist']],
  ['Difficulty', ['McTwist', 'Frontside 360', 'Indy']],
])('sorts by %s', async (sortLabel, expectedNames) => {
  await renderInventory();

  await selectChip(sortLabel);

  expect(await listTileNames()).toEqual(expectedNames);
});

it('shows the trend on each tile', async () => {
  await renderInventory();

  expect(await screen.findByRole('button', { name: /^Indy/ })).toHaveTextContent(/Holding/);
  expect(screen.getByRole('button', { name: /^Frontside 360/ })).toHaveTextContent(/Learning/);
  expect(screen.getByRole('button', { name: /^McTwist/ })).toHaveTextContent(/New/);
});

it('finds a trick by its short name', async () => {
  await renderInventory();

  await fillField('Search tricks', 'fs3');

  expect(await listTileNames()).toEqual(['Frontside 360']);
});

it('creates a trick from a search without a match', async () => {
  await renderInventory();

  await fillField('Search tricks', 'Rock & roll 100%');
  await pressButton('Add it as a trick');
  await pressButton('Save');

  expect(await listTileNames()).toEqual(['Rock & roll 100%']);
});

it('opens the details from the back of a tile', async () => {
  await renderInventory();

  await pressButton(/^Indy/);
  await pressButton('Details');

  expect(await screen.findByText('First landed 7 Jan 2027')).toBeOnTheScreen();
});
