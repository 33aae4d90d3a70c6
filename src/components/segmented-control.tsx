import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme/dimensions';
import { useColors } from '../theme/use-colors';
import { Row } from './flex';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** Switches between views of the same data. A value that is saved uses `ChipGroup`. */
export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Row
      role="radiogroup"
      accessibilityLabel={label}
      align="stretch"
      wrap
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={getLabel(value)}
            accessibilityHint={label}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'secondaryText'} align="center">
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control },
  // The border insets the selected segment without shrinking its touch target.
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: 'transparent',
  },
});
