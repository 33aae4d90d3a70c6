import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Feature, Point } from '../../domain/model';
import {
  type Camera,
  clampToCanvas,
  convertToCanvas,
  panCamera,
  type Size,
  zoomCamera,
} from './camera';
import { createHitTarget, findHitTarget } from './hit-test';

/** The canvas position of the feature that is being dragged. */
export type FeatureDrag = Point & { id: string };

export type MapHandlers = {
  /** `featureId` is null when no feature is near the tap. */
  onTap: (featureId: string | null, canvasPoint: Point) => void;
  /** Features are draggable only while this is defined. */
  onDragEnd?: (drag: FeatureDrag) => void;
};

type MapGestureOptions = MapHandlers & {
  features: Feature[];
  viewport: Size;
  camera: SharedValue<Camera>;
  drag: SharedValue<FeatureDrag | null>;
};

/** Pan, pinch and drag update only shared values, so that they cause no React render. */
export function useMapGestures({
  features,
  viewport,
  camera,
  drag,
  onTap,
  onDragEnd,
}: MapGestureOptions): ComposedGesture {
  const targets = features.map(createHitTarget);
  const isDraggable = onDragEnd !== undefined;
  // The feature under the finger, and its canvas offset from the finger.
  const dragOffset = useSharedValue<FeatureDrag | null>(null);

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    minDistance: 10,
    onBegin: (event) => {
      'worklet';
      const target = isDraggable ? findHitTarget(targets, event, camera.get(), viewport) : null;
      const touch = convertToCanvas(event, camera.get(), viewport);
      dragOffset.set(target && { id: target.id, x: target.x - touch.x, y: target.y - touch.y });
    },
    onUpdate: (event) => {
      'worklet';
      // A second finger turns a drag into a pinch.
      if (event.numberOfPointers > 1) {
        dragOffset.set(null);
        drag.set(null);
      }
      const offset = dragOffset.get();
      if (offset) {
        const touch = convertToCanvas(event, camera.get(), viewport);
        drag.set({
          id: offset.id,
          ...clampToCanvas({ x: touch.x + offset.x, y: touch.y + offset.y }),
        });
      } else {
        camera.set(panCamera(camera.get(), { x: event.changeX, y: event.changeY }, viewport));
      }
    },
    onDeactivate: (event) => {
      'worklet';
      const finishedDrag = drag.get();
      if (!dragOffset.get() || !finishedDrag) return;
      if (onDragEnd && !event.canceled) scheduleOnRN(onDragEnd, finishedDrag);
      else drag.set(null);
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: (event) => {
      'worklet';
      camera.set(
        zoomCamera(camera.get(), event.scaleChange, { x: event.focalX, y: event.focalY }, viewport),
      );
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    onActivate: (event) => {
      'worklet';
      const target = findHitTarget(targets, event, camera.get(), viewport);
      scheduleOnRN(
        onTap,
        target?.id ?? null,
        clampToCanvas(convertToCanvas(event, camera.get(), viewport)),
      );
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
