import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/flex';
import { Text } from '../../components/text';
import { DIFFICULTIES } from '../../domain/model';
import { useColors } from '../../theme/use-colors';

export function DifficultyMeter({ difficulty }: { difficulty: number }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs">
      <Row align="flex-end">
        {DIFFICULTIES.map((level) => (
          <View
            key={level}
            style={[
              styles.bar,
              {
                height: 4 + 2 * level,
                backgroundColor: level <= difficulty ? colors.accent : colors.border,
              },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText">{`Difficulty ${difficulty}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: 4, marginRight: 2, borderRadius: 2 },
});
