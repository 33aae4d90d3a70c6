import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Column } from '../../components/flex';
import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { FeaturePalette } from './feature-palette';
import { SelectionToolbar } from './selection-toolbar';
import type { LayoutEditor } from './use-layout-editor';

export function EditorPanel({
  spotId,
  editor,
}: {
  spotId: string;
  editor: LayoutEditor;
}): ReactNode {
  const colors = useColors();
  const { selectedFeature } = editor;
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Column gap="sm" style={styles.tools}>
        {selectedFeature ? (
          <SelectionToolbar feature={selectedFeature} editor={editor} />
        ) : (
          <FeaturePalette editor={editor} />
        )}
      </Column>
      <ActionBar>
        <Button
          label="Undo"
          variant="tonal"
          size="compact"
          grow
          disabled={!editor.canUndo}
          onPress={editor.undoLastEdit}
        />
        <Button
          label="Add a feature"
          variant="tonal"
          size="compact"
          grow
          onPress={() => router.navigate(`/feature-form?spotId=${spotId}`)}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // The palette and the toolbar have the same height, so that a selection does not resize the map.
  tools: { minHeight: 122, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
