import { type Schema, string } from 'yup';

import type { FeatureProperties, Units } from './model';
import { featurePropertiesSchema } from './schemas';
import {
  formatSizeLimits,
  formatSizeValue,
  HEIGHT_LIMITS,
  LENGTH_LIMITS,
  parseSize,
  type SizeLimits,
} from './sizes';

/** `length` and `height` are the text of their fields, in the rider's units. */
type FeatureFormValues = Pick<FeatureProperties, 'name' | 'type' | 'risk'> & {
  length: string;
  height: string;
};

/** An unchanged field keeps `storedSizeM`, which its rounded text would otherwise replace. */
function parseSizeField(text: string, units: Units, storedSizeM: number): number {
  return text === formatSizeValue(storedSizeM, units) ? storedSizeM : parseSize(text, units);
}

function createSizeSchema(limits: SizeLimits, units: Units, storedSizeM: number): Schema {
  const message = `Enter a number from ${formatSizeLimits(limits, units)}`;
  return string().test('sizeLimits', message, (text = '') => {
    const sizeM = parseSizeField(text, units, storedSizeM);
    return sizeM >= limits.minM && sizeM <= limits.maxM;
  });
}

export function createFeatureFormSchema(initial: FeatureProperties, units: Units): Schema {
  return featurePropertiesSchema.omit(['lengthM', 'heightM']).shape({
    length: createSizeSchema(LENGTH_LIMITS, units, initial.lengthM),
    height: createSizeSchema(HEIGHT_LIMITS, units, initial.heightM),
  });
}

export function createFeatureFormValues(
  initial: FeatureProperties,
  units: Units,
): FeatureFormValues {
  return {
    name: initial.name,
    type: initial.type,
    risk: initial.risk,
    length: formatSizeValue(initial.lengthM, units),
    height: formatSizeValue(initial.heightM, units),
  };
}

export function parseFeatureFormValues(
  { length, height, ...properties }: FeatureFormValues,
  initial: FeatureProperties,
  units: Units,
): FeatureProperties {
  return {
    ...properties,
    lengthM: parseSizeField(length, units, initial.lengthM),
    heightM: parseSizeField(height, units, initial.heightM),
  };
}
