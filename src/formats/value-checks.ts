import { type AnyObjectSchema, reach, Schema } from 'yup';

import { memoize } from '../domain/collections';

export type Check = (value: unknown) => boolean;

/** An id becomes a segment of a route. */
const ID_PATTERN = /^[\w-]+$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

export const isId: Check = (value) => typeof value === 'string' && ID_PATTERN.test(value);
export const isBoolean: Check = (value) => typeof value === 'boolean';
export const isTimestamp: Check = (value) =>
  typeof value === 'string' && TIMESTAMP_PATTERN.test(value);

const containsNul: Check = (value) => typeof value === 'string' && value.includes('\0');

export function allowNull(check: Check): Check {
  return (value) => value === null || check(value);
}

/** Accepts a value that is valid for the schema's field both as it is and once normalized. */
export function createFieldCheck(schema: AnyObjectSchema, fieldName: string): Check {
  const field = reach(schema, fieldName);
  if (!(field instanceof Schema)) throw new Error(`fieldName ${fieldName} has no schema`);
  return memoize(
    (value) =>
      !containsNul(value) && field.isValidSync(value, { strict: true }) && field.isValidSync(value),
  );
}
