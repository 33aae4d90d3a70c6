import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';

/** Filled for a landing and hollow for a miss. Green and red are reserved for risk. */
export function ResultDot({ landed }: { landed: boolean }): ReactNode {
  const colors = useColors();
  const landedStyle = { backgroundColor: colors.accent, borderColor: colors.accent };
  return (
    <View style={[styles.dot, landed ? landedStyle : { borderColor: colors.secondaryText }]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill, borderWidth: 2 },
});
