import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '../../domain/model';
import { useColors } from '../../theme/use-colors';
import { type Camera, convertToScreen, getCanvasScale, type Size } from './camera';

/** In canvas units. The lines extend past the canvas as far as any camera can see. */
const TERRAIN_SIZE = 2.6 * CANVAS_SIZE;
const LINE_SPACING = 100;

const LINE_YS = Array.from(
  { length: TERRAIN_SIZE / LINE_SPACING + 1 },
  (_, index) => (CANVAS_SIZE - TERRAIN_SIZE) / 2 + index * LINE_SPACING,
);

const STRIP_WIDTH = 780;
const STRIP_HEIGHT = 22;
const HALF_WAVELENGTH = 78;
const WAVE_PATH = `q${HALF_WAVELENGTH / 2} -18 ${HALF_WAVELENGTH} 0${`t${HALF_WAVELENGTH} 0`.repeat(12)}`;

type ContourLinesProps = { camera: SharedValue<Camera>; viewport: Size };

/** Each line is a thin strip that is stretched only horizontally, so it stays sharp at any zoom. */
function ContourLine({ y, camera, viewport }: ContourLinesProps & { y: number }): ReactNode {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const center = convertToScreen({ x: CANVAS_SIZE / 2, y }, camera.get(), viewport);
    const scaleX = (TERRAIN_SIZE * getCanvasScale(camera.get().zoom, viewport)) / STRIP_WIDTH;
    return { transform: [{ translateX: center.x }, { translateY: center.y }, { scaleX }] };
  });
  const phase = (HALF_WAVELENGTH / 2) * (Math.sin(y / 260) - 1);
  return (
    <Animated.View style={[styles.strip, animatedStyle]}>
      <Svg width={STRIP_WIDTH} height={STRIP_HEIGHT}>
        <Path
          d={`M${phase} ${STRIP_HEIGHT / 2}${WAVE_PATH}`}
          fill="none"
          stroke={colors.mapContour}
          strokeWidth={1.5}
        />
      </Svg>
    </Animated.View>
  );
}

export function ContourLines({ camera, viewport }: ContourLinesProps): ReactNode {
  return LINE_YS.map((y) => <ContourLine key={y} y={y} camera={camera} viewport={viewport} />);
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: -STRIP_WIDTH / 2,
    top: -STRIP_HEIGHT / 2,
    pointerEvents: 'none',
  },
});
