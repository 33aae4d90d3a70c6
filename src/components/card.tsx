import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Column, type FlexProps } from './flex';

/** `isList` drops the vertical padding, for rows that have their own. */
export function Card({ isList, style, ...flexProps }: FlexProps & { isList?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Column
      {...flexProps}
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
  list: { paddingVertical: 0 },
});
