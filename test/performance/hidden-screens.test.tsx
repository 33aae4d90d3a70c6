import { screen } from '@testing-library/react-native';

import { insertQuickLogRow } from '../factories';
import { pressRowButton } from '../quick-log-screen';
import { renderApp } from '../render-app';
import { createTestDatabase } from '../test-database';
import { openTab, pressButton } from '../user-actions';

/** Each tab, with a text that it shows once its data has loaded. */
const TABS = [
  ['Tricks', 'Indy'],
  ['Style', /points to Park Regular/],
  ['Progress', 'Log a session to start your season'],
] as const;

/** The statements of one Quick log tap and its refresh, with `visitedTabs` mounted behind it. */
async function listTapStatements(visitedTabs: readonly (typeof TABS)[number][]) {
  const database = await createTestDatabase();
  await insertQuickLogRow(database, 'Indy');
  await renderApp(database);
  for (const [tabName, loadedText] of visitedTabs) {
    await openTab(tabName);
    await screen.findAllByText(loadedText);
  }
  await openTab('Map');
  await pressButton('Quick log');
  await screen.findByText('No attempts today');
  const executeSpy = jest.spyOn(database.connection, 'execute');

  await pressRowButton('Indy', 'Landed');
  await screen.findByText('1 of 1 landed today');
  await screen.unmount();

  return executeSpy.mock.calls.map(([sql]) => sql);
}

it('runs no statement for the visited tabs after a write', async () => {
  const expectedStatements = await listTapStatements([]);

  expect(await listTapStatements(TABS)).toEqual(expectedStatements);
});
