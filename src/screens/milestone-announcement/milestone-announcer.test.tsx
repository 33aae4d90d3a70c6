import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { insertFeature, insertSession } from '../../../test/factories';
import { pressRowButton, renderQuickLog } from '../../../test/quick-log-screen';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { pressButton, pressConfirmationAction, selectChip } from '../../../test/user-actions';

let database: TestDatabase;
let featureId: string;

beforeEach(async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  database = await createTestDatabase();
  featureId = await insertFeature(database);
});

async function saveNewSession() {
  const services = await renderApp(database, '/session-form');
  await pressButton('Save');
  await waitFor(() => expect(services.showToast).toHaveBeenCalled());
  return services;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('shows the milestones of a save in addition to its toast', async () => {
  const services = await saveNewSession();

  expect(screen.getByText('First lap, Reached First Turns')).toBeOnTheScreen();
  expect(services.showToast.mock.calls).toEqual([['Session saved', 'success']]);
});

it('announces the milestones to a screen reader', async () => {
  await saveNewSession();

  await advanceTime(1500);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'New milestones in 2026–27: First lap, Reached First Turns',
  );
});

it('removes the banner after six seconds', async () => {
  await saveNewSession();
  const title = screen.getByText('New milestones in 2026–27');

  await advanceTime(6000);

  expect(title).not.toBeOnTheScreen();
});

it('adds the milestones of a second Quick log tap to those displayed', async () => {
  await renderQuickLog();
  await pressRowButton('Indy', 'Missed');

  await pressRowButton('Indy', 'Landed');

  expect(await screen.findByText(/^First lap, .*First landing/)).toBeOnTheScreen();
});

it('shows a milestone that deleting a feature earns', async () => {
  const uncoveredFeatureId = await insertFeature(database);
  await insertSession(database, { attempts: [{ featureId }] });
  const services = await renderApp(database, `/features/${uncoveredFeatureId}`);

  await pressButton('Delete');
  await pressConfirmationAction(services, 'Delete');

  expect(await screen.findByText('Full coverage')).toBeOnTheScreen();
});

it('does not repeat a milestone of an earlier save', async () => {
  await insertSession(database, { date: '2027-01-02' });

  await saveNewSession();

  expect(screen.queryByText(/^New milestone/)).not.toBeOnTheScreen();
});

it('shows nothing when the commit fails', async () => {
  database.failStatements(/COMMIT/);

  await saveNewSession();

  expect(screen.queryByText(/^New milestone/)).not.toBeOnTheScreen();
});

it('shows nothing when a new start month moves the records to another season', async () => {
  await insertSession(database);
  const services = await renderApp(database, '/profile');

  await selectChip('Jan');
  await pressButton('Save');

  await waitFor(() => expect(services.showToast).toHaveBeenCalledWith('Profile saved', 'success'));
  expect(screen.queryByText(/^New milestone/)).not.toBeOnTheScreen();
});
