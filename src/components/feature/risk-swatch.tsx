import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Risk } from '../../domain/model';
import { RISK_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/use-colors';

export function RiskSwatch({ risk }: { risk: Risk }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.swatch, { backgroundColor: RISK_COLORS[risk].fill, borderColor: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
