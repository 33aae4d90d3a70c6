import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Touchable } from './touchable';

type IconButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  /** Draws the button's own surface, for use outside a card. */
  isFilled?: boolean;
  disabled?: boolean;
  hitSlop?: ViewProps['hitSlop'];
  accessibilityHint?: string;
};

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  isFilled,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const fill = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, isFilled && fill]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
});
