import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { TYPOGRAPHY } from '../../theme/typography';
import { useColors } from '../../theme/use-colors';
import { Text } from '../text';
import { useInputStyle } from './use-input-style';

export type TextInputProps = Omit<NativeTextInputProps, 'style'> & {
  label: string;
  icon?: LucideIcon;
  /** A unit, displayed after the text. */
  suffix?: string;
  hasError?: boolean;
};

export function TextInput({
  label,
  icon: Icon,
  suffix,
  hasError = false,
  ...inputProps
}: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <View style={useInputStyle(hasError)}>
      {Icon && <Icon size={20} color={colors.secondaryText} />}
      <NativeTextInput
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={suffix}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {suffix ? <Text color="secondaryText">{suffix}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: TOUCH_TARGET.regular,
    minHeight: TOUCH_TARGET.regular,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.headline.fontSize,
  },
  multiline: { minHeight: 80, maxHeight: 160, textAlignVertical: 'top' },
});
