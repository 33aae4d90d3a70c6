import type { SqlConnection } from '../../src/database/connection';

/** The schema's version and objects. Whitespace is collapsed, so reformatting SQL changes nothing. */
export async function readSchema(connection: SqlConnection) {
  const [{ user_version: version }] = await connection.execute('PRAGMA user_version', []);
  const rows = await connection.execute(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    [],
  );
  return { version, statements: rows.map(({ sql }) => sql.replace(/\s+/g, ' ')) };
}
