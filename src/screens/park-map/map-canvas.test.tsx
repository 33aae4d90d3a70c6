import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { dragOnMap, pinchMap } from '../../../test/map-gestures';
import { layOutMap } from '../../../test/user-actions';
import { MapCanvas } from './map-canvas';

const FEATURES = Array.from({ length: 100 }, (_, index) => ({
  id: `box-${index}`,
  name: `Box ${index}`,
  type: 'box',
  risk: 'low',
  lengthM: 4,
  x: 100 * (index % 10),
  y: 100 * Math.floor(index / 10),
  rotation: 0,
}));

function CrowdedMap() {
  return <MapCanvas features={FEATURES} drag={useSharedValue(null)} onTap={jest.fn()} />;
}

it.each([
  ['pan', () => dragOnMap({ x: 100, y: 100 }, { x: 300, y: 400 })],
  ['pinch', () => pinchMap({ x: 200, y: 300 }, 3)],
])('causes no React render during a %s of 100 features', async (_gestureName, performGesture) => {
  const onRender = jest.fn();
  await render(
    <Profiler id="map" onRender={onRender}>
      <CrowdedMap />
    </Profiler>,
    { wrapper: GestureHandlerRootView },
  );
  await layOutMap();
  onRender.mockClear();

  await performGesture();

  expect(onRender).not.toHaveBeenCalled();
});
