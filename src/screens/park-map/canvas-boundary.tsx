import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CANVAS_SIZE } from '../../domain/model';
import { useColors } from '../../theme/use-colors';
import { type Camera, convertToScreen, getCanvasScale, type Size } from './camera';

/** Outlines the area in which features can be positioned. */
export function CanvasBoundary({
  camera,
  viewport,
}: {
  camera: SharedValue<Camera>;
  viewport: Size;
}): ReactNode {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const origin = convertToScreen({ x: 0, y: 0 }, camera.get(), viewport);
    const size = CANVAS_SIZE * getCanvasScale(camera.get().zoom, viewport);
    return {
      width: size,
      height: size,
      transform: [{ translateX: origin.x }, { translateY: origin.y }],
    };
  });
  return (
    <Animated.View
      style={[styles.boundary, { borderColor: colors.controlBorder }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  boundary: { position: 'absolute', borderWidth: 1, pointerEvents: 'none' },
});
