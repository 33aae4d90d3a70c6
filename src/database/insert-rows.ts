import type { SqlValue } from './connection';
import type { Transaction } from './transaction';

/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows` in order. `tableName` and `columnNames` become SQL text, so they must be literals
 * in the source, never input.
 */
export async function insertRows<Column extends string>(
  transaction: Transaction,
  tableName: string,
  columnNames: readonly Column[],
  rows: Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await transaction.execute(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
      batch.flatMap((row) => columnNames.map((columnName) => row[columnName])),
    );
  }
}
