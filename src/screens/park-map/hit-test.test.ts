import { findHitTarget } from './hit-test';

const BOX = { id: 'box', x: 500, y: 500, rotation: 0, width: 40, height: 20 };

/** With this camera and viewport, screen coordinates equal canvas coordinates. */
function findTargetId(targets, point) {
  const camera = { x: 500, y: 500, zoom: 1 };
  return findHitTarget(targets, point, camera, { width: 1000, height: 1000 })?.id;
}

it('selects a shape from 24 dp away', () => {
  expect(findTargetId([BOX], { x: 544, y: 500 })).toBe('box');
});

it('selects nothing from 25 dp away', () => {
  expect(findTargetId([BOX], { x: 545, y: 500 })).toBeUndefined();
});

it('measures the distance to the rotated shape', () => {
  expect(findTargetId([{ ...BOX, rotation: 90 }], { x: 500, y: 543 })).toBe('box');
});

it('selects the nearest of two shapes in range', () => {
  const nearerBox = { ...BOX, id: 'nearer', y: 550 };

  expect(findTargetId([BOX, nearerBox], { x: 500, y: 527 })).toBe('nearer');
});
