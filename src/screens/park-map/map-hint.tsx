import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

/** An instruction over the top of the map. Touches pass through it. */
export function MapHint({ text }: { text: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.hint, { backgroundColor: colors.text }]}>
      <Text variant="small" color="background" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
