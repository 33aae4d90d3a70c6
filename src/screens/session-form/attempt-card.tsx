import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { Column, Row } from '../../components/flex';
import { ChipGroup } from '../../components/form/chip-group';
import { SelectButton } from '../../components/form/select-button';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { formatAttemptResult } from '../../domain/labels';
import { MARKS } from '../../domain/model';
import type { AttemptRow } from '../../domain/session-form';
import { SPACING } from '../../theme/dimensions';
import type { PickerTarget } from './attempt-picker';

const RESULTS = [true, false];

type AttemptCardProps = {
  row: AttemptRow;
  rowNumber: number;
  featureName: string | undefined;
  trickError: string | undefined;
  featureError: string | undefined;
  onOpenPicker: (target: PickerTarget) => void;
  onChange: (rowId: string, change: Partial<AttemptRow>) => void;
  onRemove: (rowId: string) => void;
  /** Called after the quality marks have made the card taller. */
  onExpand: (rowIndex: number) => void;
};

/** Memoized on plain props, so that a keystroke or a change in another row does not render it. */
export const AttemptCard = memo(function AttemptCard({
  row,
  rowNumber,
  featureName,
  trickError,
  featureError,
  onOpenPicker,
  onChange,
  onRemove,
  onExpand,
}: AttemptCardProps): ReactNode {
  const [isQualityOpen, setIsQualityOpen] = useRecyclingState(false, [row.id]);
  const { fontScale } = useWindowDimensions();
  // Two cells a line at the default font size, and one at large sizes.
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 128 * fontScale };

  function selectQuality(quality: number | null): void {
    onChange(row.id, { quality });
    setIsQualityOpen(false);
  }

  return (
    <Card role="group" accessibilityLabel={`Attempt ${rowNumber}`} gap="sm" style={styles.card}>
      <Text variant="small" color="secondaryText">{`Attempt ${rowNumber}`}</Text>
      <Row gap="sm" align="flex-start" wrap>
        <Column gap="xs" style={cellStyle}>
          <SelectButton
            label="Feature"
            value={featureName}
            hasError={featureError !== undefined}
            onPress={() => onOpenPicker({ row, field: 'feature' })}
          />
          <ErrorText message={featureError} />
        </Column>
        <Column gap="xs" style={cellStyle}>
          <SelectButton
            label="Trick"
            value={row.trick?.name}
            hasError={trickError !== undefined}
            onPress={() => onOpenPicker({ row, field: 'trick' })}
          />
          <ErrorText message={trickError} />
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Column style={styles.result}>
          <ChipGroup
            label={`Result of attempt ${rowNumber}`}
            values={RESULTS}
            selectedValue={row.landed}
            getLabel={formatAttemptResult}
            onSelect={(landed) => onChange(row.id, { landed })}
          />
        </Column>
        <Row style={[cellStyle, { flexBasis: 154 * fontScale }]}>
          <Column grow>
            <SelectButton
              label="Quality"
              value={row.quality === null ? undefined : `${row.quality} / 10`}
              onPress={() => setIsQualityOpen(!isQualityOpen)}
            />
          </Column>
          <IconButton
            label={`Remove attempt ${rowNumber}`}
            icon={Trash}
            color="secondaryText"
            onPress={() => onRemove(row.id)}
          />
        </Row>
      </Row>
      {isQualityOpen && (
        <Column gap="sm" onLayout={() => onExpand(rowNumber - 1)}>
          <ChipGroup
            label="Quality mark"
            values={MARKS}
            columnCount={5}
            selectedValue={row.quality}
            onSelect={selectQuality}
          />
          <Button
            label="No mark"
            variant="plain"
            size="compact"
            onPress={() => selectQuality(null)}
          />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  result: { flexGrow: 2, flexShrink: 1 },
});
