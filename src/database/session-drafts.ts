import type { IsoDate } from '../domain/model';
import { refreshAttemptRows, type SessionFormValues } from '../domain/session-form';
import { listDraftValues } from './draft-values';
import { listSpotFeatures } from './features';
import type { Reader, Transaction } from './transaction';
import { listTricks } from './tricks';

export type SessionDraftSummary = {
  id: string;
  spotName: string;
  date: IsoDate;
  attemptCount: number;
};

/** Ordered by date, newest first. */
export function listSessionDrafts(reader: Reader): Promise<SessionDraftSummary[]> {
  return reader.selectAll(
    `SELECT sessionDraft.id, name AS spotName, json_extract(formValues, '$.date') AS date,
       json_array_length(formValues, '$.attempts') AS attemptCount
     FROM sessionDraft JOIN spot ON spot.id = spotId
     ORDER BY date DESC, sessionDraft.rowid DESC`,
  );
}

/** The draft's values, adjusted to the features and tricks that are stored now. */
export async function findSessionDraft(
  reader: Reader,
  draftId: string,
): Promise<SessionFormValues | null> {
  const values = (await listDraftValues(reader)).find((draft) => draft.id === draftId);
  if (!values) return null;

  const features = await listSpotFeatures(reader, values.spotId);
  const tricks = await listTricks(reader);
  return { ...values, attempts: refreshAttemptRows(values.attempts, features, tricks) };
}

/** Does nothing once the session is stored, so a write queued behind the save leaves no draft. */
export async function saveSessionDraft(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO sessionDraft (id, spotId, formValues)
     SELECT ?1, ?2, ?3 WHERE NOT EXISTS (SELECT 1 FROM session WHERE id = ?1)`,
    [values.id, values.spotId, JSON.stringify(values)],
  );
}

export async function deleteSessionDraft(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.execute('DELETE FROM sessionDraft WHERE id = ?', [draftId]);
}
