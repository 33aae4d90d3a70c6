import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useInputStyle } from './use-input-style';

type SelectButtonProps = {
  /** The accessible name, and the placeholder while `value` is undefined. */
  label: string;
  value: string | undefined;
  onPress: () => void;
  hasError?: boolean;
};

/** A field that opens a picker. */
export function SelectButton({
  label,
  value,
  onPress,
  hasError = false,
}: SelectButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={value}
      onPress={onPress}
      style={useInputStyle(hasError)}
    >
      <Text
        variant="label"
        color={value === undefined ? 'secondaryText' : 'text'}
        style={styles.value}
      >
        {value ?? label}
      </Text>
      <ChevronDown size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.xs },
});
