import { getLocalDate } from '../domain/dates';
import type { IsoDate, IsoTimestamp } from '../domain/model';
import type { SqlConnection, SqlValue } from './connection';

export type Reader = {
  /** The clock's time when the operation left the queue. */
  now: IsoTimestamp;
  /** The local date of `now`. */
  today: IsoDate;
  selectAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  selectOptional: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row | null>;
  /** Throws when the statement returns no row. */
  selectOne: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row>;
};

export type Transaction = Reader & {
  execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown>;
};

export function createReader(connection: SqlConnection, instant: Date): Reader {
  async function selectAll<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    // The compiler cannot derive a row type from SQL text, so each caller declares it.
    return (await connection.execute(sql, parameters)) as Row[];
  }

  async function selectOptional<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null> {
    const [row] = await selectAll<Row>(sql, parameters);
    return row ?? null;
  }

  async function selectOne<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row> {
    const row = await selectOptional<Row>(sql, parameters);
    if (row === null) {
      throw new Error(`no row for parameters ${JSON.stringify(parameters)}: ${sql}`);
    }
    return row;
  }

  return {
    now: instant.toISOString(),
    today: getLocalDate(instant),
    selectAll,
    selectOptional,
    selectOne,
  };
}

export async function runTransaction<Result>(
  reader: Reader,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction: Transaction = { ...reader, execute: reader.selectAll };
  try {
    await transaction.execute('BEGIN IMMEDIATE');
    const result = await operation(transaction);
    await transaction.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails
    // with "no transaction is active", which must not replace the original error.
    await transaction.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
