import type { TrickSelection } from '../domain/model';
import type { QuickLogRowKey } from '../domain/quick-log';
import { findFeature } from './features';
import type { Reader, Transaction } from './transaction';
import { findOrCreateTrick } from './tricks';

export type NewQuickLogRow = { featureId: string; trick: TrickSelection };

/** The rows of every spot, in order of creation. */
export function listQuickLogRowKeys(reader: Reader): Promise<QuickLogRowKey[]> {
  return reader.selectAll('SELECT featureId, trickId FROM quickLogRow ORDER BY sequence');
}

/** Creates `trick` if it is not stored yet. Adding an existing row changes nothing. */
export async function addQuickLogRow(
  transaction: Transaction,
  { featureId, trick }: NewQuickLogRow,
): Promise<void> {
  const feature = await findFeature(transaction, featureId);
  if (!feature || feature.retiredAt !== null) {
    throw new Error(`featureId ${featureId} is deleted or retired`);
  }
  await transaction.execute(
    'INSERT INTO quickLogRow (featureId, trickId) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [featureId, await findOrCreateTrick(transaction, trick)],
  );
}

/** The row's attempts remain. */
export async function removeQuickLogRow(
  transaction: Transaction,
  { featureId, trickId }: QuickLogRowKey,
): Promise<void> {
  await transaction.execute('DELETE FROM quickLogRow WHERE featureId = ? AND trickId = ?', [
    featureId,
    trickId,
  ]);
}
