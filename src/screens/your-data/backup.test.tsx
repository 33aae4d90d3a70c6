import { screen, waitFor } from '@testing-library/react-native';

import { insertSession, insertSpot } from '../../../test/factories';
import { readFixture } from '../../../test/read-fixture';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import {
  findConfirmation,
  findSharedFile,
  pickFile,
  pressButton,
  pressConfirmationAction,
} from '../../../test/user-actions';

const BACKUP_TEXT = readFixture('backup-v1.json');

/** Your data, for a logbook with one session at Old Park. */
async function renderYourData() {
  const database = await createTestDatabase();
  await insertSession(database, { spotId: await insertSpot(database, 'Old Park') });
  return { database, services: await renderApp(database, '/your-data') };
}

describe('Back up', () => {
  it('counts all sessions before the first backup', async () => {
    await renderYourData();

    expect(await screen.findByText('Never')).toBeOnTheScreen();
    expect(screen.getByText('1 session logged so far')).toBeOnTheScreen();
  });

  it('shares the logbook as a dated file', async () => {
    const { services } = await renderYourData();

    await pressButton('Back up');

    expect(await findSharedFile(services)).toEqual({
      name: 'park-logbook-backup-2027-01-07.json',
      mimeType: 'application/json',
      text: expect.stringContaining('Old Park'),
    });
  });

  it('shows the backup once the rider confirms that it was saved', async () => {
    const { services } = await renderYourData();
    await pressButton('Back up');

    await pressConfirmationAction(services, 'Yes');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('No sessions logged since')).toBeOnTheScreen();
  });

  it('records no backup without that confirmation', async () => {
    const { database, services } = await renderYourData();

    await pressButton('Back up');
    await findConfirmation(services);

    expect(database.selectRows('SELECT lastBackupAt FROM preferences')).toEqual([
      { lastBackupAt: null },
    ]);
  });

  it('shows an error when the file cannot be shared', async () => {
    const { services } = await renderYourData();
    services.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Back up');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't make the backup/);
  });
});

describe('Restore backup', () => {
  it('previews what the backup holds and what it replaces', async () => {
    const { services } = await renderYourData();

    await pickFile(services, 'Restore backup', BACKUP_TEXT);

    expect(await screen.findByText('2 spots · 2 features · 3 tricks')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
    expect(screen.getByText('1 spot · 0 features · 0 tricks')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions: 1')).toBeOnTheScreen();
  });

  it('offers to back up the stored logbook first', async () => {
    const { services } = await renderYourData();
    await pickFile(services, 'Restore backup', BACKUP_TEXT);

    await pressButton('Back up first');

    expect((await findSharedFile(services)).text).toContain('Old Park');
  });

  it.each([
    ['Restore', [{ name: 'North Park' }, { name: 'Empty Park' }]],
    ['Cancel', [{ name: 'Old Park' }]],
  ])('leaves the preview by %s with the spots %j', async (buttonName, expectedSpots) => {
    const { database, services } = await renderYourData();
    await pickFile(services, 'Restore backup', BACKUP_TEXT);

    await pressButton(buttonName);
    await screen.findByText('Last backup');

    expect(database.selectRows('SELECT name FROM spot')).toEqual(expectedSpots);
  });

  it("announces none of the backup's milestones", async () => {
    const { services } = await renderYourData();
    await pickFile(services, 'Restore backup', BACKUP_TEXT);

    await pressButton('Restore');

    await waitFor(() =>
      expect(services.showToast.mock.calls).toEqual([['Backup restored', 'success']]),
    );
    expect(screen.queryByText(/First landing/)).not.toBeOnTheScreen();
  });

  it('keeps the preview open, with an error, when the write fails', async () => {
    const { database, services } = await renderYourData();
    await pickFile(services, 'Restore backup', BACKUP_TEXT);
    database.failStatements(/INSERT INTO attempt/);

    await pressButton('Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't restore the backup/);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  it('names the cause of a rejected file', async () => {
    const { services } = await renderYourData();

    await pickFile(services, 'Restore backup', BACKUP_TEXT.slice(0, 500));

    expect(await screen.findByRole('alert')).toHaveTextContent(/cut short or damaged/);
  });

  it('leads from the empty Spot library of a new phone to the restored map', async () => {
    const services = await renderApp(await createTestDatabase());
    await pickFile(services, 'Restore backup', BACKUP_TEXT);

    await pressButton('Restore');

    expect(await screen.findByText('North Park')).toBeOnTheScreen();
  });
});
