import type { ReactNode } from 'react';

import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { ListSection } from '../../components/list-section';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { formatDate } from '../../domain/dates';
import { countRecords } from '../../domain/logbook';
import type { Session } from '../../domain/model';
import { formatCount } from '../../domain/text';
import type { ImportPlan } from '../../formats/csv/plan-import';
import { SPACING } from '../../theme/dimensions';
import { LogbookFigures } from './logbook-figures';

/** "20 Dec 2026 to 2 Jan 2027", or the one date of all `sessions`. */
function formatDateRange(sessions: Session[]): string {
  const dates = [...new Set(sessions.map((session) => session.date))].sort();
  return dates
    .filter((_, index) => index === 0 || index === dates.length - 1)
    .map(formatDate)
    .join(' to ');
}

export function ImportSummary({
  plan: { additions, notices, issues },
}: {
  plan: ImportPlan;
}): ReactNode {
  if (additions.sessions.length === 0) return null;
  const invalidRowCount = new Set(issues.map((issue) => issue.rowNumber)).size;
  return (
    <>
      {invalidRowCount > 0 && (
        <Card gap="xs">
          <ErrorText message={`${formatCount(invalidRowCount, 'row')} can't be imported`} />
          <Text variant="caption" color="secondaryText">
            {
              "See the problems below. Fix the file first, or import the rest: a later import can't add rows to these sessions."
            }
          </Text>
        </Card>
      )}
      <Section title="It adds">
        <Card gap="xs">
          <LogbookFigures counts={countRecords(additions)} />
          <Text variant="caption" color="secondaryText">
            {formatDateRange(additions.sessions)}
          </Text>
        </Card>
      </Section>
      {notices.length > 0 && (
        <ListSection title="Defaults">
          {notices.map((notice) => (
            <Text key={notice} variant="caption" style={{ paddingVertical: SPACING.md }}>
              {notice}
            </Text>
          ))}
        </ListSection>
      )}
    </>
  );
}
