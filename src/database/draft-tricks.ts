import type { Trick, TrickSelection } from '../domain/model';
import { findStoredTrick, type SessionFormValues } from '../domain/session-form';
import type { Transaction } from './transaction';

/** Sets `replacement` in each draft row whose trick resolves, among `tricks`, to `trickId`. */
export async function replaceTrickInDrafts(
  transaction: Transaction,
  tricks: Trick[],
  trickId: string,
  replacement: TrickSelection,
): Promise<void> {
  const drafts = await transaction.selectAll<{ id: string; formValues: string }>(
    'SELECT id, formValues FROM sessionDraft',
  );
  for (const { id, formValues } of drafts) {
    const values: SessionFormValues = JSON.parse(formValues);
    const attempts = values.attempts.map((row) =>
      row.trick && findStoredTrick(row.trick, tricks)?.id === trickId
        ? { ...row, trick: replacement }
        : row,
    );
    await transaction.execute('UPDATE sessionDraft SET formValues = ? WHERE id = ?', [
      JSON.stringify({ ...values, attempts }),
      id,
    ]);
  }
}
