import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { SpotFeature } from '../../database/features';
import type { Size } from './camera';
import { CanvasBoundary } from './canvas-boundary';
import { ContourLines } from './contour-lines';
import { FeatureMarker } from './feature-marker';
import { calculateLabelMinZooms } from './label-layout';
import { useCamera } from './use-camera';
import { type FeatureDrag, type MapHandlers, useMapGestures } from './use-map-gestures';
import { ZoomControls } from './zoom-controls';

type MapCanvasProps = MapHandlers & {
  features: SpotFeature[];
  selectedFeatureId: string | undefined;
  drag: SharedValue<FeatureDrag | null>;
};

function MeasuredCanvas({
  features,
  selectedFeatureId,
  drag,
  viewport,
  onTap,
  onDragEnd,
}: MapCanvasProps & { viewport: Size }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const camera = useCamera(features, viewport);
  // Styles that depend only on the zoom read this, so that a pan does not recompute them.
  const zoom = useDerivedValue(() => camera.get().zoom);
  const gesture = useMapGestures({ features, viewport, camera, drag, onTap, onDragEnd });
  const labelMinZooms = calculateLabelMinZooms(features, viewport, fontScale);
  const isEditing = onDragEnd !== undefined;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <ContourLines camera={camera} viewport={viewport} />
          {isEditing && <CanvasBoundary camera={camera} viewport={viewport} />}
          {features.map((feature) => (
            <FeatureMarker
              key={feature.id}
              feature={feature}
              isSelected={feature.id === selectedFeatureId}
              labelMinZoom={labelMinZooms.get(feature.id) ?? Infinity}
              viewport={viewport}
              camera={camera}
              zoom={zoom}
              drag={drag}
              onActivate={() => onTap(feature.id, { x: feature.x, y: feature.y })}
            />
          ))}
        </View>
      </GestureDetector>
      {(isEditing || features.length > 0) && (
        <ZoomControls camera={camera} viewport={viewport} features={features} />
      )}
    </>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="map-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty layout, for which the canvas scale would be 0.
        if (layout.height > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <MeasuredCanvas {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
