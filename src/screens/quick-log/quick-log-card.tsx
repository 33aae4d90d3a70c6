import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { FeatureIcon } from '../../components/feature/feature-icon';
import { Row } from '../../components/flex';
import type { QuickLogRow } from '../../domain/quick-log';
import { SPACING } from '../../theme/dimensions';
import { ChangeHighlight } from './change-highlight';
import { RowSummary } from './row-summary';

// In dp at the default font size.
const MIN_BUTTONS_WIDTH = 160;
const MIN_WINDOW_WIDTH_FOR_ICON = 375;
const MIN_WINDOW_WIDTH_FOR_ONE_LINE = 320;

type QuickLogCardProps = {
  row: QuickLogRow;
  isEditing: boolean;
  onLog: (row: QuickLogRow, landed: boolean) => void;
  onRemove: (row: QuickLogRow) => void;
};

/** Memoized: a refetch keeps the identity of each unchanged `row`, so a tap renders one card. */
export const QuickLogCard = memo(function QuickLogCard({
  row,
  isEditing,
  onLog,
  onRemove,
}: QuickLogCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isOneLine = width >= MIN_WINDOW_WIDTH_FOR_ONE_LINE * fontScale;
  const hasIcon = !isOneLine || width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;
  const name = `${row.trickName} on ${row.featureName}`;
  const buttonProps = { size: 'large', accessibilityHint: name, style: styles.button } as const;
  return (
    <Card
      role="group"
      accessibilityLabel={name}
      isList
      style={[styles.card, isOneLine && styles.oneLineCard]}
    >
      <ChangeHighlight value={row.results.length} />
      <Row gap="sm" grow={isOneLine} style={!hasIcon && styles.summaryWithoutIcon}>
        {hasIcon && <FeatureIcon type={row.type} risk={row.risk} />}
        <RowSummary row={row} />
      </Row>
      <Row
        gap="sm"
        style={[
          styles.buttons,
          isOneLine && { width: '48%', minWidth: MIN_BUTTONS_WIDTH * fontScale },
        ]}
      >
        {isEditing ? (
          <Button
            {...buttonProps}
            label="Remove"
            variant="destructive"
            icon={X}
            onPress={() => onRemove(row)}
          />
        ) : (
          <>
            <Button
              {...buttonProps}
              label="Missed"
              variant="outline"
              onPress={() => onLog(row, false)}
            />
            <Button {...buttonProps} label="Landed" onPress={() => onLog(row, true)} />
          </>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  oneLineCard: { flexDirection: 'row', gap: SPACING.xs },
  summaryWithoutIcon: { paddingLeft: SPACING.xs },
  buttons: { paddingVertical: SPACING.sm },
  button: { flex: 1, minHeight: 72, paddingHorizontal: 0 },
});
