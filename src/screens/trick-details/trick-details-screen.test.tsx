import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature, insertTrickResults } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import type { TestServices } from '../../../test/test-services';
import { findConfirmation, pressButton, pressConfirmationAction } from '../../../test/user-actions';

let database: TestDatabase;
let services: TestServices;

beforeEach(async () => {
  database = await createTestDatabase();
  const featureId = await insertFeature(database);
  await insertTrickResults(database, {
    featureId,
    trick: 'FS 180',
    results: 'ML',
    date: '2027-01-02',
  });
  await insertTrickResults(database, { featureId, trick: 'FS 180', results: 'L' });
  await insertTrickResults(database, {
    featureId,
    trick: 'Frontside 180',
    difficulty: 3,
    results: 'LL',
  });
  services = await renderApp(database, '/tricks');
  await pressButton(/^FS 180/);
  await pressButton('Details');
});

it('describes the chart of land rate by session', async () => {
  expect(
    await screen.findByLabelText('Land rate by session: 2 Jan 50%, Today 100%'),
  ).toBeOnTheScreen();
});

it('shows the results on each feature', async () => {
  expect(await screen.findByText('2 of 3 landed · North Park')).toBeOnTheScreen();
});

it('asks before deleting, and counts the attempts', async () => {
  await pressButton('Delete');

  expect((await findConfirmation(services)).message).toBe('Delete FS 180 and its 3 attempts?');
  expect(database.selectRows('SELECT id FROM attempt')).toHaveLength(5);
});

it('returns to an inventory without the trick after a confirmed deletion', async () => {
  await pressButton('Delete');

  await pressConfirmationAction(services, 'Delete');

  await waitFor(() =>
    expect(screen.getByHintText('Flips the tile')).toHaveTextContent(/Frontside 180/),
  );
});

describe('merge', () => {
  beforeEach(() => pressButton('Merge into…'));

  it('marks a trick that has the same meaning', async () => {
    expect(await screen.findByHintText('Looks like the same trick')).toHaveAccessibleName(
      'Frontside 180',
    );
  });

  it('asks first, and counts the moved and rescored attempts', async () => {
    await pressButton('Frontside 180');

    expect((await findConfirmation(services)).message).toBe(
      'Move 3 attempts to Frontside 180 and delete FS 180? This rescores 3 attempts at difficulty 3.',
    );
    expect(database.selectRows('SELECT id FROM trick')).toHaveLength(2);
  });

  it('shows the merged trick afterwards', async () => {
    await pressButton('Frontside 180');

    await pressConfirmationAction(services, 'Merge');

    expect(await screen.findByRole('heading', { name: 'Frontside 180' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Attempts: 5')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    database.failStatements(/DELETE FROM trick/);
    await pressButton('Frontside 180');

    await pressConfirmationAction(services, 'Merge');

    await waitFor(() =>
      expect(services.showToast).toHaveBeenCalledWith("Couldn't save, try again", 'error'),
    );
  });
});
