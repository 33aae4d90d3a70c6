import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { insertFeature, insertSession, insertTrick } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, pauseDatabase } from '../../../test/test-database';
import type { TestServices } from '../../../test/test-services';
import { fillField, findConfirmation, pressButton, selectChip } from '../../../test/user-actions';
import { retireFeature } from '../../database/features';

async function renderNewSession() {
  const database = await createTestDatabase();
  await insertFeature(database, { name: 'Flat box' });
  await insertTrick(database, { name: 'Indy' });
  return { database, services: await renderApp(database, '/session-form') };
}

async function addIndyOnFlatBox() {
  await pressButton('Add attempt');
  await pressButton('Feature');
  await pressButton('Flat box');
  await pressButton('Indy');
}

async function waitForSave(services: TestServices) {
  await waitFor(() => expect(services.showToast).toHaveBeenCalledWith('Session saved', 'success'));
}

describe('Save', () => {
  it('shows the error and leaves the form filled when the write fails', async () => {
    const { database } = await renderNewSession();
    await fillField('Notes', 'Icy');
    await addIndyOnFlatBox();
    database.failStatements(/INSERT INTO attempt/);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Icy');
    expect(screen.getByRole('button', { name: 'Trick' })).toHaveTextContent('Indy');
  });

  it('saves once when it is pressed twice', async () => {
    const { database, services } = await renderNewSession();
    await addIndyOnFlatBox();
    const resumeDatabase = pauseDatabase(database);

    // Unlike pressButton, userEvent does not wait for the handler's promise.
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    resumeDatabase();
    await screen.findByRole('button', { name: 'Edit layout' });

    const saveToasts = services.showToast.mock.calls.filter(([text]) => text === 'Session saved');
    expect(saveToasts).toHaveLength(1);
    expect(database.selectRows('SELECT landed FROM attempt')).toEqual([{ landed: 1 }]);
  });

  it('offers no Discard once it has started', async () => {
    const { database, services } = await renderNewSession();
    await addIndyOnFlatBox();
    const resumeDatabase = pauseDatabase(database);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Cancel');
    resumeDatabase();
    await screen.findByRole('button', { name: 'Edit layout' });

    expect(services.showConfirmation).not.toHaveBeenCalled();
  });
});

describe('field errors', () => {
  it('ask for the feature and trick of an empty row', async () => {
    await renderNewSession();
    await pressButton('Add attempt');

    await pressButton('Save');

    expect(await screen.findByText('Pick a feature')).toBeOnTheScreen();
    expect(screen.getByText('Pick a trick')).toBeOnTheScreen();
  });

  it('refuse a date after today', async () => {
    await renderNewSession();
    await pressButton('Date');
    await fillField('Calendar', '2027-01-08');

    await pressButton('Save');

    expect(await screen.findByText('Pick today or an earlier day')).toBeOnTheScreen();
  });

  it('refuse notes of 501 characters', async () => {
    await renderNewSession();
    await fillField('Notes', 'a'.repeat(501));

    await pressButton('Save');

    expect(await screen.findByText('Use 500 characters or fewer')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('asks before it leaves a changed form', async () => {
    const { services } = await renderNewSession();
    await addIndyOnFlatBox();

    await pressButton('Cancel');

    expect(await findConfirmation(services)).toMatchObject({
      title: 'Discard your changes?',
      message: "This session and its 1 attempt aren't saved yet.",
    });
    expect(screen.getByLabelText('Attempt 1')).toBeOnTheScreen();
  });

  it('leaves an unchanged form at once', async () => {
    await renderNewSession();

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Edit layout' })).toBeOnTheScreen();
  });
});

describe('a new row', () => {
  it("repeats the previous row's trick and feature", async () => {
    await renderNewSession();
    await addIndyOnFlatBox();

    await pressButton('Add attempt');

    expect(await screen.findByLabelText('Attempt 2')).toHaveTextContent(/Flat box.*Indy/);
  });

  it('from Log attempt here repeats the last trick on that feature', async () => {
    const database = await createTestDatabase();
    const boxId = await insertFeature(database, { name: 'Flat box' });
    const kickerId = await insertFeature(database, { name: 'Kicker' });
    await insertSession(database, {
      attempts: [
        { featureId: boxId, trick: 'Nose press' },
        { featureId: kickerId, trick: 'Indy' },
      ],
    });
    await renderApp(database, `/features/${boxId}`);

    await pressButton('Log attempt here');

    expect(await screen.findByLabelText('Attempt 3')).toHaveTextContent(/Flat box.*Nose press/);
  });
});

describe('a retired feature', () => {
  async function insertSessionOnRetiredRail() {
    const database = await createTestDatabase();
    await insertFeature(database, { name: 'Flat box' });
    const featureId = await insertFeature(database, { name: 'Old rail' });
    const session = await insertSession(database, {
      date: '2026-12-20',
      attempts: [{ featureId }],
    });
    await database.write((transaction) => retireFeature(transaction, featureId));
    return { database, featureId, url: `/session-form?sessionId=${session.id}` };
  }

  it('leaves its session editable', async () => {
    const { database, featureId, url } = await insertSessionOnRetiredRail();
    const services = await renderApp(database, url);

    await selectChip('Missed');
    await pressButton('Save');
    await waitForSave(services);

    expect(database.selectRows('SELECT featureId, landed FROM attempt')).toEqual([
      { featureId, landed: 0 },
    ]);
  });

  it('can be picked again in a session that used it', async () => {
    const { database, url } = await insertSessionOnRetiredRail();
    await renderApp(database, url);
    await pressButton('Feature');
    await pressButton('Flat box');

    await pressButton('Feature');

    expect(await screen.findByRole('button', { name: 'Old rail' })).toBeOnTheScreen();
  });

  it('is not offered in a new session', async () => {
    const { database } = await insertSessionOnRetiredRail();
    await renderApp(database, '/session-form');
    await pressButton('Add attempt');

    await pressButton('Feature');
    await screen.findByRole('button', { name: 'Flat box' });

    expect(screen.queryByText('Old rail')).not.toBeOnTheScreen();
  });
});
