import type { TrickSelection } from '../domain/model';
import type { Transaction } from './transaction';
import { findOrCreateTrick } from './tricks';

export type NewQuickLogRow = { featureId: string; trick: TrickSelection };

/** Creates `trick` if it is not stored yet. Adding an existing row changes nothing. */
export async function addQuickLogRow(
  transaction: Transaction,
  { featureId, trick }: NewQuickLogRow,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO quickLogRow (featureId, trickId) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [featureId, await findOrCreateTrick(transaction, trick)],
  );
}
