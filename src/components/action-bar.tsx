import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { Row } from './flex';

/** A screen's main buttons, below its content and in reach of the thumb. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" wrap style={styles.bar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
