import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { entries } from '../../test/fake-file-system';
import { archiveDatabase, openConnection } from './sqlite';

const mockDatabase = { execute: jest.fn(), close: jest.fn() };

jest.mock('expo-file-system', () => jest.requireActual('../../test/fake-file-system'));
jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/app/Library',
  ANDROID_DATABASE_PATH: '/app/databases/',
  open: jest.fn(() => mockDatabase),
}));

const isIos = Platform.OS === 'ios';
const DIRECTORY_URI = isIos ? 'file:///app/Library/' : 'file:///app/databases/';

beforeEach(() => {
  entries.clear();
  jest.useFakeTimers({ now: 1234 });
});

it("opens the file in the platform's private directory", async () => {
  await openConnection();

  expect(open).toHaveBeenLastCalledWith({
    name: 'logbook.sqlite',
    location: isIos ? '/app/Library' : '/app/databases/',
  });
});

it('executes a statement with its parameters and returns the rows', async () => {
  mockDatabase.execute.mockResolvedValue({ rows: [{ value: 7 }], rowsAffected: 0 });
  const connection = await openConnection();

  expect(await connection.execute('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
  expect(mockDatabase.execute).toHaveBeenLastCalledWith('SELECT ? AS value', [7]);
});

it('closes the native database', async () => {
  (await openConnection()).close();

  expect(mockDatabase.close).toHaveBeenCalledTimes(1);
});

it.each([
  ['a database and its log files, the main file last', ['-wal', '-shm', '']],
  ['a database without log files', ['']],
])('archives %s', async (_, suffixes) => {
  for (const suffix of [...suffixes].sort()) {
    entries.set(`${DIRECTORY_URI}logbook.sqlite${suffix}`, Uint8Array.of(1));
  }

  await archiveDatabase();

  expect([...entries.keys()]).toEqual(
    suffixes.map((suffix) => `${DIRECTORY_URI}unreadable-1234-logbook.sqlite${suffix}`),
  );
});
