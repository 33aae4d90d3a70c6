const SESSION_COLUMNS = ['date', 'spot', 'session_number', 'session_mark', 'notes'] as const;

/** Empty in the row of a session without attempts. */
export const ATTEMPT_COLUMNS = [
  'feature',
  'feature_type',
  'trick',
  'difficulty',
  'landed',
  'quality',
] as const;

/** In export order. */
export const CSV_COLUMNS = [...SESSION_COLUMNS, ...ATTEMPT_COLUMNS];

export type CsvColumn = (typeof CSV_COLUMNS)[number];

export const REQUIRED_COLUMNS: CsvColumn[] = ['date', 'trick', 'landed'];

/** "Feature type", "feature_type" and "featureType" have the same keyword. */
export function createKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_"-]/g, '');
}
