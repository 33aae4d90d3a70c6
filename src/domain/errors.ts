/** The database was written by a later release than this one. */
export class NewerSchemaError extends Error {}

/** A picked file cannot be used. The rider sees `message`, which names the cause. */
export class InvalidFileError extends Error {}
