import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { insertSession, insertSessionDraft, insertSpot } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { fillField, pressButton, pressConfirmationAction } from '../../../test/user-actions';

const SELECT_DRAFT_NOTES =
  "SELECT json_extract(formValues, '$.notes') AS notes FROM sessionDraft ORDER BY notes";

async function createDatabaseWithDraft() {
  const database = await createTestDatabase();
  const draft = await insertSessionDraft(database, {
    spotId: await insertSpot(database),
    notes: 'Icy',
  });
  return { database, draftUrl: `/session-form?draftId=${draft.id}` };
}

async function runPendingTimers() {
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function expectNoDraft(database: TestDatabase) {
  await waitFor(() => expect(database.selectRows(SELECT_DRAFT_NOTES)).toEqual([]));
}

describe('writing', () => {
  it('stores a new session beside an existing draft', async () => {
    const { database } = await createDatabaseWithDraft();
    await renderApp(database, '/session-form');

    await fillField('Notes', 'Slush');
    await runPendingTimers();

    expect(database.selectRows(SELECT_DRAFT_NOTES)).toEqual([{ notes: 'Icy' }, { notes: 'Slush' }]);
  });

  it('runs one write and no query for consecutive keystrokes', async () => {
    const { database, draftUrl } = await createDatabaseWithDraft();
    await renderApp(database, draftUrl);
    await screen.findByLabelText('Notes');
    const executeSpy = jest.spyOn(database.connection, 'execute');

    await fillField('Notes', 'Icy,');
    await fillField('Notes', 'Icy, f');
    await runPendingTimers();

    expect(executeSpy.mock.calls.map(([sql]) => sql)).toEqual([
      'BEGIN IMMEDIATE',
      expect.stringContaining('INTO sessionDraft'),
      'COMMIT',
    ]);
  });

  it('stores the draft at once when the app goes to the background', async () => {
    const { database, draftUrl } = await createDatabaseWithDraft();
    await renderApp(database, draftUrl);
    await fillField('Notes', 'Slush');
    const notifyStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    await act(async () => notifyStateChange?.('background'));

    expect(database.selectRows(SELECT_DRAFT_NOTES)).toEqual([{ notes: 'Slush' }]);
  });

  it('stores no draft for an unchanged form', async () => {
    const database = await createTestDatabase();
    await insertSpot(database);
    await renderApp(database, '/session-form');
    await screen.findByLabelText('Notes');

    await runPendingTimers();

    await expectNoDraft(database);
  });

  it('stores no draft for a stored session', async () => {
    const database = await createTestDatabase();
    const session = await insertSession(database);
    await renderApp(database, `/session-form?sessionId=${session.id}`);

    await fillField('Notes', 'Slush');
    await runPendingTimers();

    await expectNoDraft(database);
  });
});

describe('offering', () => {
  it('asks at launch', async () => {
    const { database } = await createDatabaseWithDraft();
    const services = await renderApp(database);

    await pressConfirmationAction(services, 'Continue');

    expect(await screen.findByDisplayValue('Icy')).toBeOnTheScreen();
  });

  it.each(['/sessions', '/session-form'])('lists the draft on %s', async (url) => {
    const { database } = await createDatabaseWithDraft();
    const services = await renderApp(database, url);

    await pressButton('Continue');

    expect(await screen.findByDisplayValue('Icy')).toBeOnTheScreen();
    expect(services.showConfirmation).not.toHaveBeenCalled();
  });
});

describe('discarding', () => {
  it('deletes the draft when its form is cancelled', async () => {
    const { database, draftUrl } = await createDatabaseWithDraft();
    const services = await renderApp(database, draftUrl);

    await pressButton('Cancel');
    await pressConfirmationAction(services, 'Discard');
    await runPendingTimers();

    await expectNoDraft(database);
  });

  it('deletes the draft from the session list', async () => {
    const { database } = await createDatabaseWithDraft();
    const services = await renderApp(database, '/sessions');

    await pressButton('Delete');
    await pressConfirmationAction(services, 'Delete');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});
