import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature, insertSpot } from '../../../test/factories';
import { dragOnMap, tapMap } from '../../../test/map-gestures';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, pauseDatabase } from '../../../test/test-database';
import {
  layOutMap,
  openTab,
  pressButton,
  pressConfirmationAction,
  selectChip,
} from '../../../test/user-actions';

// The map opens centred on its one feature, at 1 dp per canvas unit.
const BOX_ON_SCREEN = { x: 200, y: 400 };

async function openEditLayout() {
  const database = await createTestDatabase();
  await insertFeature(database, { name: 'Flat box', placement: { x: 500, y: 500, rotation: 0 } });
  const services = await renderApp(database);
  await layOutMap({ width: 400, height: 800 });
  await pressButton('Edit layout');
  return { database, services };
}

function expectFeatures(database, expectedFeatures) {
  return waitFor(() =>
    expect(database.selectRows('SELECT * FROM feature ORDER BY addedAt')).toMatchObject(
      expectedFeatures,
    ),
  );
}

async function undoLastEdit() {
  await screen.findByRole('button', { name: 'Undo', disabled: false });
  await pressButton('Undo');
}

it('opens from the card on an empty map', async () => {
  const database = await createTestDatabase();
  await insertSpot(database);
  await renderApp(database);

  await pressButton('Draw your park');

  expect(screen.getByRole('radio', { name: 'Kinked rail' })).toBeOnTheScreen();
});

it('places a feature with a default name, size and risk at the tapped position', async () => {
  const { database } = await openEditLayout();

  await selectChip('Rail');
  await tapMap({ x: 100, y: 200 });

  await expectFeatures(database, [
    { name: 'Flat box' },
    { name: 'Rail 1', type: 'rail', lengthM: 6, risk: 'medium', x: 400, y: 300 },
  ]);
});

it("gives a placed feature the palette's risk", async () => {
  const { database } = await openEditLayout();

  await selectChip('Extreme');
  await selectChip('Jump');
  await tapMap({ x: 100, y: 200 });

  await expectFeatures(database, [{ name: 'Flat box' }, { name: 'Jump 1', risk: 'extreme' }]);
});

it('stores the position that a feature is dragged to', async () => {
  const { database } = await openEditLayout();

  await dragOnMap(BOX_ON_SCREEN, { x: 250, y: 300 });

  await expectFeatures(database, [{ x: 550, y: 400 }]);
});

it('keeps a dragged feature on the canvas', async () => {
  const { database } = await openEditLayout();

  await dragOnMap(BOX_ON_SCREEN, { x: -900, y: 2000 });

  await expectFeatures(database, [{ x: 0, y: 1000 }]);
});

it.each([
  ['Rotate right', { rotation: 15 }],
  ['Rotate left', { rotation: 345 }],
  ['Move up', { x: 500, y: 480 }],
])('applies %s to the selected feature', async (buttonName, expectedPlacement) => {
  const { database } = await openEditLayout();
  await tapMap(BOX_ON_SCREEN);

  await pressButton(buttonName);

  await expectFeatures(database, [expectedPlacement]);
});

it('applies every press that arrives before the first is saved', async () => {
  const { database } = await openEditLayout();
  await tapMap(BOX_ON_SCREEN);
  const resumeDatabase = pauseDatabase(database);

  for (const name of ['Move right', 'Rotate right', 'Rotate right']) await pressButton(name);
  resumeDatabase();

  await expectFeatures(database, [{ x: 520, rotation: 30 }]);
});

it('has nothing to undo after a visit to another screen', async () => {
  await openEditLayout();
  await dragOnMap(BOX_ON_SCREEN, { x: 250, y: 300 });
  await screen.findByRole('button', { name: 'Undo', disabled: false });

  await openTab('More');
  await openTab('Map');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('undoes a move', async () => {
  const { database } = await openEditLayout();
  await dragOnMap(BOX_ON_SCREEN, { x: 250, y: 300 });

  await undoLastEdit();

  await expectFeatures(database, [{ x: 500, y: 500 }]);
});

it('undoes a rotation', async () => {
  const { database } = await openEditLayout();
  await tapMap(BOX_ON_SCREEN);
  await pressButton('Rotate right');

  await undoLastEdit();

  await expectFeatures(database, [{ rotation: 0 }]);
});

it('undoes a placement', async () => {
  const { database } = await openEditLayout();
  await selectChip('Rail');
  await tapMap({ x: 100, y: 200 });

  await undoLastEdit();

  await expectFeatures(database, [{ name: 'Flat box' }]);
});

it('duplicates a feature beside the original', async () => {
  const { database } = await openEditLayout();
  await tapMap(BOX_ON_SCREEN);

  await pressButton('Duplicate');

  await expectFeatures(database, [
    { name: 'Flat box' },
    { name: 'Box 2', type: 'box', risk: 'low', x: 570, y: 570 },
  ]);
});

it('deletes the selected feature after a confirmation', async () => {
  const { database, services } = await openEditLayout();
  await tapMap(BOX_ON_SCREEN);

  await pressButton('Delete');
  await pressConfirmationAction(services, 'Delete');

  await expectFeatures(database, []);
});

it('reports a move that cannot be saved', async () => {
  const { database, services } = await openEditLayout();
  database.failStatements(/UPDATE feature/);

  await dragOnMap(BOX_ON_SCREEN, { x: 250, y: 300 });

  await waitFor(() =>
    expect(services.showToast).toHaveBeenCalledWith("Couldn't save, try again", 'error'),
  );
});
