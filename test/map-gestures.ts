import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../src/domain/model';

export async function tapMap(screenPoint: Point) {
  const tap = createGestureController('map-tap');
  await act(async () => {
    tap.begin(screenPoint);
    tap.activate(screenPoint);
    tap.end(screenPoint);
  });
}

export async function dragOnMap(start: Point, end: Point) {
  const pan = createGestureController('map-pan');
  const endEvent = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await act(async () => {
    pan.begin(start);
    pan.activate({ ...start, translationX: 0, translationY: 0 });
    pan.update(endEvent);
    pan.end(endEvent);
  });
}

export async function pinchMap(focalPoint: Point, scale: number) {
  const pinch = createGestureController('map-pinch');
  const startEvent = { focalX: focalPoint.x, focalY: focalPoint.y, scale: 1 };
  await act(async () => {
    pinch.begin(startEvent);
    pinch.activate(startEvent);
    pinch.update({ ...startEvent, scale });
    pinch.end({ ...startEvent, scale });
  });
}
