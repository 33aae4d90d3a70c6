import type { Trick, TrickSelection } from '../domain/model';
import { findStoredTrick, type SessionFormValues } from '../domain/session-form';
import type { Reader, Transaction } from './transaction';

/** The form values of every draft as they were saved, oldest first. */
export async function listDraftValues(reader: Reader): Promise<SessionFormValues[]> {
  const rows = await reader.selectAll<{ formValues: string }>(
    'SELECT formValues FROM sessionDraft ORDER BY rowid',
  );
  // saveSessionDraft stores the JSON of a SessionFormValues.
  return rows.map((row) => JSON.parse(row.formValues));
}

/** Sets `replacement` in each draft row whose trick resolves, among `tricks`, to `trickId`. */
export async function replaceTrickInDrafts(
  transaction: Transaction,
  tricks: Trick[],
  trickId: string,
  replacement: TrickSelection,
): Promise<void> {
  for (const values of await listDraftValues(transaction)) {
    const attempts = values.attempts.map((row) =>
      row.trick && findStoredTrick(row.trick, tricks)?.id === trickId
        ? { ...row, trick: replacement }
        : row,
    );
    await transaction.execute('UPDATE sessionDraft SET formValues = ? WHERE id = ?', [
      JSON.stringify({ ...values, attempts }),
      values.id,
    ]);
  }
}
