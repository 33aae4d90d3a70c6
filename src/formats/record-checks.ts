import { forEachBatch, type ReportProgress } from '../domain/batches';
import { InvalidFileError } from '../domain/errors';
import type { Check } from './value-checks';

/** One check for each property of `Model`. */
export type RecordChecks<Model> = Record<keyof Model, Check>;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function createDamageError(cause: string): InvalidFileError {
  return new InvalidFileError(`This file is damaged: ${cause}.`);
}

/** `label` names the record in the error: "session 3". */
export function parseRecord<Model>(
  value: unknown,
  label: string,
  checks: RecordChecks<Model>,
): Model {
  if (!isRecord(value)) throw createDamageError(`${label} is missing`);
  for (const [key, isValid] of Object.entries<Check>(checks)) {
    if (value[key] === undefined || !isValid(value[key])) {
      throw createDamageError(`${label} has no valid ${key}`);
    }
  }
  // Each property of Model has passed its check.
  return value as Model;
}

export async function parseRecords<Model>(
  values: unknown,
  noun: string,
  checks: RecordChecks<Model>,
  reportProgress?: ReportProgress,
): Promise<Model[]> {
  if (!Array.isArray(values)) throw createDamageError(`its list of ${noun}s is missing`);
  const records: Model[] = [];
  await forEachBatch(values, reportProgress, (batch) => {
    for (const value of batch) {
      records.push(parseRecord(value, `${noun} ${records.length + 1}`, checks));
    }
  });
  return records;
}
