import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import type { Feature } from '../../domain/model';
import { useFeatureRemoval } from '../feature-sheet/use-feature-removal';
import { clampToCanvas } from './camera';
import type { LayoutEditor } from './use-layout-editor';

const ROTATIONS = [
  { label: 'Rotate left', icon: RotateCcw, degrees: 345 },
  { label: 'Rotate right', icon: RotateCw, degrees: 15 },
];

/** In canvas units. These buttons do what a drag does, without a gesture. */
const MOVES = [
  { label: 'Move left', icon: ArrowLeft, deltaX: -20, deltaY: 0 },
  { label: 'Move up', icon: ArrowUp, deltaX: 0, deltaY: -20 },
  { label: 'Move down', icon: ArrowDown, deltaX: 0, deltaY: 20 },
  { label: 'Move right', icon: ArrowRight, deltaX: 20, deltaY: 0 },
];

export function SelectionToolbar({
  feature,
  editor,
}: {
  feature: Feature;
  editor: LayoutEditor;
}): ReactNode {
  const { requestDeletion } = useFeatureRemoval(feature, editor.resetEditor);

  function rotateFeature(degrees: number): void {
    editor.updatePlacement({
      id: feature.id,
      getChange: ({ rotation }) => ({ rotation: (rotation + degrees) % 360 }),
    });
  }

  function moveFeature(deltaX: number, deltaY: number): void {
    editor.updatePlacement({
      id: feature.id,
      getChange: ({ x, y }) => clampToCanvas({ x: x + deltaX, y: y + deltaY }),
    });
  }

  return (
    <>
      <Row style={styles.actions}>
        <Text variant="label" style={styles.name}>
          {feature.name}
        </Text>
        <IconButton
          label="Edit"
          icon={Pencil}
          color="accent"
          onPress={() =>
            router.navigate(`/feature-form?spotId=${feature.spotId}&featureId=${feature.id}`)
          }
        />
        <IconButton
          label="Duplicate"
          icon={Copy}
          color="accent"
          onPress={() => editor.duplicateFeature(feature)}
        />
        <IconButton label="Delete" icon={Trash} color="danger" onPress={requestDeletion} />
        <IconButton label="Deselect" icon={X} onPress={editor.clearSelection} />
      </Row>
      <Row justify="space-between">
        {ROTATIONS.map(({ label, icon, degrees }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            isFilled
            onPress={() => rotateFeature(degrees)}
          />
        ))}
        {MOVES.map(({ label, icon, deltaX, deltaY }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            isFilled
            onPress={() => moveFeature(deltaX, deltaY)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1 },
  name: { flex: 1 },
});
