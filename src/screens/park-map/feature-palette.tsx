import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FeatureIcon } from '../../components/feature/feature-icon';
import { ChipGroup } from '../../components/form/chip-group';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { FEATURE_TYPE_LABELS, RISK_LABELS } from '../../domain/labels';
import { FEATURE_TYPES, RISKS } from '../../domain/model';
import { RADIUS } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import type { LayoutEditor } from './use-layout-editor';

export function FeaturePalette({ editor }: { editor: LayoutEditor }): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accentSurface, borderColor: colors.accent };
  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.types}>
        {FEATURE_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === editor.paletteType}
            accessibilityLabel={FEATURE_TYPE_LABELS[type]}
            onPress={() => editor.togglePaletteType(type)}
            style={[styles.type, type === editor.paletteType && selectedStyle]}
          >
            <FeatureIcon type={type} risk={editor.paletteRisk} />
            <Text variant="small">{FEATURE_TYPE_LABELS[type]}</Text>
          </Touchable>
        ))}
      </ScrollView>
      <ChipGroup
        label="Risk"
        values={RISKS}
        selectedValue={editor.paletteRisk}
        getLabel={(risk) => RISK_LABELS[risk]}
        onSelect={editor.setPaletteRisk}
      />
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexGrow: 1 },
  type: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 58,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
