import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';

import { Column } from '../../components/flex';
import { IconButton } from '../../components/icon-button';
import type { Point } from '../../domain/model';
import { SPACING } from '../../theme/dimensions';
import { type Camera, fitCamera, type Size, zoomCamera } from './camera';

const ZOOM_STEP = 1.5;

type ZoomControlsProps = { camera: SharedValue<Camera>; viewport: Size; features: Point[] };

export function ZoomControls({ camera, viewport, features }: ZoomControlsProps): ReactNode {
  function animateCamera(target: Camera): void {
    camera.set(withTiming(target, { duration: 150 }));
  }

  function zoomBy(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    animateCamera(zoomCamera(camera.get(), factor, center, viewport));
  }

  return (
    <Column gap="sm" style={styles.controls}>
      <IconButton label="Zoom in" icon={Plus} isFilled onPress={() => zoomBy(ZOOM_STEP)} />
      <IconButton label="Zoom out" icon={Minus} isFilled onPress={() => zoomBy(1 / ZOOM_STEP)} />
      <IconButton
        label="Fit to features"
        icon={Maximize}
        isFilled
        onPress={() => animateCamera(fitCamera(features, viewport))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
