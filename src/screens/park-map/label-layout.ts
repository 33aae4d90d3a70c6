import { createFeatureGeometry } from '../../components/feature/feature-geometry';
import type { Feature, Point } from '../../domain/model';
import { TYPOGRAPHY } from '../../theme/typography';
import { getCanvasScale, getShapeScale, type Size } from './camera';

/** In dp at font scale 1. A longer name wraps. */
export const LABEL_WIDTH = 120;

/** The space between a shape and its label, in dp. */
export const LABEL_GAP = 4;

const AVERAGE_CHARACTER_WIDTH = 6.8;

/** The zoom levels at which labels are laid out, descending. */
const ZOOM_LEVELS = [4, 3, 2.25, 1.75, 1.4, 1.15, 1, 0.85, 0.7, 0.6, 0.5];

/** `x` and `y` are the centre. */
type Rectangle = Point & Size;

/** The size of the upright bounding box of the feature's rotated shape, at zoom 1. */
export function calculateRotatedSize(feature: Feature): Size {
  const { width, height } = createFeatureGeometry(feature);
  const cosine = Math.abs(Math.cos((feature.rotation * Math.PI) / 180));
  const sine = Math.abs(Math.sin((feature.rotation * Math.PI) / 180));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

function estimateLabelSize(name: string, fontScale: number): Size {
  // Two more characters for the mark of a ridden feature.
  const textWidth = (name.length + 2) * AVERAGE_CHARACTER_WIDTH;
  return {
    width: Math.min(textWidth, LABEL_WIDTH) * fontScale,
    height: Math.ceil(textWidth / LABEL_WIDTH) * TYPOGRAPHY.small.lineHeight * fontScale,
  };
}

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/**
 * Maps a feature's id to the lowest zoom from which its label overlaps no shape and no other
 * visible label. A gesture then shows or hides labels with one comparison each.
 */
export function calculateLabelMinZooms(
  features: Feature[],
  viewport: Size,
  fontScale: number,
): Map<string, number> {
  const markers = features.map((feature) => ({
    feature,
    shapeSize: calculateRotatedSize(feature),
    labelSize: estimateLabelSize(feature.name, fontScale),
  }));
  const minZooms = new Map<string, number>();
  const hiddenIds = new Set<string>();

  for (const zoom of ZOOM_LEVELS) {
    const canvasScale = getCanvasScale(zoom, viewport);
    const shapeScale = getShapeScale(zoom, viewport);
    const layouts = markers.map(({ feature, shapeSize, labelSize }) => {
      const x = feature.x * canvasScale;
      const y = feature.y * canvasScale;
      const shape = {
        x,
        y,
        width: shapeSize.width * shapeScale,
        height: shapeSize.height * shapeScale,
      };
      const label = { ...labelSize, x, y: y + (shape.height + labelSize.height) / 2 + LABEL_GAP };
      return { id: feature.id, shape, label };
    });
    const occupied = layouts.map((layout) => layout.shape);
    for (const { id, label } of layouts) {
      if (hiddenIds.has(id) || occupied.some((rectangle) => isOverlapping(rectangle, label))) {
        hiddenIds.add(id);
      } else {
        occupied.push(label);
        minZooms.set(id, zoom);
      }
    }
  }
  return minZooms;
}
