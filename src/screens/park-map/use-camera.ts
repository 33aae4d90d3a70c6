import { useEffect, useEffectEvent, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Feature } from '../../domain/model';
import { type Camera, fitCamera, isPointVisible, type Size } from './camera';

/** Starts fitted to `features`, and refits when a change other than a gesture would hide one. */
export function useCamera(features: Feature[], viewport: Size): SharedValue<Camera> {
  const camera = useSharedValue(fitCamera(features, viewport));

  // The feature form positions a new feature on any free part of the canvas, visible or not.
  const [newestFeature] = [...features].sort((first, second) =>
    first.addedAt < second.addedAt ? 1 : -1,
  );
  const revealNewestFeature = useEffectEvent(() => {
    if (newestFeature && !isPointVisible(newestFeature, camera.get(), viewport)) {
      camera.set(fitCamera(features, viewport));
    }
  });
  useEffect(() => revealNewestFeature(), [newestFeature?.id]);

  // Entering or leaving Edit layout resizes the viewport, and the canvas scale follows it.
  const previousViewport = useRef(viewport);
  const keepAllFeaturesVisible = useEffectEvent(() => {
    const areAllVisible = (size: Size): boolean =>
      features.every((feature) => isPointVisible(feature, camera.get(), size));
    if (areAllVisible(previousViewport.current) && !areAllVisible(viewport)) {
      camera.set(fitCamera(features, viewport));
    }
    previousViewport.current = viewport;
  });
  useEffect(() => keepAllFeaturesVisible(), [viewport]);

  return camera;
}
