import { type ReactNode, useState } from 'react';

import { ChipField } from '../../components/form/chip-field';
import { ScrollContent } from '../../components/scroll-content';
import type { ReportProgress } from '../../domain/batches';
import { formatDate } from '../../domain/dates';
import { READ_ERROR_MESSAGE, SAVE_ERROR_MESSAGE } from '../../domain/labels';
import { formatCount } from '../../domain/text';
import { type AmbiguousDate, DATE_ORDERS, type DateOrder } from '../../formats/csv/dates';
import { useImportCsv, usePreviewCsvImport } from '../../queries/files';
import { useServices } from '../../services/services-context';
import { ImportPlanList } from './import-plan-list';
import { PreviewFooter, PreviewHeading } from './preview-layout';
import type { CsvContent } from './use-csv-preview';
import type { PreviewProps } from './use-file-preview';
import { useFileTask } from './use-file-task';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};
const CHECK_LABELS = { progressLabel: 'Checking the rows', failureMessage: READ_ERROR_MESSAGE };
const IMPORT_LABELS = { progressLabel: 'Importing', failureMessage: SAVE_ERROR_MESSAGE };

function describeAmbiguousDate({ text, dayFirst, monthFirst }: AmbiguousDate): string {
  return `${text} is ${formatDate(dayFirst)} with the day first, and ${formatDate(monthFirst)} with the month first.`;
}

export function CsvPreview({ fileName, content, onClose }: PreviewProps<CsvContent>): ReactNode {
  const { showToast } = useServices();
  const task = useFileTask();
  const previewImport = usePreviewCsvImport();
  const importCsv = useImportCsv();
  const [{ table, plan }, setContent] = useState(content);

  function selectDateOrder(dateOrder: DateOrder): void {
    const orderedTable = { ...table, dateOrder };
    task.startOperation(CHECK_LABELS, async (reportProgress) => {
      const newPlan = await previewImport.mutateAsync({ table: orderedTable, reportProgress });
      setContent({ table: orderedTable, plan: newPlan });
    });
  }

  async function importRows(reportProgress: ReportProgress): Promise<void> {
    const counts = await importCsv.mutateAsync({ table, reportProgress });
    showToast(`${formatCount(counts.session, 'session')} imported`, 'success');
    onClose();
  }

  const canImport = plan !== null && plan.additions.sessions.length > 0;
  const header = (
    <>
      <PreviewHeading
        title={plan && !canImport ? 'Nothing to import' : 'Import this file?'}
        fileName={fileName}
      />
      {table.ambiguousDate && (
        <ChipField
          label="Does the day or the month come first?"
          hint={describeAmbiguousDate(table.ambiguousDate)}
          values={DATE_ORDERS}
          selectedValue={plan && table.dateOrder}
          getLabel={(order) => DATE_ORDER_LABELS[order]}
          onSelect={selectDateOrder}
        />
      )}
    </>
  );
  const importAction = {
    label: 'Import',
    onPress: () => task.startOperation(IMPORT_LABELS, importRows),
  };
  return (
    <>
      {plan ? (
        <ImportPlanList plan={plan} header={header} />
      ) : (
        <ScrollContent>{header}</ScrollContent>
      )}
      <PreviewFooter task={task} action={canImport ? importAction : null} onClose={onClose} />
    </>
  );
}
