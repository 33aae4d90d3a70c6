import type { ViewStyle } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';

/** The box that text inputs and select buttons share. */
export function useInputStyle(hasError: boolean): ViewStyle {
  const colors = useColors();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: hasError ? 2 : 1,
    borderColor: hasError ? colors.danger : colors.controlBorder,
    backgroundColor: colors.surface,
  };
}
