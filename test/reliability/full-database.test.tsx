import { screen } from '@testing-library/react-native';

import { insertFeature, insertSession } from '../factories';
import { renderApp } from '../render-app';
import { createTestDatabase, type TestDatabase } from '../test-database';
import { fillField, pressButton } from '../user-actions';

/** The longest notes, so that a session cannot fit in the remainder of a page. */
const NOTES = 'Icy. '.repeat(99) + 'Fast.';

async function insertSessions(database: TestDatabase, sessionCount: number) {
  for (let index = 0; index < sessionCount; index++) {
    await insertSession(database, { date: '2027-01-06', notes: NOTES });
  }
}

function listTodaysSessions(database: TestDatabase) {
  return database.selectRows("SELECT notes FROM session WHERE date = '2027-01-07'");
}

async function saveSessionToFullDatabase() {
  const database = await createTestDatabase();
  await insertFeature(database);
  // SQLite raises a lower limit to the current page count.
  database.selectRows('PRAGMA max_page_count = 1');
  await expect(insertSessions(database, 20)).rejects.toThrow('database or disk is full');

  await renderApp(database);
  await pressButton('New session');
  await fillField('Notes', NOTES);
  await pressButton('Save');
  return database;
}

it('shows the save error and keeps the form filled when the database is full', async () => {
  const database = await saveSessionToFullDatabase();

  expect(await screen.findByRole('alert')).toHaveTextContent("Couldn't save, try again");
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(NOTES);
  expect(listTodaysSessions(database)).toEqual([]);
});

it('saves the same form once there is space', async () => {
  const database = await saveSessionToFullDatabase();
  await screen.findByRole('alert');
  database.selectRows('PRAGMA max_page_count = 1000');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit layout' });
  expect(listTodaysSessions(database)).toEqual([{ notes: NOTES }]);
});
