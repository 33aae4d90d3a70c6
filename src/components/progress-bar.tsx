import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';

/** Decorative: its parent carries the role and the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
});
