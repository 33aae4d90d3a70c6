import { createFeatureGeometry } from '../../components/feature/feature-geometry';
import type { Feature, FeaturePlacement, Point } from '../../domain/model';
import { type Camera, convertToScreen, getShapeScale, type Size } from './camera';

/** The maximum distance, in dp, between a touch and the shape that it selects. */
const HIT_DISTANCE = 24;

/** A feature's placement and the size of its shape at zoom 1. */
export type HitTarget = FeaturePlacement & Size & { id: string };

export function createHitTarget(feature: Feature): HitTarget {
  const { width, height } = createFeatureGeometry(feature);
  return { id: feature.id, x: feature.x, y: feature.y, rotation: feature.rotation, width, height };
}

/** The distance from `offset`, relative to the shape's centre, to its rotated bounding box. */
function calculateShapeDistance(target: HitTarget, offset: Point, shapeScale: number): number {
  'worklet';
  const angle = (target.rotation * Math.PI) / 180;
  const localX = offset.x * Math.cos(angle) + offset.y * Math.sin(angle);
  const localY = offset.y * Math.cos(angle) - offset.x * Math.sin(angle);
  return Math.hypot(
    Math.max(Math.abs(localX) - (target.width * shapeScale) / 2, 0),
    Math.max(Math.abs(localY) - (target.height * shapeScale) / 2, 0),
  );
}

/** The nearest shape within `HIT_DISTANCE`. Among overlapping shapes, the nearest centre wins. */
export function findHitTarget(
  targets: HitTarget[],
  screenPoint: Point,
  camera: Camera,
  viewport: Size,
): HitTarget | null {
  'worklet';
  const hits = targets
    .map((target) => {
      const center = convertToScreen(target, camera, viewport);
      const offset = { x: screenPoint.x - center.x, y: screenPoint.y - center.y };
      const distance = calculateShapeDistance(target, offset, getShapeScale(camera.zoom, viewport));
      return { target, distance, centerDistance: Math.hypot(offset.x, offset.y) };
    })
    .filter((hit) => hit.distance <= HIT_DISTANCE)
    .sort(
      (first, second) =>
        first.distance - second.distance || first.centerDistance - second.centerDistance,
    );
  return hits[0]?.target ?? null;
}
