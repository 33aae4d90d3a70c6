import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertSession } from '../../../test/factories';
import { importCsvText } from '../../../test/file-transfers';
import { readFixture } from '../../../test/read-fixture';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase, type TestDatabase } from '../../../test/test-database';
import { findSharedFile, pickFile, pressButton, selectChip } from '../../../test/user-actions';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function previewFixture(name: string) {
  const services = await renderApp(database, '/your-data');
  await pickFile(services, 'Import CSV', readFixture(`csv/${name}`));
  await screen.findByRole('button', { name: 'Cancel' });
}

async function confirmImport() {
  await pressButton('Import');
  await screen.findByText('Last backup');
}

it('shares the export as a dated file', async () => {
  await insertSession(database);
  const services = await renderApp(database, '/your-data');

  await pressButton('Export CSV');

  expect(await findSharedFile(services)).toEqual({
    name: 'park-logbook-2027-01-07.csv',
    mimeType: 'text/csv',
    text: expect.stringContaining('2027-01-07,North Park,1,7'),
  });
});

it('previews the counts, the dates and the defaults', async () => {
  await previewFixture('spreadsheet.csv');

  expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attempts: 5')).toBeOnTheScreen();
  expect(screen.getByText('1 spot · 3 features · 3 tricks')).toBeOnTheScreen();
  expect(screen.getByText('20 Dec 2026 to 2 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/New features get medium risk/)).toBeOnTheScreen();
});

it('imports nothing on Cancel', async () => {
  await previewFixture('clean.csv');

  await pressButton('Cancel');

  expect(database.selectRows('SELECT * FROM spot')).toEqual([]);
});

it('gives the clean file a land rate of 80% and a score of 23.4, Park Regular', async () => {
  await previewFixture('clean.csv');

  await confirmImport();
  await act(async () => router.navigate('/summary'));

  expect(await screen.findByText(/23\.4/)).toHaveTextContent(/Park Regular/);
  expect(screen.getByText(/80%/)).toBeOnTheScreen();
});

it('offers no import of ambiguous dates before the rider has chosen their order', async () => {
  await previewFixture('ambiguous-dates.csv');

  expect(screen.getByLabelText('Does the day or the month come first?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).not.toBeOnTheScreen();
});

it.each([
  ['Day first', [{ date: '2026-02-01' }, { date: '2026-02-03' }]],
  ['Month first', [{ date: '2026-01-02' }, { date: '2026-03-02' }]],
])('imports ambiguous dates as %s when the rider says so', async (chipName, expectedSessions) => {
  await previewFixture('ambiguous-dates.csv');

  await selectChip(chipName);
  await confirmImport();

  expect(database.selectRows('SELECT date FROM session')).toEqual(expectedSessions);
});

it('lists each invalid row with its number, column and reason', async () => {
  await previewFixture('invalid-rows.csv');

  expect(await screen.findByText('Row 3 · date')).toBeOnTheScreen();
  expect(screen.getByText('Row 4 · landed')).toBeOnTheScreen();
  expect(screen.getByText('Row 5 · quality')).toBeOnTheScreen();
  expect(screen.getByText('It says "maybe". Use yes or no.')).toBeOnTheScreen();
});

it('imports the rest of a file with invalid rows', async () => {
  await previewFixture('invalid-rows.csv');

  await confirmImport();

  expect(database.selectRows('SELECT quality FROM attempt')).toEqual([{ quality: 8 }]);
});

it('lists the skipped sessions of a file that was imported before', async () => {
  await importCsvText(database, readFixture('csv/clean.csv'));

  await previewFixture('clean.csv');

  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  expect(await screen.findByText('North Park · session 1 · 3 rows')).toBeOnTheScreen();
});

it('asks for CSV UTF-8 when the file has another encoding', async () => {
  const services = await renderApp(database, '/your-data');

  await pickFile(services, 'Import CSV', Buffer.from(readFixture('csv/clean.csv'), 'latin1'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/save it as "CSV UTF-8"/);
});
