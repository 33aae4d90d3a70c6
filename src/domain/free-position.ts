import { CANVAS_SIZE, type Point } from './model';

const CANVAS_CENTER: Point = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 };
const GRID_COORDINATES = Array.from({ length: 17 }, (_, index) => 100 + index * 50);

/** The distance, in canvas units, at which two features and their labels are separate at 1×. */
const PREFERRED_CLEARANCE = 180;

function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns a function that occupies and returns the next free grid position: the one nearest to
 * `origin` that has the preferred clearance or, on a crowded map, the one with the most clearance.
 */
export function createPositionAllocator(
  occupiedPositions: Point[],
  origin: Point = CANVAS_CENTER,
): () => Point {
  const candidates = GRID_COORDINATES.flatMap((y) =>
    GRID_COORDINATES.map((x) => ({ x, y, clearance: PREFERRED_CLEARANCE })),
  );
  candidates.sort(
    (first, second) =>
      calculateDistance(first, origin) - calculateDistance(second, origin) || second.y - first.y,
  );

  function occupyPosition(position: Point): void {
    for (const candidate of candidates) {
      candidate.clearance = Math.min(candidate.clearance, calculateDistance(candidate, position));
    }
  }

  occupiedPositions.forEach(occupyPosition);
  return () => {
    const { x, y } = candidates.reduce((best, candidate) =>
      candidate.clearance > best.clearance ? candidate : best,
    );
    occupyPosition({ x, y });
    return { x, y };
  };
}

export function findFreePosition(occupiedPositions: Point[], origin?: Point): Point {
  const allocatePosition = createPositionAllocator(occupiedPositions, origin);
  return allocatePosition();
}
