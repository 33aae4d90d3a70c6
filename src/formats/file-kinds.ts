import { InvalidFileError } from '../domain/errors';

export type FileKind = {
  /** The rider's word for the file. */
  noun: string;
  /** The label of the button that opens the file. */
  actionLabel: string;
  maxMegabytes: number;
  invalidEncodingMessage: string;
};

/** `format` and `version` are the first two properties of the file. */
export type JsonFileKind = FileKind & { format: string; version: number };

export const BACKUP_FILE: JsonFileKind = {
  noun: 'backup',
  actionLabel: 'Restore backup',
  maxMegabytes: 200,
  invalidEncodingMessage: "This file isn't a backup, or it is damaged: it can't be read as text.",
  format: 'park-logbook-backup',
  version: 1,
};

export const SPOT_FILE: JsonFileKind = {
  noun: 'spot file',
  actionLabel: 'Import spot',
  maxMegabytes: 1,
  invalidEncodingMessage:
    "This file isn't a spot file, or it is damaged: it can't be read as text.",
  format: 'park-logbook-spot',
  version: 1,
};

export const CSV_FILE: FileKind = {
  noun: 'CSV file',
  actionLabel: 'Import CSV',
  maxMegabytes: 25,
  invalidEncodingMessage: `This file isn't UTF-8 text. In your spreadsheet app, save it as "CSV UTF-8" and try again.`,
};

export function checkFileSize(kind: FileKind, byteCount: number): void {
  if (byteCount > kind.maxMegabytes * 1024 * 1024) {
    throw new InvalidFileError(
      `This file is too large. A ${kind.noun} can be up to ${kind.maxMegabytes} MB.`,
    );
  }
}

/** Drops a byte-order mark. */
export function decodeFile(kind: FileKind, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError(kind.invalidEncodingMessage);
  }
}

export function checkNotEmpty(text: string): void {
  if (!/\S/.test(text)) throw new InvalidFileError('This file is empty.');
}

export function createWrongKindError(actual: FileKind, expected: FileKind): InvalidFileError {
  return new InvalidFileError(
    `This is a ${actual.noun}, not a ${expected.noun}. Open it with ${actual.actionLabel}, under More › Your data.`,
  );
}
