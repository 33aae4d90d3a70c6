import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession, insertTrick } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { retireFeature } from '../../database/features';

it('marks a retired feature in the land rates by feature', async () => {
  const database = await createTestDatabase();
  const trickId = await insertTrick(database);
  const featureId = await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId }] });
  await database.write((transaction) => retireFeature(transaction, featureId));

  await renderApp(database, `/tricks/${trickId}`);

  expect(await screen.findByText('1 of 1 landed · North Park · retired')).toBeOnTheScreen();
});
