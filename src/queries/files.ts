import { type BackupStatus, getBackupStatus, recordBackup } from '../database/backup-status';
import { createSpotFromLayout } from '../database/spot-layout';
import type { ReportProgress } from '../domain/batches';
import type { LogbookCounts, SpotLayout } from '../domain/logbook';
import type { IsoTimestamp } from '../domain/model';
import type { ImportPlan } from '../formats/csv/plan-import';
import type { CsvTable } from '../formats/csv/table';
import type { TextFile } from '../services/services';
import {
  type BackupFile,
  createBackupFile,
  createCsvFile,
  createSpotFile,
  importCsv,
  previewCsvImport,
} from './file-transfers';
import { type Mutation, useDatabaseMutation } from './use-database-mutation';
import { type Query, useDatabaseQuery, useLazyDatabaseQuery } from './use-database-query';

type CsvImportInput = { table: CsvTable; reportProgress: ReportProgress };

export function useBackupStatus(): Query<BackupStatus> {
  return useDatabaseQuery(['backupStatus'], getBackupStatus);
}

export function useCreateBackupFile(): Mutation<ReportProgress | undefined, BackupFile> {
  return useLazyDatabaseQuery(createBackupFile);
}

export function useRecordBackup(): Mutation<IsoTimestamp> {
  return useDatabaseMutation(recordBackup);
}

export function useCreateCsvFile(): Mutation<ReportProgress | undefined, TextFile> {
  return useLazyDatabaseQuery(createCsvFile);
}

export function usePreviewCsvImport(): Mutation<CsvImportInput, ImportPlan> {
  return useLazyDatabaseQuery((reader, { table, reportProgress }) =>
    previewCsvImport(reader, table, reportProgress),
  );
}

/** The milestones that an import reaches are history, so they are not announced. */
export function useImportCsv(): Mutation<CsvImportInput, LogbookCounts> {
  return useDatabaseMutation(
    (transaction, { table, reportProgress }) => importCsv(transaction, table, reportProgress),
    { announcesMilestones: false },
  );
}

export function useCreateSpotFile(): Mutation<string, TextFile> {
  return useLazyDatabaseQuery(createSpotFile);
}

export function useImportSpot(): Mutation<SpotLayout, string> {
  return useDatabaseMutation(createSpotFromLayout);
}
