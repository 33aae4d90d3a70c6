import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { Row } from '../flex';
import { Text } from '../text';
import { Touchable } from '../touchable';

export type ChipGroupProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** Defaults to the value itself. */
  getLabel?: (value: Value) => string;
  renderIcon?: (value: Value) => ReactNode;
  /** Lays the chips out in equal columns. Without it they wrap by the width of their labels. */
  columnCount?: number;
  size?: keyof typeof TOUCH_TARGET;
};

/** A single choice among a few values, each one tap away. */
export function ChipGroup<Value extends string | number | boolean>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel = String,
  renderIcon,
  columnCount,
  size = 'regular',
}: ChipGroupProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row role="radiogroup" accessibilityLabel={label} align="stretch" wrap style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={getLabel(value)}
            accessibilityHint={label}
            onPress={() => onSelect(value)}
            style={[
              styles.chip,
              columnCount === undefined && { paddingHorizontal: SPACING.sm },
              {
                // With the gaps, one more chip of this width does not fit in the row.
                flexBasis: columnCount ? `${100 / (columnCount + 1)}%` : 'auto',
                minHeight: TOUCH_TARGET[size],
                backgroundColor: isSelected ? colors.accent : colors.surface,
                borderColor: isSelected ? colors.accent : colors.controlBorder,
              },
            ]}
          >
            {renderIcon?.(value)}
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} align="center">
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
