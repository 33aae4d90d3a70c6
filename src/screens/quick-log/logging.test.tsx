import { screen, waitFor } from '@testing-library/react-native';

import { pressRowButton, renderQuickLog } from '../../../test/quick-log-screen';
import { spyOnRenders } from '../../../test/render-spy';
import { pauseDatabase } from '../../../test/test-database';
import { pressButton, selectChip } from '../../../test/user-actions';
import { QuickLogCard } from './quick-log-card';

const SELECT_ATTEMPTS =
  'SELECT name, landed FROM attempt JOIN trick ON trick.id = trickId ORDER BY sequence';

describe('a tap', () => {
  it('shows its result in the row and as the last action', async () => {
    await renderQuickLog();

    await pressRowButton('Indy', 'Missed');

    expect(await screen.findByLabelText('Indy on Kicker, 0 of 1 landed today')).toBeOnTheScreen();
    expect(screen.getByText('Missed Indy')).toBeOnTheScreen();
  });

  it('gives no feedback before its commit', async () => {
    const { database, services } = await renderQuickLog();
    pauseDatabase(database);

    await pressRowButton('Indy', 'Landed');

    expect(services.playHaptic).not.toHaveBeenCalled();
    expect(screen.queryByText('Landed Indy')).not.toBeOnTheScreen();
  });

  it('renders no other row', async () => {
    const renderSpy = spyOnRenders(QuickLogCard);
    await renderQuickLog();
    renderSpy.mockClear();

    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');

    expect(renderSpy.mock.calls.map(([props]) => props.row.trickName)).toEqual(['Indy']);
  });

  it('on Clean lap logs a landing on every row', async () => {
    const { database } = await renderQuickLog();

    await pressButton('Clean lap');
    await screen.findByText('2 of 2 landed today');

    expect(database.selectRows(SELECT_ATTEMPTS)).toEqual([
      { name: 'Nose press', landed: 1 },
      { name: 'Indy', landed: 1 },
    ]);
  });
});

describe('taps that are faster than the commits', () => {
  async function pressThreeButtonsBeforeFirstCommit() {
    const { database, services } = await renderQuickLog();
    const resumeDatabase = pauseDatabase(database);
    await pressRowButton('Indy', 'Missed');
    await pressRowButton('Nose press', 'Landed');
    await pressRowButton('Nose press', 'Landed');
    resumeDatabase();
    await screen.findByText('2 of 3 landed today');
    return { database, services };
  }

  it('are all stored in order', async () => {
    const { database } = await pressThreeButtonsBeforeFirstCommit();

    expect(database.selectRows(SELECT_ATTEMPTS)).toEqual([
      { name: 'Indy', landed: 0 },
      { name: 'Nose press', landed: 1 },
      { name: 'Nose press', landed: 1 },
    ]);
  });

  it('each play their haptic', async () => {
    const { services } = await pressThreeButtonsBeforeFirstCommit();

    expect(services.playHaptic.mock.calls).toEqual([['neutral'], ['success'], ['success']]);
  });
});

describe('a failed write', () => {
  it('says so and counts nothing', async () => {
    const { database, services } = await renderQuickLog();
    database.failStatements(/COMMIT/);

    await pressRowButton('Indy', 'Landed');

    expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
    expect(services.playHaptic.mock.calls).toEqual([['error']]);
    expect(database.selectRows(SELECT_ATTEMPTS)).toEqual([]);
  });

  it('does not block the next tap', async () => {
    const { database } = await renderQuickLog();
    database.failStatements(/COMMIT/);
    await pressRowButton('Indy', 'Landed');
    await screen.findByRole('alert');
    database.failStatements(null);

    await pressRowButton('Indy', 'Landed');

    expect(await screen.findByText('1 of 1 landed today')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't save, try again")).not.toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('reverts a whole clean lap and shows the action before it', async () => {
    await renderQuickLog();
    await pressRowButton('Indy', 'Missed');
    await pressButton('Clean lap');
    await screen.findByText('2 of 3 landed today');

    await pressButton('Undo');

    expect(await screen.findByText('0 of 1 landed today')).toBeOnTheScreen();
    expect(screen.getByText('Missed Indy')).toBeOnTheScreen();
  });

  it('reverts one action for each press, including an uncommitted action', async () => {
    const { database, services } = await renderQuickLog();
    await pressRowButton('Nose press', 'Landed');
    await pressRowButton('Indy', 'Missed');
    await screen.findByText('1 of 2 landed today');
    const resumeDatabase = pauseDatabase(database);

    await pressRowButton('Indy', 'Landed');
    await pressButton('Undo');
    await pressButton('Undo');
    resumeDatabase();

    await waitFor(() => expect(services.playHaptic).toHaveBeenCalledTimes(5));
    expect(database.selectRows(SELECT_ATTEMPTS)).toEqual([{ name: 'Nose press', landed: 1 }]);
  });

  it('is disabled once every action is reverted', async () => {
    await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');

    await pressButton('Undo');
    await screen.findByText('No attempts today');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('can be retried after it failed', async () => {
    const { database } = await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('1 of 1 landed today');
    database.failStatements(/COMMIT/);
    await pressButton('Undo');
    await screen.findByText("Couldn't save, try again");
    database.failStatements(null);

    await pressButton('Undo');

    expect(await screen.findByText('No attempts today')).toBeOnTheScreen();
  });
});

describe('the quality mark', () => {
  it('is stored on the last attempt only', async () => {
    const { database } = await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await pressRowButton('Indy', 'Landed');
    await screen.findByText('2 of 2 landed today');

    await pressButton('Add a mark');
    await selectChip('8');
    await screen.findByText('Mark 8');

    expect(database.selectRows('SELECT quality FROM attempt ORDER BY sequence')).toEqual([
      { quality: null },
      { quality: 8 },
    ]);
  });

  it('can be removed', async () => {
    const { database } = await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await pressButton('Add a mark');
    await selectChip('8');

    await pressButton('Mark 8');
    await pressButton('No mark');
    await screen.findByText('Add a mark');

    expect(database.selectRows('SELECT quality FROM attempt')).toEqual([{ quality: null }]);
  });

  it('closes its panel at the next tap', async () => {
    await renderQuickLog();
    await pressRowButton('Indy', 'Landed');
    await pressButton('Add a mark');

    await pressRowButton('Indy', 'Missed');
    await screen.findByText('1 of 2 landed today');

    expect(screen.queryByLabelText('Quality mark')).not.toBeOnTheScreen();
  });

  it('is not offered for a clean lap', async () => {
    await renderQuickLog();

    await pressButton('Clean lap');
    await screen.findByText('2 of 2 landed today');

    expect(screen.queryByText('Add a mark')).not.toBeOnTheScreen();
  });
});
