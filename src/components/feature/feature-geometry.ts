import type { Feature, FeatureType } from '../../domain/model';
import { LENGTH_LIMITS } from '../../domain/sizes';

/** The thickness, in dp, of a shape that is drawn as a stroke. */
export const STROKE_SHAPE_WIDTH = 8;

/** An SVG path centred on (0, 0) and its bounding size, in dp at 1× zoom and rotation 0. */
export type FeatureGeometry = { path: string; width: number; height: number; isStroke: boolean };

function createFilledGeometry(path: string, width: number, height: number): FeatureGeometry {
  return { path, width, height, isStroke: false };
}

function createStrokeGeometry(path: string, width: number, height: number): FeatureGeometry {
  return {
    path,
    width: width + STROKE_SHAPE_WIDTH,
    height: height + STROKE_SHAPE_WIDTH,
    isStroke: true,
  };
}

function createRectangle(width: number, height: number): FeatureGeometry {
  return createFilledGeometry(
    `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}Z`,
    width,
    height,
  );
}

function createLine(length: number): FeatureGeometry {
  return createStrokeGeometry(`M0 ${-length / 2}v${length}`, 0, length);
}

function createBentLine(length: number): FeatureGeometry {
  const segment = length / 3;
  return createStrokeGeometry(`M-9 ${-length / 2}v${segment}l18 ${segment}v${segment}`, 18, length);
}

function createWedge(length: number): FeatureGeometry {
  const height = length * 0.65;
  return createFilledGeometry(
    `M${-length / 2} ${height / 2}h${length}v${-height}Z`,
    length,
    height,
  );
}

function createArc(length: number): FeatureGeometry {
  const radius = length * 0.35;
  return createStrokeGeometry(
    `M${-radius} ${-radius / 2}a${radius} ${radius} 0 0 0 ${2 * radius} 0`,
    2 * radius,
    radius,
  );
}

function createCircle(length: number): FeatureGeometry {
  const radius = length * 0.35;
  const halfCircle = `a${radius} ${radius} 0 0 0`;
  const path = `M${-radius} 0${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
  return createFilledGeometry(path, 2 * radius, 2 * radius);
}

const GEOMETRY_FACTORIES: Record<FeatureType, (length: number) => FeatureGeometry> = {
  box: (length) => createRectangle(length, 18),
  rail: createLine,
  kinkedRail: createBentLine,
  jump: createWedge,
  pipe: createArc,
  wall: (length) => createRectangle(18, length * 1.15),
  other: createCircle,
};

/** Shapes are schematic, from 34 to 72 dp long: at true scale a 6 m rail would be invisible. */
export function createFeatureGeometry({
  type,
  lengthM,
}: Pick<Feature, 'type' | 'lengthM'>): FeatureGeometry {
  return GEOMETRY_FACTORIES[type](Math.round(30 + 42 * Math.sqrt(lengthM / LENGTH_LIMITS.maxM)));
}
