import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection } from '../database/connection';

export async function openConnection(): Promise<SqlConnection> {
  const database = open({ name: 'logbook.sqlite' });
  return { execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows };
}
