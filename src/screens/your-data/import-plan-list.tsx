import type { ReactNode } from 'react';

import { ListContent } from '../../components/list-content';
import { ListRow } from '../../components/list-row';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import type { ImportPlan } from '../../formats/csv/plan-import';
import { ImportSummary } from './import-summary';

type Entry = ImportPlan['issues' | 'skippedSessions'][number];

function describeEntry(entry: Entry): { title: string; subtitle: string } {
  if ('reason' in entry) {
    const { rowNumber, column, cellText, reason } = entry;
    return {
      title: column ? `Row ${rowNumber} · ${column}` : `Row ${rowNumber}`,
      subtitle: cellText ? `It says "${cellText}". ${reason}` : reason,
    };
  }
  return {
    title: formatDate(entry.date),
    subtitle: `${entry.spotName} · session ${entry.number} · ${formatCount(entry.rowCount, 'row')}`,
  };
}

/** Virtualized, because every row of a file can have a problem. */
export function ImportPlanList({
  plan,
  header,
}: {
  plan: ImportPlan;
  header: ReactNode;
}): ReactNode {
  const { issues, skippedSessions } = plan;
  const skippedTitle = `${formatCount(skippedSessions.length, 'session')} skipped: already in your logbook`;
  return (
    <ListContent<Entry>
      header={
        <>
          {header}
          <ImportSummary plan={plan} />
        </>
      }
      sections={[
        { title: formatCount(issues.length, 'problem'), items: issues },
        { title: skippedTitle, items: skippedSessions },
      ]}
      renderRow={(entry) => <ListRow {...describeEntry(entry)} />}
    />
  );
}
