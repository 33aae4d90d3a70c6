import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { TOUCH_TARGET } from '../theme/dimensions';

type TouchableProps = Omit<PressableProps, 'style'> & {
  accessibilityLabel: string;
  style?: ViewProps['style'];
};

/** The base of every control: a role, a label, the minimum target size and a pressed state. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
