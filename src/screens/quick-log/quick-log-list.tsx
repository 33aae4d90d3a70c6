import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Column, Row } from '../../components/flex';
import { Text } from '../../components/text';
import { formatLandingCount } from '../../domain/labels';
import type { AttemptCounts } from '../../domain/model';
import { canLogLandingForEachRow, type QuickLogRow } from '../../domain/quick-log';
import { SPACING } from '../../theme/dimensions';
import { QuickLogCard } from './quick-log-card';
import type { QuickLogActions } from './use-quick-log-actions';

type QuickLogListProps = {
  /** Scrolls with the rows: with a long spot name in large text, it can fill a small screen. */
  header: ReactNode;
  rows: QuickLogRow[];
  todaysCounts: AttemptCounts;
  isEditing: boolean;
  actions: QuickLogActions;
  onAddRow: () => void;
};

export function QuickLogList({
  header,
  rows,
  todaysCounts,
  isEditing,
  actions,
  onAddRow,
}: QuickLogListProps): ReactNode {
  const canLogAllRows = canLogLandingForEachRow(rows);
  return (
    // A list that fits must not bounce: a thumb that slides would drag it and cancel the press.
    <ScrollView alwaysBounceVertical={false}>
      {header}
      <Column gap="sm" style={styles.content}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.counts}>
          {`${formatLandingCount(todaysCounts)} today`}
        </Text>
        {rows.map((row) => (
          <QuickLogCard
            key={`${row.featureId} ${row.trickId}`}
            row={row}
            isEditing={isEditing}
            onLog={actions.logAttempt}
            onRemove={actions.removeRow}
          />
        ))}
        <Row gap="sm" wrap>
          <Button
            label="Add to line"
            variant="tonal"
            size="large"
            icon={Plus}
            grow
            onPress={onAddRow}
          />
          {canLogAllRows && (
            <Button
              label="Clean lap"
              accessibilityHint="Logs a landing on every row"
              variant="tonal"
              size="large"
              icon={CheckCheck}
              grow
              disabled={isEditing}
              onPress={() => actions.logLandingForEachRow(rows)}
            />
          )}
        </Row>
        {!canLogAllRows && (
          <Text variant="caption" color="secondaryText" align="center">
            Keep one trick on each feature to log a clean lap in one tap.
          </Text>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  counts: { paddingHorizontal: SPACING.xs },
});
