import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/dimensions';

export type FlexProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space along the parent's main axis. */
  grow?: boolean;
};

export function Column({ gap, align, justify, grow, style, ...viewProps }: FlexProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...flexProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
