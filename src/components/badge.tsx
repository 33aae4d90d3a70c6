import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Text } from './text';

type BadgeProps = { label: string; fill?: string; onFill?: string };

export function Badge({ label, fill, onFill }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: fill ?? colors.accentSurface }]}>
      <Text variant="small" style={{ color: onFill ?? colors.accent }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
  },
});
