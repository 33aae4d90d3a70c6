import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Column } from '../../components/flex';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { VirtualList } from '../../components/virtual-list';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import type { ImportPlan } from '../../formats/csv/plan-import';
import { SPACING } from '../../theme/dimensions';
import { ImportSummary } from './import-summary';

type Entry = ImportPlan['issues' | 'skippedSessions'][number];

/** A string is the title of a section. */
type Item = string | Entry;

function listSectionItems(title: string, entries: Entry[]): Item[] {
  return entries.length === 0 ? [] : [title, ...entries];
}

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

function renderItem({ item }: { item: Item }): ReactElement {
  return typeof item === 'string' ? (
    <View style={styles.title}>
      <Section title={item} />
    </View>
  ) : (
    <Card isList style={styles.entry}>
      <ListRow {...describeEntry(item)} />
    </Card>
  );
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
    <VirtualList
      data={[
        ...listSectionItems(formatCount(issues.length, 'problem'), issues),
        ...listSectionItems(skippedTitle, skippedSessions),
      ]}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          <ImportSummary plan={plan} />
        </Column>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.lg },
  entry: { marginTop: SPACING.sm },
});
