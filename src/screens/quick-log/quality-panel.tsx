import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/flex';
import { MARKS } from '../../domain/model';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

type QualityPanelProps = { quality: number | null; onSelect: (quality: number | null) => void };

/** Covers the bottom of its parent instead of resizing it, so that no row moves. */
export function QualityPanel({ quality, onSelect }: QualityPanelProps): ReactNode {
  const colors = useColors();
  return (
    <Card
      role="group"
      accessibilityLabel="Quality mark"
      gap="xs"
      style={[styles.panel, { borderColor: colors.accent }]}
    >
      {quality !== null && (
        <Button label="No mark" variant="plain" size="large" onPress={() => onSelect(null)} />
      )}
      <Row wrap style={styles.marks}>
        {MARKS.map((mark) => (
          <Button
            key={mark}
            label={String(mark)}
            accessibilityHint="Quality mark"
            variant={mark === quality ? 'primary' : 'tonal'}
            size="large"
            grow
            onPress={() => onSelect(mark)}
            style={styles.mark}
          />
        ))}
      </Row>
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
  marks: { gap: 6 },
  // With the gaps, five buttons of this width fit in a line.
  mark: { flexBasis: '17%', paddingHorizontal: 0 },
});
