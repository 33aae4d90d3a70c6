import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', fill: 'accent' },
  tonal: { content: 'accent', fill: 'accentSurface' },
  outline: { content: 'text', fill: 'surface', border: 'text' },
  plain: { content: 'accent' },
  destructive: { content: 'danger' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'compact' | 'regular' | 'large';
  icon?: LucideIcon;
  /** Shares the free space of a row with the other buttons that grow. */
  grow?: boolean;
  disabled?: boolean;
  hitSlop?: ViewProps['hitSlop'];
  /** Names the object of the action, where a list repeats one label. */
  accessibilityHint?: string;
  style?: ViewProps['style'];
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  grow,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        grow && styles.grow,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 2, borderColor: colors[border] },
        style,
      ]}
    >
      {Icon && <Icon size={20} color={colors[content]} />}
      <Text variant={size === 'compact' ? 'label' : 'headline'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  compact: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
  regular: { minHeight: 54, borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  large: {
    minHeight: TOUCH_TARGET.large,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.sm,
  },
  // The free space pads the label, so a row of buttons wraps only when the labels need it.
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
