import type { Backup } from '../../domain/logbook';
import { parseBackup } from '../../formats/backup';
import { BACKUP_FILE } from '../../formats/file-kinds';
import { useIntegrityCheck } from '../../queries/restore';
import { type FilePreview, useFilePreview } from './use-file-preview';
import type { FileTask } from './use-file-task';

export type BackupContent = { backup: Backup; isDatabaseReadable: boolean };

/** Needs no open database. */
export function useBackupPreview(task: FileTask): FilePreview<BackupContent> {
  const checkIntegrity = useIntegrityCheck();
  return useFilePreview(task, BACKUP_FILE, async (text, reportProgress) => ({
    backup: await parseBackup(text, reportProgress),
    isDatabaseReadable: await checkIntegrity(),
  }));
}
