import { InvalidFileError } from '../domain/errors';
import { findCsvHeader } from './csv/header';
import {
  BACKUP_FILE,
  checkNotEmpty,
  createWrongKindError,
  CSV_FILE,
  type JsonFileKind,
  SPOT_FILE,
} from './file-kinds';
import { createDamageError, isRecord } from './record-checks';

export function serializeJsonFile({ format, version }: JsonFileKind, content: object): string {
  return JSON.stringify({ format, version, ...content });
}

/** Null unless `text` is a JSON object. */
export function parseJsonRecord(text: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text);
    return isRecord(value) ? value : null;
  } catch {
    return null;
  }
}

export function findJsonFileKind(
  content: Record<string, unknown> | null,
): JsonFileKind | undefined {
  return [BACKUP_FILE, SPOT_FILE].find((kind) => kind.format === content?.format);
}

/** Checks the syntax, `format` and `version`, and returns the other properties unchecked. */
export function parseJsonFile(kind: JsonFileKind, text: string): Record<string, unknown> {
  checkNotEmpty(text);
  const record = parseJsonRecord(text);
  if (!record && /^\s*\{/.test(text)) {
    throw new InvalidFileError(
      'This file is cut short or damaged. Copy it again from where it was saved.',
    );
  }

  const actualKind = !record && findCsvHeader(text) ? CSV_FILE : findJsonFileKind(record);
  if (actualKind && actualKind !== kind) throw createWrongKindError(actualKind, kind);
  if (!record || !actualKind) {
    throw new InvalidFileError(`This isn't a ${kind.noun} from this app.`);
  }

  const { format, version, ...content } = record;
  if (typeof version === 'number' && version > kind.version) {
    throw new InvalidFileError(
      `This ${kind.noun} was made by a newer version of the app. Update the app to open it.`,
    );
  }
  if (version !== kind.version) throw createDamageError('it has no valid version');
  return content;
}
