import {
  number,
  type NumberSchema,
  object,
  type Schema,
  string,
  type StringSchema,
  ValidationError,
} from 'yup';

import { isIsoDate } from './dates';
import {
  CANVAS_SIZE,
  DIFFICULTIES,
  FEATURE_TYPES,
  MARKS,
  RISKS,
  ROUNDINGS,
  STANCES,
  UNITS,
} from './model';
import { HEIGHT_LIMITS, LENGTH_LIMITS } from './sizes';
import { countCodePoints, normalizeText } from './text';

function createTextSchema(maxLength: number): StringSchema {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeText(value) : value))
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer`,
      (text) => countCodePoints(text ?? '') <= maxLength,
    );
}

function createNameSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength).required('Enter a name');
}

function createScaleSchema(values: number[], message: string): NumberSchema<number> {
  return number().typeError(message).required(message).oneOf(values, message);
}

export const markSchema = createScaleSchema(MARKS, 'Pick a mark from 1 to 10');

export const spotNameSchema = createNameSchema(40);

export const spotSchema = object({ name: spotNameSchema });

export const featureNameSchema = createNameSchema(30);

export const featurePropertiesSchema = object({
  name: featureNameSchema,
  type: string().required().oneOf(FEATURE_TYPES),
  risk: string().required().oneOf(RISKS),
  lengthM: number().required().min(LENGTH_LIMITS.minM).max(LENGTH_LIMITS.maxM),
  heightM: number().required().min(HEIGHT_LIMITS.minM).max(HEIGHT_LIMITS.maxM),
});

export const featurePlacementSchema = object({
  x: number().required().min(0).max(CANVAS_SIZE),
  y: number().required().min(0).max(CANVAS_SIZE),
  rotation: number().required().min(0).lessThan(360),
});

export const trickNameSchema = createNameSchema(40);

export const trickSchema = object({
  name: trickNameSchema,
  difficulty: createScaleSchema(DIFFICULTIES, 'Pick a difficulty from 1 to 5'),
});

export const dateSchema = string()
  .required('Pick a date')
  .test('isoDate', 'Pick a date', isIsoDate);

export const notesSchema = createTextSchema(500);

export const sessionSchema = object({
  date: dateSchema,
  mark: markSchema,
  notes: notesSchema.default(''),
});

export const preferencesSchema = object({
  riderName: createTextSchema(40)
    .transform((name: unknown) => (name === '' ? null : name))
    .nullable()
    .default(null),
  stance: string().required().oneOf(STANCES),
  seasonStartMonth: number().required().integer().min(1).max(12),
  units: string().required().oneOf(UNITS),
  rounding: number().required().oneOf(ROUNDINGS),
  defaultSessionMark: markSchema,
});

/** The message of the first rule that `value` breaks, or undefined for a valid value. */
export function findValidationError(schema: Schema, value: unknown): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}
