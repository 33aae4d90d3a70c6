import type { ReportProgress } from '../../domain/batches';
import type { ImportContext, LogbookAdditions } from '../../domain/logbook';
import type { IsoDate } from '../../domain/model';
import { removeConflictingRows } from './conflicts';
import { createMapHistory } from './map-history';
import { planFeatures } from './plan-features';
import { planSessions } from './plan-sessions';
import { planTricks } from './plan-tricks';
import { parseCsvRows, type RowIssue } from './rows';
import { listSessionKeys } from './session-numbers';
import { assignSessions, groupBySession, type SessionRow } from './session-rows';
import type { CsvTable } from './table';

export type ImportPlan = {
  additions: LogbookAdditions;
  /** The rider's sentence for each default that the import applies. */
  notices: string[];
  /** The sessions of the file that are stored already. */
  skippedSessions: { date: IsoDate; spotName: string; number: number; rowCount: number }[];
  /** In row order. */
  issues: RowIssue[];
};

function planAdditions(
  rows: SessionRow[],
  context: ImportContext,
): Pick<ImportPlan, 'additions' | 'notices'> {
  const mapHistory = createMapHistory(context);
  const { spots, sessions, attempts, notices } = planSessions(rows, context);
  const trickPlan = planTricks(attempts, context);
  const featurePlan = planFeatures(attempts, context.features, mapHistory);
  return {
    additions: {
      spots,
      sessions,
      tricks: trickPlan.tricks,
      features: featurePlan.features,
      attempts: attempts.map((planned) => ({
        sessionId: planned.session.id,
        trickId: trickPlan.getTrickId(planned),
        featureId: featurePlan.getFeatureId(planned),
        landed: planned.attempt.landed,
        quality: planned.attempt.quality,
        createdAt: mapHistory.getAttemptCreatedAt(planned.session),
      })),
    },
    notices: [...notices, ...featurePlan.notices, ...trickPlan.notices],
  };
}

/** Decides what importing `table` adds, skips and rejects. Writes nothing. */
export async function planImport(
  table: CsvTable,
  context: ImportContext,
  reportProgress?: ReportProgress,
): Promise<ImportPlan> {
  const parsed = await parseCsvRows(table, context.today, reportProgress);
  const rows = assignSessions(parsed.rows, context.spots);
  const storedKeys = new Set(listSessionKeys(context));
  const skippedRows = rows.filter((row) => storedKeys.has(row.sessionKey));
  const newRows = rows.filter((row) => !storedKeys.has(row.sessionKey));
  const consistent = removeConflictingRows(newRows, context);

  const { additions, notices } = planAdditions(consistent.rows, context);
  if (table.ignoredTitles.length > 0) {
    notices.push(`Columns that are not imported: ${table.ignoredTitles.join(', ')}.`);
  }
  return {
    additions,
    notices,
    skippedSessions: groupBySession(skippedRows).map((group) => {
      const { date, spotName, number } = group[0];
      return { date, spotName: spotName.text, number, rowCount: group.length };
    }),
    issues: [...parsed.issues, ...consistent.issues].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  };
}
