import { screen } from '@testing-library/react-native';

import { setPreferences } from '../../../test/factories';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { fillField, openTab, pressButton, selectChip } from '../../../test/user-actions';

it('puts the name and the stance on the summary', async () => {
  await renderApp(await createTestDatabase(), '/more');

  await pressButton('Profile');
  await fillField('Name', ' Sam ');
  await selectChip('Goofy');
  await pressButton('Save');
  await pressButton('Summary card');

  expect(await screen.findByText(/Sam · Goofy stance/)).toBeOnTheScreen();
});

it('stores a blank name as null', async () => {
  const database = await createTestDatabase();
  await setPreferences(database, { riderName: 'Sam' });
  await renderApp(database, '/profile');

  await fillField('Name', ' ');
  await pressButton('Save');

  expect(database.selectRows('SELECT riderName FROM preferences')).toEqual([{ riderName: null }]);
});

it('refuses a name of 41 characters', async () => {
  await renderApp(await createTestDatabase(), '/profile');

  await fillField('Name', 'a'.repeat(41));
  await pressButton('Save');

  expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
});

it('applies the season start month to a screen that was already open', async () => {
  await renderApp(await createTestDatabase(), '/progress');
  await screen.findByText('Milestones in 2026–27');

  await openTab('More');
  await pressButton('Profile');
  await selectChip('Jan');
  await pressButton('Save');
  await openTab('Progress');

  expect(await screen.findByText('Milestones in 2027')).toBeOnTheScreen();
});
