import { fireEvent, screen } from '@testing-library/react-native';

import { insertFeature } from '../../../test/factories';
import { dragOnMap, pinchMap, tapMap } from '../../../test/map-gestures';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { layOutMap } from '../../../test/user-actions';

/** Features 100 units apart, from x = 400 to 600, which the map shows from x = 100 to 300 dp. */
async function openMapWithThreeFeatures() {
  const database = await createTestDatabase();
  for (const [index, name] of ['Left', 'Middle', 'Right'].entries()) {
    await insertFeature(database, {
      name,
      placement: { x: 400 + 100 * index, y: 500, rotation: 0 },
    });
  }
  await renderApp(database);
  await layOutMap({ width: 400, height: 800 });
}

it('pans the map, not the feature under the finger, outside Edit layout', async () => {
  await openMapWithThreeFeatures();

  await dragOnMap({ x: 200, y: 400 }, { x: 300, y: 400 });
  await tapMap({ x: 200, y: 400 });

  expect(await screen.findByRole('heading', { name: 'Left' })).toBeOnTheScreen();
});

it('zooms about the fingers', async () => {
  await openMapWithThreeFeatures();

  await pinchMap({ x: 100, y: 400 }, 2);
  await tapMap({ x: 300, y: 400 });

  expect(await screen.findByRole('heading', { name: 'Middle' })).toBeOnTheScreen();
});

it.each(['accessibilityAction', 'accessibilityTap'])(
  "opens a feature on a screen reader's %s",
  async (eventName) => {
    await openMapWithThreeFeatures();

    await fireEvent(screen.getByRole('button', { name: /^Right/ }), eventName);

    expect(await screen.findByRole('heading', { name: 'Right' })).toBeOnTheScreen();
  },
);
