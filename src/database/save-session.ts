import { indexById } from '../domain/collections';
import type { Attempt } from '../domain/model';
import { sessionSchema } from '../domain/schemas';
import {
  type AttemptRow,
  createSessionFormSchema,
  type SessionFormValues,
} from '../domain/session-form';
import { deleteAttempts, insertAttempts, updateAttempt } from './attempts';
import { listSpotFeatures } from './features';
import { advanceMilestones, recalculateMilestones } from './milestones';
import { deleteSessionDraft } from './session-drafts';
import { listAttemptRows } from './session-form';
import { findSession, insertSessions, updateSession } from './sessions';
import type { Transaction } from './transaction';
import { findOrCreateTrick } from './tricks';

type AttemptChanges = {
  added: Attempt[];
  updated: Attempt[];
  deletedIds: string[];
  /** True when a stored attempt is deleted, or its trick, feature or result changes. */
  invalidatesMilestones: boolean;
};

/** Converts the form's rows to attempts, and creates the tricks that are not stored yet. */
async function resolveAttempts(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<Attempt[]> {
  const spotFeatures = await listSpotFeatures(transaction, values.spotId);
  const spotFeatureIds = new Set(spotFeatures.map((feature) => feature.id));
  const trickIdsBySelection = new Map<string, string>();
  const attempts: Attempt[] = [];
  for (const { trick, featureId, ...row } of values.attempts) {
    if (trick === null) throw new Error(`trick is null in attempt row ${row.id}`);
    if (featureId === null || !spotFeatureIds.has(featureId)) {
      throw new Error(`featureId ${featureId} does not belong to spotId ${values.spotId}`);
    }
    const selectionKey = `${trick.id} ${trick.name}`;
    const trickId =
      trickIdsBySelection.get(selectionKey) ?? (await findOrCreateTrick(transaction, trick));
    trickIdsBySelection.set(selectionKey, trickId);
    attempts.push({ ...row, sessionId: values.id, trickId, featureId, createdAt: transaction.now });
  }
  return attempts;
}

function diffAttempts(storedRows: AttemptRow[], attempts: Attempt[]): AttemptChanges {
  const storedRowsById = indexById(storedRows);
  const retainedIds = new Set(attempts.map((attempt) => attempt.id));
  const deletedIds = [...storedRowsById.keys()].filter((id) => !retainedIds.has(id));
  const changes: AttemptChanges = {
    added: [],
    updated: [],
    deletedIds,
    invalidatesMilestones: deletedIds.length > 0,
  };

  for (const attempt of attempts) {
    const stored = storedRowsById.get(attempt.id);
    if (!stored) {
      changes.added.push(attempt);
    } else if (
      stored.trick?.id !== attempt.trickId ||
      stored.featureId !== attempt.featureId ||
      stored.landed !== attempt.landed
    ) {
      changes.updated.push(attempt);
      changes.invalidatesMilestones = true;
    } else if (stored.quality !== attempt.quality) {
      changes.updated.push(attempt);
    }
  }
  return changes;
}

/** Creates or updates the session with `values.id`, so that its attempts equal the form's rows. */
export async function saveSession(
  transaction: Transaction,
  values: SessionFormValues,
): Promise<void> {
  const stored = await findSession(transaction, values.id);
  createSessionFormSchema(transaction.today, stored?.date).validateSync(values);
  const session = { ...values, ...sessionSchema.cast(values) };
  const changes = diffAttempts(
    await listAttemptRows(transaction, values.id),
    await resolveAttempts(transaction, values),
  );

  // Deletions come first: the foreign keys reject a change of spot while an attempt remains.
  await deleteAttempts(transaction, changes.deletedIds);
  if (stored) await updateSession(transaction, session);
  else await insertSessions(transaction, [{ ...session, createdAt: transaction.now }]);
  for (const attempt of changes.updated) await updateAttempt(transaction, attempt);
  await insertAttempts(transaction, changes.added);
  await deleteSessionDraft(transaction, values.id);

  if (stored && (changes.invalidatesMilestones || stored.date !== session.date)) {
    await recalculateMilestones(transaction, [stored.date, session.date]);
  } else if (!stored || changes.added.length > 0) {
    await advanceMilestones(transaction, session.date);
  }
}
