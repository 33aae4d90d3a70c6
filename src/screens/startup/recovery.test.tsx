import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { screen, waitFor } from '@testing-library/react-native';

import { insertSession } from '../../../test/factories';
import { createNodeSqliteConnection } from '../../../test/node-sqlite-connection';
import { readFixture } from '../../../test/read-fixture';
import { renderApp } from '../../../test/render-app';
import { createTestDatabase } from '../../../test/test-database';
import { createTestServices } from '../../../test/test-services';
import { pickFile, pressButton } from '../../../test/user-actions';
import { openDatabase } from '../../database/database';

const PAGE_SIZE = 4096;

let directory: string;
let databasePath: string;
let archivePath: string;
let connections: DatabaseSync[];

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'recovery-'));
  databasePath = join(directory, 'logbook.sqlite');
  archivePath = join(directory, 'archive.sqlite');
  connections = [];
});

afterEach(() => rmSync(directory, { recursive: true }));

function countOpenConnections() {
  return connections.filter((sqlite) => sqlite.isOpen).length;
}

async function openConnection() {
  const sqlite = new DatabaseSync(databasePath);
  connections.push(sqlite);
  return createNodeSqliteConnection(sqlite);
}

async function archiveDatabase() {
  if (countOpenConnections() > 0) {
    throw new Error('archiveDatabase was called with an open connection');
  }
  renameSync(databasePath, archivePath);
}

/** Writes a logbook with one session, and returns the first row of `sql` on it. */
async function writeLogbookFile<Row>(sql: string) {
  const database = await openDatabase(await openConnection(), () => new Date());
  await insertSession(database);
  const [row] = await database.write((transaction) => transaction.selectAll<Row>(sql));
  await database.close();
  return row;
}

async function writeFileWithCorruptTable(tableName: string) {
  const { rootpage } = await writeLogbookFile<{ rootpage: number }>(
    `SELECT rootpage FROM sqlite_schema WHERE name = '${tableName}'`,
  );
  const bytes = readFileSync(databasePath);
  writeFileSync(databasePath, bytes.fill(0xff, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE));
}

async function renderAppOnFile(initialUrl = '/') {
  const database = await createTestDatabase();
  const services = createTestServices(database);
  services.openConnection.mockImplementation(openConnection);
  services.archiveDatabase.mockImplementation(archiveDatabase);
  return renderApp(database, initialUrl, services);
}

describe.each([
  [
    'a file that is no database',
    () => writeFileSync(databasePath, 'x'.repeat(PAGE_SIZE)),
    /could not be read/,
  ],
  [
    'a corrupt preferences table',
    () => writeFileWithCorruptTable('preferences'),
    /could not be read/,
  ],
  [
    'a newer database',
    () => writeLogbookFile('PRAGMA user_version = 99'),
    /newer version of the app/,
  ],
])('with %s', (_, writeDatabaseFile, expectedExplanation) => {
  let originalContent: string;

  beforeEach(async () => {
    await writeDatabaseFile();
    originalContent = readFileSync(databasePath, 'base64');
  });

  it('explains the failure and leaves the file unchanged', async () => {
    await renderAppOnFile();

    expect(await screen.findByText(expectedExplanation)).toBeOnTheScreen();
    expect(readFileSync(databasePath, 'base64')).toBe(originalContent);
  });

  it('archives nothing for an invalid backup', async () => {
    const services = await renderAppOnFile();

    await pickFile(services, 'Restore backup', '{"format":');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cut short/);
    expect(services.archiveDatabase).not.toHaveBeenCalled();
  });

  it('archives the file unchanged and opens the restored backup', async () => {
    await pickFile(await renderAppOnFile(), 'Restore backup', readFixture('backup-v1.json'));

    await pressButton('Restore');

    expect(await screen.findByText('1 feature · 100% covered')).toBeOnTheScreen();
    expect(readFileSync(archivePath, 'base64')).toBe(originalContent);
  });
});

it('archives a database that opens but has a corrupt table, instead of overwriting it', async () => {
  await writeFileWithCorruptTable('trick');
  const originalContent = readFileSync(databasePath, 'base64');
  await pickFile(
    await renderAppOnFile('/your-data'),
    'Restore backup',
    readFixture('backup-v1.json'),
  );

  await pressButton('Restore');

  expect(await screen.findByText('No sessions logged since')).toBeOnTheScreen();
  expect(readFileSync(archivePath, 'base64')).toBe(originalContent);
});

it('leaves no connection open after a failed Retry', async () => {
  await writeLogbookFile('PRAGMA user_version = 99');
  const services = await renderAppOnFile();

  await pressButton('Retry');

  await waitFor(() => expect(services.openConnection).toHaveBeenCalledTimes(2));
  expect(countOpenConnections()).toBe(0);
});

it('opens the logbook when Retry succeeds', async () => {
  const database = await createTestDatabase();
  const services = createTestServices(database);
  services.openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(database, '/', services);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Create your first spot' })).toBeOnTheScreen();
});
