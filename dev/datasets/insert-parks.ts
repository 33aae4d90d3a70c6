import { insertFeatures } from '../../src/database/features';
import { insertSpots } from '../../src/database/spots';
import type { Transaction } from '../../src/database/transaction';
import { DEFAULT_SIZES } from '../../src/domain/feature-defaults';
import { createId } from '../../src/domain/id';
import {
  CANVAS_SIZE,
  type Feature,
  type FeaturePlacement,
  type FeatureProperties,
  type IsoTimestamp,
} from '../../src/domain/model';
import { type FeatureTemplate, SPOT_TEMPLATES } from './dataset-content';

function createLayout(
  templates: FeatureTemplate[],
  copyCount: number,
): (FeatureProperties & FeaturePlacement)[] {
  return templates.flatMap(([name, type, risk, x, y]) =>
    Array.from({ length: copyCount }, (_, copyIndex) => ({
      name: copyIndex === 0 ? name : `${name} ${copyIndex + 1}`,
      type,
      risk,
      // Each copy is centred in its own column of the canvas, and narrowed to fit it.
      x:
        ((copyIndex + 0.5) * CANVAS_SIZE) / copyCount +
        (x - CANVAS_SIZE / 2) / Math.sqrt(copyCount),
      y,
      rotation: 0,
      ...DEFAULT_SIZES[type],
    })),
  );
}

/** Builds every spot's features at each of `buildTimes`, and retires those of the build before. */
export async function insertParks(
  transaction: Transaction,
  createdAt: IsoTimestamp,
  buildTimes: IsoTimestamp[],
  layoutCopyCount: number,
): Promise<Feature[]> {
  const allFeatures: Feature[] = [];
  for (const [spotIndex, template] of SPOT_TEMPLATES.entries()) {
    const spot = { id: createId(), name: template.name, createdAt, isActive: spotIndex === 0 };
    const layout = createLayout(template.features, layoutCopyCount);
    const features = buildTimes.flatMap((addedAt, buildIndex) =>
      layout.map((feature) => ({
        ...feature,
        id: createId(),
        spotId: spot.id,
        addedAt,
        retiredAt: buildTimes[buildIndex + 1] ?? null,
      })),
    );
    await insertSpots(transaction, [spot]);
    await insertFeatures(transaction, features);
    allFeatures.push(...features);
  }
  return allFeatures;
}
