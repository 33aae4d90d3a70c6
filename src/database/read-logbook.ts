import { BATCH_SIZE, type ReportProgress } from '../domain/batches';
import type { ImportContext, Logbook, LogbookCounts, ParentRecords } from '../domain/logbook';
import type { Attempt, Spot } from '../domain/model';
import type { SqlRow } from './connection';
import { listDraftValues } from './draft-values';
import { listMilestoneRecords } from './milestones';
import { getPreferences } from './preferences';
import { listQuickLogRowKeys } from './quick-log-rows';
import { SELECT_SESSION } from './sessions';
import type { Reader } from './transaction';
import { SELECT_TRICK } from './tricks';

async function getParentRecords(reader: Reader): Promise<ParentRecords> {
  const spotRows = await reader.selectAll<SqlRow<Spot>>('SELECT * FROM spot ORDER BY rowid');
  return {
    spots: spotRows.map((row) => ({ ...row, isActive: row.isActive === 1 })),
    features: await reader.selectAll('SELECT * FROM feature ORDER BY rowid'),
    tricks: await reader.selectAll(`${SELECT_TRICK} ORDER BY rowid`),
    sessions: await reader.selectAll(`${SELECT_SESSION} ORDER BY sequence`),
  };
}

async function listAllAttempts(
  reader: Reader,
  reportProgress?: ReportProgress,
): Promise<Attempt[]> {
  const { lastSequence } = await reader.selectOne<{ lastSequence: number }>(
    'SELECT coalesce(max(sequence), 0) AS lastSequence FROM attempt',
  );
  const attempts: Attempt[] = [];
  for (let startSequence = 0; startSequence < lastSequence; startSequence += BATCH_SIZE) {
    const endSequence = Math.min(startSequence + BATCH_SIZE, lastSequence);
    const rows = await reader.selectAll<SqlRow<Attempt>>(
      `SELECT id, sessionId, trickId, featureId, landed, quality, createdAt FROM attempt
       WHERE sequence > ? AND sequence <= ? ORDER BY sequence`,
      [startSequence, endSequence],
    );
    for (const row of rows) attempts.push({ ...row, landed: row.landed === 1 });
    await reportProgress?.(endSequence / lastSequence);
  }
  return attempts;
}

export async function readLogbook(
  reader: Reader,
  reportProgress?: ReportProgress,
): Promise<Logbook> {
  return {
    preferences: await getPreferences(reader),
    ...(await getParentRecords(reader)),
    attempts: await listAllAttempts(reader, reportProgress),
    milestoneRecords: await listMilestoneRecords(reader),
    quickLogRows: await listQuickLogRowKeys(reader),
    sessionDrafts: await listDraftValues(reader),
  };
}

export async function getImportContext(reader: Reader): Promise<ImportContext> {
  return {
    ...(await getParentRecords(reader)),
    preferences: await getPreferences(reader),
    now: reader.now,
    today: reader.today,
  };
}

/** False when SQLite finds a corrupt page, or cannot run its check. Reads the whole file. */
export function isDatabaseIntact(reader: Reader): Promise<boolean> {
  return reader.selectOne<{ quick_check: string }>('PRAGMA quick_check(1)').then(
    (row) => row.quick_check === 'ok',
    () => false,
  );
}

export function countStoredRecords(reader: Reader): Promise<LogbookCounts> {
  return reader.selectOne(
    `SELECT
       (SELECT count(*) FROM spot) AS spot,
       (SELECT count(*) FROM feature) AS feature,
       (SELECT count(*) FROM trick) AS trick,
       (SELECT count(*) FROM session) AS session,
       (SELECT count(*) FROM attempt) AS attempt`,
  );
}
