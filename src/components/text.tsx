import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/typography';
import { useColors } from '../theme/use-colors';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
