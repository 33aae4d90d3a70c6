import { screen } from '@testing-library/react-native';

import { setPreferences } from '../../../test/factories';
import { createParkLogbook, type TestPark } from '../../../test/logbooks';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const PARK: TestPark = { 'Flat box': ['box', 'low'] };

it.each([
  [1, '+6.3'],
  [0, '+6'],
] as const)('shows the points at rounding %i as %s', async (rounding, expectedPoints) => {
  const database = await createParkLogbook(PARK);
  await setPreferences(database, { rounding });

  await renderApp(database, '/style');

  expect(await screen.findByText(expectedPoints)).toBeOnTheScreen();
});

it('adds a target to Quick log with one press', async () => {
  const database = await createParkLogbook(PARK);
  await renderApp(database, '/style');

  await pressButton(/^50-50 on Flat box/);

  expect(await screen.findByText('In line')).toBeOnTheScreen();
  expect(
    database.selectRows('SELECT name, featureId FROM quickLogRow JOIN trick ON id = trickId'),
  ).toEqual([{ name: '50-50', featureId: database.featureIds['Flat box'] }]);
});

it('says what to do when every feature is too risky', async () => {
  const database = await createParkLogbook({ Kink: ['kinkedRail', 'high'] });

  await renderApp(database, '/style');

  expect(await screen.findByText(/too big a step/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review features' })).toBeOnTheScreen();
});
