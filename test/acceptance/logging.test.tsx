import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession, insertSpot } from '../factories';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import {
  fillField,
  openTab,
  pressButton,
  pressConfirmationAction,
  selectChip,
} from '../user-actions';

it('check 4: a flipped tile shows the land rate and the best mark', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSession(database, {
    attempts: [
      { featureId, quality: 6 },
      { featureId, quality: 8 },
      { featureId, quality: 7 },
      { featureId, landed: false },
    ],
  });
  await renderApp(database, '/tricks');

  await pressButton(/^Indy/);

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByText('Best mark 8')).toBeOnTheScreen();
});

it('check 6: one landing of a difficulty 5 trick on a box scores 36.3', async () => {
  const database = await createTestDatabase();
  await insertFeature(database, { name: 'Flat box', type: 'box' });
  await renderApp(database);

  await pressButton('New session');
  await pressButton('Add attempt');
  await pressButton('Trick');
  await fillField('Search tricks', 'Pretzel combo');
  await selectChip('5', 'Difficulty');
  await pressButton('Create "Pretzel combo"');
  await pressButton('Feature');
  await pressButton('Flat box');
  await pressButton('Save');
  await openTab('Style');

  expect(await screen.findByText('36.3')).toBeOnTheScreen();
  expect(screen.getByText('Park Regular')).toBeOnTheScreen();
  expect(screen.getByText('3.7 points to Styled Rider')).toBeOnTheScreen();
});

it('check 10: deleting a feature removes its attempts from the land rate', async () => {
  const database = await createTestDatabase();
  const boxId = await insertFeature(database);
  const railId = await insertFeature(database, { name: 'Down rail', type: 'rail' });
  const railMiss = { featureId: railId, landed: false };
  await insertSession(database, { attempts: [{ featureId: boxId }, railMiss, railMiss, railMiss] });
  const services = await renderApp(database, `/features/${railId}`);

  await pressButton('Delete');
  await pressConfirmationAction(services, 'Delete');
  await openTab('Tricks');
  await pressButton(/^Indy/);

  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(database.selectRows('SELECT featureId FROM attempt')).toEqual([{ featureId: boxId }]);
});

it('check 12: a session with attempts cannot change its spot', async () => {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSpot(database, 'South Park');
  const session = await insertSession(database, { attempts: [{ featureId }] });
  await renderApp(database, `/session-form?sessionId=${session.id}`);

  await selectChip('South Park');

  expect(screen.getByRole('alert')).toHaveTextContent(/Remove them to change the spot/);
  expect(screen.getByRole('radio', { name: 'North Park' })).toBeChecked();
});
