import type { SpotLayout } from '../domain/logbook';
import { featurePlacementSchema, featurePropertiesSchema, spotSchema } from '../domain/schemas';
import { SPOT_FILE } from './file-kinds';
import { parseJsonFile, serializeJsonFile } from './json-file';
import { parseRecord, parseRecords, type RecordChecks } from './record-checks';
import { createFieldCheck } from './value-checks';

export function createLayoutFeatureChecks(): RecordChecks<SpotLayout['features'][number]> {
  return {
    name: createFieldCheck(featurePropertiesSchema, 'name'),
    type: createFieldCheck(featurePropertiesSchema, 'type'),
    risk: createFieldCheck(featurePropertiesSchema, 'risk'),
    lengthM: createFieldCheck(featurePropertiesSchema, 'lengthM'),
    heightM: createFieldCheck(featurePropertiesSchema, 'heightM'),
    x: createFieldCheck(featurePlacementSchema, 'x'),
    y: createFieldCheck(featurePlacementSchema, 'y'),
    rotation: createFieldCheck(featurePlacementSchema, 'rotation'),
  };
}

export function serializeSpotFile(layout: SpotLayout): string {
  return serializeJsonFile(SPOT_FILE, layout);
}

/** Rejects with `InvalidFileError`. */
export async function parseSpotFile(text: string): Promise<SpotLayout> {
  const content = parseJsonFile(SPOT_FILE, text);
  const { name } = parseRecord<Pick<SpotLayout, 'name'>>(content, 'the spot', {
    name: createFieldCheck(spotSchema, 'name'),
  });
  return {
    name,
    features: await parseRecords(content.features, 'feature', createLayoutFeatureChecks()),
  };
}
