import { CANVAS_SIZE, type Point } from '../../domain/model';

// A worklet can call only the worklets that are declared above it.

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;

export const MAX_SHAPE_SCALE = Math.sqrt(MAX_ZOOM);

const MAX_FIT_ZOOM = 1.25;

/** Space, in dp, around the canvas and right of fitted features. It clears the zoom buttons. */
const VIEW_PADDING = 76;

/** Space, in dp, on the other three sides of fitted features. */
const FIT_PADDING = 52;

/** In dp. Shapes are smaller in a viewport whose longer side is below this. */
const FULL_SIZE_VIEWPORT_LENGTH = 500;

export type Size = { width: number; height: number };

/** `x` and `y` are the canvas point at the centre of the viewport. */
export type Camera = Point & { zoom: number };

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** dp per canvas unit. At zoom 1 the canvas fills the viewport's longer side. */
export function getCanvasScale(zoom: number, viewport: Size): number {
  'worklet';
  return (zoom * Math.max(viewport.width, viewport.height)) / CANVAS_SIZE;
}

/** Shapes grow more slowly than the canvas, so that zooming in separates neighbours. */
export function getShapeScale(zoom: number, viewport: Size): number {
  'worklet';
  const viewportLength = Math.max(viewport.width, viewport.height);
  return Math.sqrt(zoom * Math.min(viewportLength / FULL_SIZE_VIEWPORT_LENGTH, 1));
}

export function clampToCanvas(point: Point): Point {
  'worklet';
  return { x: clampNumber(point.x, 0, CANVAS_SIZE), y: clampNumber(point.y, 0, CANVAS_SIZE) };
}

export function convertToScreen(canvasPoint: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  const scale = getCanvasScale(camera.zoom, viewport);
  return {
    x: (canvasPoint.x - camera.x) * scale + viewport.width / 2,
    y: (canvasPoint.y - camera.y) * scale + viewport.height / 2,
  };
}

export function convertToCanvas(screenPoint: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  const scale = getCanvasScale(camera.zoom, viewport);
  return {
    x: (screenPoint.x - viewport.width / 2) / scale + camera.x,
    y: (screenPoint.y - viewport.height / 2) / scale + camera.y,
  };
}

/** A canvas larger than the padded viewport keeps covering it; a smaller one stays inside it. */
function clampCenter(center: number, viewportLength: number, scale: number): number {
  'worklet';
  const range = Math.abs(CANVAS_SIZE / 2 - (viewportLength / 2 - VIEW_PADDING) / scale);
  return clampNumber(center, CANVAS_SIZE / 2 - range, CANVAS_SIZE / 2 + range);
}

/** Moves the canvas by `delta` dp on the screen. */
export function panCamera(camera: Camera, delta: Point, viewport: Size): Camera {
  'worklet';
  const scale = getCanvasScale(camera.zoom, viewport);
  return {
    zoom: camera.zoom,
    x: clampCenter(camera.x - delta.x / scale, viewport.width, scale),
    y: clampCenter(camera.y - delta.y / scale, viewport.height, scale),
  };
}

/** Multiplies the zoom by `factor`, and keeps the canvas point under `focalPoint` in position. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): Camera {
  'worklet';
  const zoomed = { ...camera, zoom: clampNumber(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
  const displaced = convertToScreen(
    convertToCanvas(focalPoint, camera, viewport),
    zoomed,
    viewport,
  );
  return panCamera(
    zoomed,
    { x: focalPoint.x - displaced.x, y: focalPoint.y - displaced.y },
    viewport,
  );
}

function calculateExtent(values: number[]): { center: number; length: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, length: Math.max(maximum - minimum, 1) };
}

export function fitCamera(canvasPoints: Point[], viewport: Size): Camera {
  if (canvasPoints.length === 0) return { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2, zoom: 1 };
  const horizontal = calculateExtent(canvasPoints.map((point) => point.x));
  const vertical = calculateExtent(canvasPoints.map((point) => point.y));
  const scale = Math.min(
    (viewport.width - FIT_PADDING - VIEW_PADDING) / horizontal.length,
    (viewport.height - 2 * FIT_PADDING) / vertical.length,
  );
  const zoom = clampNumber(scale / getCanvasScale(1, viewport), MIN_ZOOM, MAX_FIT_ZOOM);
  const sideMargin = (viewport.width - horizontal.length * getCanvasScale(zoom, viewport)) / 2;
  const leftShift = clampNumber(VIEW_PADDING - sideMargin, 0, (VIEW_PADDING - FIT_PADDING) / 2);
  const centeredCamera = { x: horizontal.center, y: vertical.center, zoom };
  return panCamera(centeredCamera, { x: -leftShift, y: 0 }, viewport);
}

export function isPointVisible(canvasPoint: Point, camera: Camera, viewport: Size): boolean {
  const { x, y } = convertToScreen(canvasPoint, camera, viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}
