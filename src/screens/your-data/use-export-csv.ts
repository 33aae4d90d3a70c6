import { useCreateCsvFile } from '../../queries/files';
import { useServices } from '../../services/services-context';
import type { FileTask } from './use-file-task';

const LABELS = {
  progressLabel: 'Exporting',
  failureMessage: "Couldn't export. Check that the phone has free space and try again.",
};

/** Returns the handler that makes the CSV file and opens the share sheet with it. */
export function useExportCsv(task: FileTask): () => void {
  const { shareFile } = useServices();
  const createCsvFile = useCreateCsvFile();
  return () =>
    task.startOperation(LABELS, (reportProgress) =>
      createCsvFile.mutateAsync(reportProgress).then(shareFile),
    );
}
