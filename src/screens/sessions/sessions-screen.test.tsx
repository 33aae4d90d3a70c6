import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import {
  fillField,
  findConfirmation,
  pressButton,
  pressConfirmationAction,
  selectChip,
} from '../../../test/user-actions';

async function renderOneSession() {
  const database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId }, { featureId, landed: false }] });
  return renderApp(database, '/sessions');
}

it('lists the sessions by date, newest first', async () => {
  const database = await createTestDatabase();
  await insertSession(database, { date: '2027-01-02' });
  await insertSession(database, { date: '2027-01-05' });
  await insertSession(database, { date: '2027-01-03' });

  await renderApp(database, '/sessions');

  const dates = await screen.findAllByText(/Jan 2027$/);
  expect(dates.map((date) => date.props.children)).toEqual([
    '5 Jan 2027',
    '3 Jan 2027',
    '2 Jan 2027',
  ]);
});

it('puts a heading above the sessions of each season', async () => {
  const database = await createTestDatabase();
  await insertSession(database, { date: '2026-09-30' });
  await insertSession(database, { date: '2026-10-01' });

  await renderApp(database, '/sessions');

  const texts = await screen.findAllByText(/^Season|2026$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Season 2026–27',
    '1 Oct 2026',
    'Season 2025–26',
    '30 Sep 2026',
  ]);
});

it('shows an edit after it is saved', async () => {
  await renderOneSession();

  await pressButton('7 Jan 2027, North Park · 1 of 2 landed, mark 7');
  await selectChip('9', 'Session mark');
  await fillField('Notes', 'Soft landings');
  await pressButton('Remove attempt 2');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: '7 Jan 2027, North Park · 1 of 1 landed, mark 9' }),
  ).toHaveTextContent(/Soft landings/);
});

it('counts the attempts that a deletion removes', async () => {
  const services = await renderOneSession();

  await pressButton('Delete');

  expect(await findConfirmation(services)).toMatchObject({
    message: 'Delete the session of 7 Jan 2027 and its 2 attempts?',
  });
});

it('removes a session after its deletion is confirmed', async () => {
  const services = await renderOneSession();

  await pressButton('Delete');
  await pressConfirmationAction(services, 'Delete');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('offers Retry instead of an empty list when the read fails', async () => {
  const database = await createTestDatabase();
  await insertSession(database);
  database.failStatements(/AS landingCount/);

  await renderApp(database, '/sessions');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).not.toBeOnTheScreen();
});
