import { forEachBatch, type ReportProgress, splitProgress } from '../domain/batches';
import { createId } from '../domain/id';
import type { Backup, LogbookAdditions, ParentRecords } from '../domain/logbook';
import { listSeasonsOfDates } from '../domain/season';
import { insertAttempts } from './attempts';
import { recordBackup } from './backup-status';
import { insertFeatures } from './features';
import { insertRows } from './insert-rows';
import { advanceMilestones } from './milestones';
import { getPreferences } from './preferences';
import { saveSessionDraft } from './session-drafts';
import { insertSessions } from './sessions';
import { ensureActiveSpot, insertSpots } from './spots';
import type { Transaction } from './transaction';
import { insertTricks } from './tricks';
import { updatePreferences } from './update-preferences';

/** Every table but `preferences`. Referencing tables come first, so that no deletion cascades. */
const RECORD_TABLES = [
  'sessionDraft',
  'quickLogRow',
  'milestoneRecord',
  'attempt',
  'session',
  'trick',
  'feature',
  'spot',
];

async function insertParentRecords(
  transaction: Transaction,
  records: ParentRecords,
): Promise<void> {
  await insertSpots(transaction, records.spots);
  await insertFeatures(transaction, records.features);
  await insertTricks(transaction, records.tricks);
  await insertSessions(transaction, records.sessions);
  await ensureActiveSpot(transaction);
}

/** Replaces everything stored. Milestone records are copied, since a replay can date them later. */
export async function restoreBackup(
  transaction: Transaction,
  backup: Backup,
  reportProgress?: ReportProgress,
): Promise<void> {
  for (const tableName of RECORD_TABLES) await transaction.execute(`DELETE FROM ${tableName}`);
  await updatePreferences(transaction, backup.preferences);
  await recordBackup(transaction, backup.createdAt);
  await insertParentRecords(transaction, backup);
  await forEachBatch(backup.attempts, reportProgress, (batch) =>
    insertAttempts(transaction, batch),
  );
  await insertRows(
    transaction,
    'milestoneRecord',
    ['seasonStartYear', 'key', 'achievedAt'],
    backup.milestoneRecords,
  );
  await insertRows(transaction, 'quickLogRow', ['featureId', 'trickId'], backup.quickLogRows);
  for (const draft of backup.sessionDrafts) await saveSessionDraft(transaction, draft);
}

export async function insertAdditions(
  transaction: Transaction,
  additions: LogbookAdditions,
  reportProgress?: ReportProgress,
): Promise<void> {
  const [reportInsertion, reportReplay] = splitProgress(reportProgress);
  await insertParentRecords(transaction, additions);
  await forEachBatch(additions.attempts, reportInsertion, (batch) => {
    const attempts = batch.map((attempt) => ({ ...attempt, id: createId() }));
    return insertAttempts(transaction, attempts);
  });

  const { seasonStartMonth } = await getPreferences(transaction);
  const dates = additions.sessions.map((session) => session.date);
  const seasons = listSeasonsOfDates(dates, seasonStartMonth);
  for (const [index, season] of seasons.entries()) {
    await advanceMilestones(transaction, season.startDate);
    await reportReplay((index + 1) / seasons.length);
  }
}
