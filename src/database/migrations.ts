import { NewerSchemaError } from '../domain/errors';
import { INITIAL_SCHEMA } from './initial-schema';
import { type Reader, runTransaction } from './transaction';

/** The statements at index N migrate `user_version` N to N + 1. Never edit a released entry. */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Throws `NewerSchemaError` for a database that a later release wrote. */
export async function getSupportedSchemaVersion(reader: Reader): Promise<number> {
  const { user_version: version } = await reader.selectOne<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version ${version} exceeds the supported ${MIGRATIONS.length}`,
    );
  }
  return version;
}

export async function applyMigrations(reader: Reader, schemaVersion: number): Promise<void> {
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(reader, async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
