import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { insertSession } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { openTab, pressButton, selectChip } from '../../../test/user-actions';

let database: TestDatabase;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  database = await createTestDatabase();
  await insertSession(database, { date: '2025-10-15' });
  await insertSession(database, { date: '2027-01-07' });
  await renderApp(database, '/style');
});

async function selectPreviousSeason() {
  await pressButton('Previous season');
  await screen.findByLabelText('Season 2025–26');
}

async function resumeAppAt(time: string) {
  database.clock.setTime(time);
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

it('starts on the current season, which has no next one', async () => {
  expect(await screen.findByLabelText('Season 2026–27')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next season' })).toBeDisabled();
});

it('stops at the first season with a session', async () => {
  await selectPreviousSeason();

  expect(screen.getByRole('button', { name: 'Previous season' })).toBeDisabled();
});

it('shares the selection with Progress', async () => {
  await selectPreviousSeason();

  await openTab('Progress');

  expect(await screen.findByLabelText('First lap, achieved 15 Oct 2025')).toBeOnTheScreen();
});

it('shares the selection with the summary', async () => {
  await selectPreviousSeason();

  await openTab('More');
  await pressButton('Summary card');

  expect(await screen.findByText(/1 Oct 2025 – 30 Sep 2026/)).toBeOnTheScreen();
});

it('returns to the current season when a new start month empties the selected one', async () => {
  await selectPreviousSeason();

  await openTab('More');
  await pressButton('Profile');
  await selectChip('Nov');
  await pressButton('Save');
  await openTab('Style');

  expect(await screen.findByLabelText('Season 2026–27')).toBeOnTheScreen();
});

it('follows the date into a new season after the current one was selected again', async () => {
  await selectPreviousSeason();
  await pressButton('Next season');
  await screen.findByLabelText('Season 2026–27');

  await resumeAppAt('2027-10-01T08:00:00');

  expect(await screen.findByLabelText('Season 2027–28')).toBeOnTheScreen();
});
