import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession, insertSpot } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { pressButton } from '../../../test/user-actions';
import { retireFeature } from '../../database/features';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

function findCoverageRing() {
  return screen.findByRole('progressbar', { name: 'Coverage' });
}

describe('coverage', () => {
  it('shows 0% and offers to add features at a spot without any', async () => {
    await insertSpot(database);

    await renderApp(database, '/progress');

    expect(await findCoverageRing()).toHaveTextContent('0%');
    expect(screen.getByRole('button', { name: 'Add features' })).toBeOnTheScreen();
  });

  it('leads to the features still to ride', async () => {
    await insertFeature(database, { name: 'Down rail' });
    await renderApp(database, '/progress');

    await pressButton('1 still to ride');

    expect(await screen.findByText('Down rail')).toBeOnTheScreen();
  });

  it("adds the season's coverage where it differs from the ring's", async () => {
    const boxId = await insertFeature(database);
    const railId = await insertFeature(database, { type: 'rail' });
    await insertSession(database, { date: '2026-02-01', attempts: [{ featureId: boxId }] });
    await insertSession(database, { attempts: [{ featureId: railId }] });

    await renderApp(database, '/progress');

    expect(await findCoverageRing()).toHaveTextContent('100%');
    expect(screen.getByText('50% in 2026–27')).toBeOnTheScreen();
  });

  it("omits the season's coverage where it equals the ring's", async () => {
    await insertSession(database, { attempts: [{ featureId: await insertFeature(database) }] });

    await renderApp(database, '/progress');

    expect(await findCoverageRing()).toHaveTextContent('100%');
    expect(screen.queryByText(/% in 2026–27/)).not.toBeOnTheScreen();
  });

  it('leaves a retired feature out of the ring', async () => {
    const featureId = await insertFeature(database);
    await insertFeature(database);
    await insertSession(database, { attempts: [{ featureId }] });
    await database.write((transaction) => retireFeature(transaction, featureId));

    await renderApp(database, '/progress');

    expect(await findCoverageRing()).toHaveTextContent('0%');
  });
});

describe('timeline', () => {
  it('asks for a session in an empty logbook', async () => {
    await renderApp(database, '/progress');

    expect(await screen.findByText('Log a session to start your season')).toBeOnTheScreen();
  });

  it('appears after a session is logged from the empty state', async () => {
    await insertSpot(database);
    await renderApp(database, '/progress');

    await pressButton('Log a session');
    await pressButton('Save');

    expect(await screen.findByRole('img', { name: /^Session marks/ })).toBeOnTheScreen();
  });

  it('describes the marks to a screen reader', async () => {
    await insertSession(database, { date: '2026-12-20', mark: 9 });
    await insertSession(database, { date: '2027-01-02', mark: 4 });

    await renderApp(database, '/progress');

    expect(await screen.findByRole('img')).toHaveAccessibleName(
      'Session marks in 2026–27: lowest 4, highest 9, latest 4 on 2 Jan 2027',
    );
  });

  it('leads to the sessions', async () => {
    await insertSession(database, { notes: 'Icy landings' });
    await renderApp(database, '/progress');

    await pressButton('1 session');

    expect(await screen.findByText('Icy landings')).toBeOnTheScreen();
  });

  it('leads to only the sessions of the selected season', async () => {
    await insertSession(database, { date: '2025-09-30', notes: 'Note: before' });
    await insertSession(database, { date: '2025-10-01', notes: 'Note: within' });
    await insertSession(database, { date: '2026-10-01', notes: 'Note: after' });
    await renderApp(database, '/progress');
    await pressButton('Previous season');
    await screen.findByText('Milestones in 2025–26');

    await pressButton('1 session');

    expect(await screen.findByText(/^Note:/)).toHaveTextContent('Note: within');
  });
});

describe('milestones', () => {
  it('lists all eleven, from the first lap to the signature bag', async () => {
    await renderApp(database, '/progress');

    const rows = await screen.findAllByLabelText(/not achieved/);

    expect(rows).toHaveLength(11);
    expect(rows[0]).toHaveTextContent(/^First lap/);
    expect(rows[10]).toHaveTextContent(/^Signature bag/);
  });

  it('lists the achieved ones before the others', async () => {
    const featureId = await insertFeature(database);
    await insertSession(database, { attempts: [{ featureId, landed: false }] });

    await renderApp(database, '/progress');

    const rows = await screen.findAllByLabelText(/achieved/);
    expect(rows[3]).toHaveAccessibleName(/^Full coverage, achieved/);
    expect(rows[4]).toHaveAccessibleName(/^First landing, not achieved/);
  });

  it('shows the progress towards one that is not achieved', async () => {
    const featureId = await insertFeature(database);
    await insertSession(database, {
      attempts: ['Indy', 'Melon', 'Method'].map((trick) => ({ featureId, trick })),
    });

    await renderApp(database, '/progress');

    expect(await screen.findByLabelText(/^5 tricks landed/)).toHaveTextContent(/3 of 5$/);
  });
});

it('offers Retry instead of the empty state after a failed read', async () => {
  database.failStatements(/FROM milestoneRecord/);

  await renderApp(database, '/progress');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Log a session to start your season')).not.toBeOnTheScreen();
});
