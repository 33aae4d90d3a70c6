import { recordBackup } from '../src/database/backup-status';
import type { Database } from '../src/database/database';
import { restoreBackup } from '../src/database/write-logbook';
import { parseBackup } from '../src/formats/backup';
import { parseCsvTable } from '../src/formats/csv/table';
import {
  createBackupFile,
  createCsvFile,
  importCsv,
  previewCsvImport,
} from '../src/queries/file-transfers';

/** Returns the text of a backup, and records it as the last one. */
export async function backUpDatabase(database: Database) {
  const { text, createdAt } = await database.read(createBackupFile);
  await database.write((transaction) => recordBackup(transaction, createdAt));
  return text;
}

export async function restoreBackupText(database: Database, text: string) {
  const backup = await parseBackup(text);
  await database.write((transaction) => restoreBackup(transaction, backup));
}

export function previewCsvText(database: Database, text: string) {
  return database.read((reader) => previewCsvImport(reader, parseCsvTable(text)));
}

export function importCsvText(database: Database, text: string) {
  return database.write((transaction) => importCsv(transaction, parseCsvTable(text)));
}

export async function exportCsvText(database: Database) {
  return (await database.read(createCsvFile)).text;
}

/** The lines of the CSV export, without its header. */
export async function exportCsvLines(database: Database) {
  return (await exportCsvText(database)).split('\r\n').slice(1, -1);
}
