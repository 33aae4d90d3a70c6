import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ChipGroup } from '../../components/form/chip-group';
import { MARKS } from '../../domain/model';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

type QualityPanelProps = { quality: number | null; onSelect: (quality: number | null) => void };

/** Covers the bottom of its parent instead of resizing it, so that no row moves. */
export function QualityPanel({ quality, onSelect }: QualityPanelProps): ReactNode {
  const colors = useColors();
  return (
    <Card gap="xs" style={[styles.panel, { borderColor: colors.accent }]}>
      {quality !== null && (
        <Button label="No mark" variant="plain" size="large" onPress={() => onSelect(null)} />
      )}
      <ChipGroup
        label="Quality mark"
        values={MARKS}
        columnCount={5}
        size="large"
        selectedValue={quality}
        onSelect={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
});
