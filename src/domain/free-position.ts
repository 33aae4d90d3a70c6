import { CANVAS_SIZE, type Point } from './model';

const CANVAS_CENTER: Point = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 };
const GRID_COORDINATES = Array.from({ length: 17 }, (_, index) => 100 + index * 50);

/** The distance, in canvas units, at which two features and their labels are separate at 1×. */
const PREFERRED_CLEARANCE = 180;

function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * The grid position nearest to `origin` that has the preferred clearance from `occupiedPositions`
 * or, on a crowded map, the position with the most clearance.
 */
export function findFreePosition(occupiedPositions: Point[], origin: Point = CANVAS_CENTER): Point {
  const candidates = GRID_COORDINATES.flatMap((y) => GRID_COORDINATES.map((x) => ({ x, y })));
  candidates.sort(
    (first, second) =>
      calculateDistance(first, origin) - calculateDistance(second, origin) || second.y - first.y,
  );

  let best = { position: origin, clearance: -1 };
  for (const position of candidates) {
    const clearance = occupiedPositions.reduce(
      (minimum, occupied) => Math.min(minimum, calculateDistance(position, occupied)),
      PREFERRED_CLEARANCE,
    );
    if (clearance > best.clearance) best = { position, clearance };
  }
  return best.position;
}
