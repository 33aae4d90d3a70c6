import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { NewFeature, SpotFeature } from '../../database/features';
import { createDefaultProperties, DEFAULT_RISK } from '../../domain/feature-defaults';
import type { Feature, FeaturePlacement, FeatureType, Point, Risk } from '../../domain/model';
import {
  useCreateFeature,
  useDeleteFeature,
  useUpdateFeaturePlacement,
} from '../../queries/features';
import { clampToCanvas } from './camera';
import type { FeatureDrag } from './use-map-gestures';

/** In canvas units, on both axes. */
const DUPLICATE_OFFSET = 70;

/** `previousPlacement` is null when the edit created the feature. */
type LayoutEdit = { featureId: string; previousPlacement: FeaturePlacement | null };

export type LayoutEditor = {
  /** The type that the next tap on the map creates. */
  paletteType: FeatureType | null;
  togglePaletteType: (type: FeatureType) => void;
  paletteRisk: Risk;
  setPaletteRisk: (risk: Risk) => void;
  selectedFeature: SpotFeature | undefined;
  clearSelection: () => void;
  drag: SharedValue<FeatureDrag | null>;
  handleTap: (featureId: string | null, canvasPoint: Point) => void;
  handleDragEnd: (drag: FeatureDrag) => void;
  changePlacement: (feature: Feature, change: Partial<FeaturePlacement>) => void;
  duplicateFeature: (feature: Feature) => void;
  canUndo: boolean;
  undoLastEdit: () => void;
  resetEditor: () => void;
};

/** The state and actions of Edit layout. Every edit is committed at once. */
export function useLayoutEditor(spotId: string, features: SpotFeature[]): LayoutEditor {
  const createFeature = useCreateFeature();
  const updatePlacement = useUpdateFeaturePlacement();
  const deleteFeature = useDeleteFeature();
  const [paletteType, setPaletteType] = useState<FeatureType | null>(null);
  const [paletteRisk, setPaletteRisk] = useState(DEFAULT_RISK);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [edits, setEdits] = useState<LayoutEdit[]>([]);

  // A dropped feature stays at its drag position until `features` has the committed position.
  const drag = useSharedValue<FeatureDrag | null>(null);
  useEffect(() => drag.set(null), [drag, features]);

  function findFeature(featureId: string | null): SpotFeature | undefined {
    return features.find((feature) => feature.id === featureId);
  }

  // Undoing a creation deletes the feature, which must never delete attempts.
  const lastEdit = edits.findLast(({ featureId, previousPlacement }) => {
    const feature = findFeature(featureId);
    return feature && (previousPlacement || !feature.isRidden);
  });

  function recordEdit(edit: LayoutEdit): void {
    setEdits((previousEdits) => [...previousEdits, edit]);
  }

  function addFeature(newFeature: NewFeature, onCreated?: (featureId: string) => void): void {
    createFeature.mutate(newFeature, {
      onSuccess: (featureId) => {
        recordEdit({ featureId, previousPlacement: null });
        onCreated?.(featureId);
      },
    });
  }

  function changePlacement(
    { id, x, y, rotation }: Feature,
    change: Partial<FeaturePlacement>,
  ): void {
    updatePlacement.mutate(
      { id, x, y, rotation, ...change },
      {
        onSuccess: () => recordEdit({ featureId: id, previousPlacement: { x, y, rotation } }),
        onError: () => drag.set(null),
      },
    );
  }

  function handleTap(featureId: string | null, canvasPoint: Point): void {
    if (!paletteType) return setSelectedId(featureId);
    const properties = { ...createDefaultProperties(paletteType, features), risk: paletteRisk };
    addFeature({ ...properties, spotId, placement: { ...canvasPoint, rotation: 0 } });
    setPaletteType(null);
  }

  function handleDragEnd({ id, x, y }: FeatureDrag): void {
    const feature = findFeature(id);
    if (feature) changePlacement(feature, { x, y });
  }

  function duplicateFeature(feature: Feature): void {
    const { name } = createDefaultProperties(feature.type, features);
    const position = { x: feature.x + DUPLICATE_OFFSET, y: feature.y + DUPLICATE_OFFSET };
    const placement = { ...clampToCanvas(position), rotation: feature.rotation };
    addFeature({ ...feature, name, placement }, setSelectedId);
  }

  function undoLastEdit(): void {
    if (!lastEdit) return;
    const { featureId, previousPlacement } = lastEdit;
    const onSuccess = (): void =>
      setEdits((previousEdits) => previousEdits.filter((edit) => edit !== lastEdit));
    if (previousPlacement) {
      updatePlacement.mutate({ id: featureId, ...previousPlacement }, { onSuccess });
    } else {
      deleteFeature.mutate(featureId, { onSuccess });
    }
  }

  function resetEditor(): void {
    setPaletteType(null);
    setSelectedId(null);
    setEdits([]);
  }

  return {
    paletteType,
    togglePaletteType: (type) => setPaletteType(type === paletteType ? null : type),
    paletteRisk,
    setPaletteRisk,
    selectedFeature: findFeature(selectedId),
    clearSelection: () => setSelectedId(null),
    drag,
    handleTap,
    handleDragEnd,
    changePlacement,
    duplicateFeature,
    canUndo: lastEdit !== undefined,
    undoLastEdit,
    resetEditor,
  };
}
