import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { insertSpot } from '../factories';
import { tapMap } from '../map-gestures';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { fillField, layOutMap, pressButton, selectChip } from '../user-actions';

async function addKinkedRail() {
  const database = await createTestDatabase();
  await insertSpot(database);
  await renderApp(database);
  await layOutMap();
  await pressButton('Add a feature');
  await fillField('Name', 'Kink');
  await selectChip('Kinked rail');
  await selectChip('High');
  await fillField('Length', '6');
  await pressButton('Save');
  return screen.findByRole('button', { name: 'Kink, Kinked rail, High risk' });
}

it('check 1: a fresh install opens on the empty Spot library, without a sign-in', async () => {
  await renderApp(await createTestDatabase());

  expect(await screen.findByRole('button', { name: 'Create your first spot' })).toBeOnTheScreen();
  expect(screen.getByText('Spot library')).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?in/i)).not.toBeOnTheScreen();
});

it('check 2: a high-risk kinked rail is drawn as a bent orange line', async () => {
  const marker = await addKinkedRail();

  const [orangePath] = marker.queryAll(
    ({ props }) => props.stroke?.payload === processColor('#F08C00'),
  );
  // A vertical segment, a diagonal one and another vertical one.
  expect(orangePath.props.d).toMatch(/^M[^a-z]+v[^a-z]+l[^a-z]+v[^a-z]+$/);
});

it('check 2: tapping a feature shows its size and risk', async () => {
  await addKinkedRail();

  await tapMap({ x: 200, y: 300 });

  expect(await screen.findByText('Kinked rail · 6 m long · 0.8 m high')).toBeOnTheScreen();
  expect(screen.getByText('High risk')).toBeOnTheScreen();
});
