import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { SpotFeature } from '../../database/features';
import { createDefaultProperties, DEFAULT_RISK } from '../../domain/feature-defaults';
import type { Feature, FeatureType, Point, Risk } from '../../domain/model';
import { clampToCanvas } from './camera';
import { type LayoutHistory, useLayoutHistory } from './use-layout-history';
import type { FeatureDrag } from './use-map-gestures';

/** In canvas units, on both axes. */
const DUPLICATE_OFFSET = 70;

export type LayoutEditor = Pick<LayoutHistory, 'updatePlacement' | 'canUndo' | 'undoLastEdit'> & {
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
  duplicateFeature: (feature: Feature) => void;
  /** Clears the palette's type, the selection and the undo history. */
  resetEditor: () => void;
};

/** The palette, the selection and the gesture handlers of Edit layout. */
export function useLayoutEditor(spotId: string, features: SpotFeature[]): LayoutEditor {
  const { addFeature, updatePlacement, canUndo, undoLastEdit, clearHistory } = useLayoutHistory();
  const [paletteType, setPaletteType] = useState<FeatureType | null>(null);
  const [paletteRisk, setPaletteRisk] = useState(DEFAULT_RISK);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  // A dropped feature stays at its drag position until `features` has the committed position.
  const drag = useSharedValue<FeatureDrag | null>(null);
  useEffect(() => drag.set(null), [drag, features]);

  function handleTap(featureId: string | null, canvasPoint: Point): void {
    if (!paletteType) return setSelectedId(featureId);
    const properties = { ...createDefaultProperties(paletteType, features), risk: paletteRisk };
    addFeature({ ...properties, spotId, placement: { ...canvasPoint, rotation: 0 } });
    setPaletteType(null);
  }

  function handleDragEnd({ id, x, y }: FeatureDrag): void {
    updatePlacement({ id, getChange: () => ({ x, y }) }, () => drag.set(null));
  }

  function duplicateFeature(feature: Feature): void {
    const { name } = createDefaultProperties(feature.type, features);
    const position = { x: feature.x + DUPLICATE_OFFSET, y: feature.y + DUPLICATE_OFFSET };
    const placement = { ...clampToCanvas(position), rotation: feature.rotation };
    addFeature({ ...feature, name, placement }, setSelectedId);
  }

  function resetEditor(): void {
    setPaletteType(null);
    setSelectedId(null);
    clearHistory();
  }

  return {
    paletteType,
    togglePaletteType: (type) => setPaletteType(type === paletteType ? null : type),
    paletteRisk,
    setPaletteRisk,
    selectedFeature: features.find((feature) => feature.id === selectedId),
    clearSelection: () => setSelectedId(null),
    drag,
    handleTap,
    handleDragEnd,
    updatePlacement,
    duplicateFeature,
    canUndo,
    undoLastEdit,
    resetEditor,
  };
}
