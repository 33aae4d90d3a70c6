import { screen, waitFor } from '@testing-library/react-native';

import { insertFeature, insertQuickLogRow, insertTrick } from '../../../test/factories';
import { pressRowButton, renderQuickLog } from '../../../test/quick-log-screen';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { fillField, pressButton, selectChip } from '../../../test/user-actions';

describe('rows', () => {
  it('are added with three taps for a stored trick', async () => {
    const database = await createTestDatabase();
    await insertFeature(database, { name: 'Flat box' });
    await insertTrick(database, { name: 'Indy' });
    await renderApp(database, '/quick-log');

    await pressButton('Add to line');
    await pressButton('Flat box');
    await pressButton('Indy');

    expect(await screen.findByLabelText('Indy on Flat box')).toBeOnTheScreen();
  });

  it('show the error in the picker when adding fails', async () => {
    const { database } = await renderQuickLog();
    database.failStatements(/COMMIT/);

    await pressButton('Add to line');
    await pressButton('Flat box');
    await pressButton('Indy');

    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
  });

  it('offer no Clean lap while two of them share a feature', async () => {
    const database = await createTestDatabase();
    const { featureId } = await insertQuickLogRow(database, 'Indy');
    await insertQuickLogRow(database, 'Melon', { featureId });

    await renderApp(database, '/quick-log');
    await screen.findByText('Melon');

    expect(screen.queryByRole('button', { name: 'Clean lap' })).not.toBeOnTheScreen();
  });

  it('have no Remove button outside Edit line', async () => {
    await renderQuickLog();

    expect(screen.queryAllByRole('button', { name: 'Remove' })).toEqual([]);
  });

  it('are removed in Edit line', async () => {
    await renderQuickLog();
    await pressButton('Edit line');

    await pressRowButton('Indy', 'Remove');

    await waitFor(() => expect(screen.queryByLabelText('Indy on Kicker')).not.toBeOnTheScreen());
    expect(screen.getByText('Removed Indy')).toBeOnTheScreen();
  });

  it('are restored by Undo, even when none is left', async () => {
    await renderQuickLog();
    await pressButton('Edit line');
    await pressRowButton('Nose press', 'Remove');
    await pressRowButton('Indy', 'Remove');
    await screen.findByText('Build your line');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Indy on Kicker')).toBeOnTheScreen();
  });
});

describe('Done', () => {
  it('returns to the map when there is no session', async () => {
    await renderQuickLog();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Edit layout' })).toBeOnTheScreen();
  });

  it('saves the mark and notes, and then returns to the map', async () => {
    const { database } = await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');

    await pressButton('Done');
    await selectChip('9', 'Session mark');
    await fillField('Notes', 'Soft landings');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Edit layout' })).toBeOnTheScreen();
    expect(database.selectRows('SELECT mark, notes FROM session')).toEqual([
      { mark: 9, notes: 'Soft landings' },
    ]);
  });

  it('keeps Undo available after Cancel', async () => {
    await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');

    await pressButton('Done');
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  it("offers yesterday's session when midnight has passed since the last tap", async () => {
    const { database } = await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');
    database.clock.setTime('2027-01-08T00:00:01');
    await pressButton('Add a mark');
    await selectChip('8');
    await screen.findByText('No attempts today');

    await pressButton('Done');

    expect(await screen.findByLabelText('Best mark: 8')).toBeOnTheScreen();
  });
});
