import { getImportContext, readLogbook } from '../database/read-logbook';
import { getSpotLayout } from '../database/spot-layout';
import type { Reader, Transaction } from '../database/transaction';
import { insertAdditions } from '../database/write-logbook';
import { type ReportProgress, splitProgress } from '../domain/batches';
import { countRecords, type LogbookCounts } from '../domain/logbook';
import type { IsoTimestamp } from '../domain/model';
import { serializeBackup } from '../formats/backup';
import { type ImportPlan, planImport } from '../formats/csv/plan-import';
import { serializeCsv } from '../formats/csv/serialize-csv';
import type { CsvTable } from '../formats/csv/table';
import { serializeSpotFile } from '../formats/spot-file';
import type { TextFile } from '../services/services';

// The operations that join `database` and `formats`. They have no dependency on React.

export type BackupFile = TextFile & { createdAt: IsoTimestamp };

export async function createBackupFile(
  reader: Reader,
  reportProgress?: ReportProgress,
): Promise<BackupFile> {
  const logbook = await readLogbook(reader, reportProgress);
  return {
    name: `park-logbook-backup-${reader.today}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ createdAt: reader.now, ...logbook }),
    createdAt: reader.now,
  };
}

export async function createCsvFile(
  reader: Reader,
  reportProgress?: ReportProgress,
): Promise<TextFile> {
  const [reportReading, reportSerializing] = splitProgress(reportProgress);
  return {
    name: `park-logbook-${reader.today}.csv`,
    mimeType: 'text/csv',
    text: await serializeCsv(await readLogbook(reader, reportReading), reportSerializing),
  };
}

export async function createSpotFile(reader: Reader, spotId: string): Promise<TextFile> {
  const layout = await getSpotLayout(reader, spotId);
  const nameWords = layout.name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return {
    name: `${['spot', ...nameWords].join('-')}.json`,
    mimeType: 'application/json',
    text: serializeSpotFile(layout),
  };
}

export async function previewCsvImport(
  reader: Reader,
  table: CsvTable,
  reportProgress?: ReportProgress,
): Promise<ImportPlan> {
  return planImport(table, await getImportContext(reader), reportProgress);
}

/** Plans inside the transaction, so that a write since the preview cannot cause duplicates. */
export async function importCsv(
  transaction: Transaction,
  table: CsvTable,
  reportProgress?: ReportProgress,
): Promise<LogbookCounts> {
  const [reportPlanning, reportWriting] = splitProgress(reportProgress);
  const { additions } = await previewCsvImport(transaction, table, reportPlanning);
  await insertAdditions(transaction, additions, reportWriting);
  return countRecords(additions);
}
