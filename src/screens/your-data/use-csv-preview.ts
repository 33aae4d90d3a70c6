import type { ImportPlan } from '../../formats/csv/plan-import';
import { type CsvTable, parseCsvTable } from '../../formats/csv/table';
import { CSV_FILE } from '../../formats/file-kinds';
import { usePreviewCsvImport } from '../../queries/files';
import { type FilePreview, useFilePreview } from './use-file-preview';
import type { FileTask } from './use-file-task';

/** `plan` is null until the rider has chosen the order of an ambiguous date. */
export type CsvContent = { table: CsvTable; plan: ImportPlan | null };

export function useCsvPreview(task: FileTask): FilePreview<CsvContent> {
  const previewImport = usePreviewCsvImport();
  return useFilePreview<CsvContent>(task, CSV_FILE, async (text, reportProgress) => {
    const table = parseCsvTable(text);
    if (table.ambiguousDate) return { table, plan: null };
    return { table, plan: await previewImport.mutateAsync({ table, reportProgress }) };
  });
}
