import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SqlConnection } from '../database/connection';

const FILE_NAME = 'logbook.sqlite';
const DIRECTORY_PATH: string = Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH;

export async function openConnection(): Promise<SqlConnection> {
  const database = open({ name: FILE_NAME, location: DIRECTORY_PATH });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.close(),
  };
}

export async function archiveDatabase(): Promise<void> {
  const prefix = `unreadable-${Date.now()}-`;
  // The main file is last: after an interruption, SQLite would delete a log that has no database.
  for (const name of [`${FILE_NAME}-wal`, `${FILE_NAME}-shm`, FILE_NAME]) {
    const file = new File(`file://${DIRECTORY_PATH}`, name);
    if (file.exists) file.rename(prefix + name);
  }
}
