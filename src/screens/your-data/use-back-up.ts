import type { ReportProgress } from '../../domain/batches';
import { useCreateBackupFile, useRecordBackup } from '../../queries/files';
import { useServices } from '../../services/services-context';
import type { FileTask } from './use-file-task';

const LABELS = {
  progressLabel: 'Making the backup',
  failureMessage: "Couldn't make the backup. Check that the phone has free space and try again.",
};

/** Returns the handler that makes a backup and opens the share sheet with it. */
export function useBackUp(task: FileTask): () => void {
  const { shareFile, showConfirmation } = useServices();
  const createBackupFile = useCreateBackupFile();
  const recordBackup = useRecordBackup();

  async function shareBackup(reportProgress: ReportProgress): Promise<void> {
    const { createdAt, ...file } = await createBackupFile.mutateAsync(reportProgress);
    await shareFile(file);
    // The share sheet reports no outcome, and a cancelled backup must not count as the last one.
    showConfirmation({
      title: 'Did you save the backup?',
      message: 'Keep it somewhere other than this phone, such as cloud storage or your email.',
      cancelLabel: 'No',
      actions: [{ label: 'Yes', onPress: () => recordBackup.mutate(createdAt) }],
    });
  }

  return () => task.startOperation(LABELS, shareBackup);
}
