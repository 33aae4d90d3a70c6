import type { Schema } from 'yup';

import { formatDate } from '../../domain/dates';
import { FEATURE_TYPE_LABELS } from '../../domain/labels';
import { FEATURE_TYPES, type FeatureType, type IsoDate } from '../../domain/model';
import { findValidationError } from '../../domain/schemas';
import { createNameKey, normalizeText } from '../../domain/text';
import { createKeyword } from './columns';
import { type DateOrder, parseCsvDate } from './dates';
import { unescapeFormula } from './formula-escape';

/** The result of parsing a trimmed cell that is not empty. The rider sees `reason`. */
export type CellResult<Value> = { value: Value } | { reason: string };

/** `key` is the `createNameKey` of `text`. */
export type Name = { text: string; key: string };

const LANDED_KEYWORDS = ['yes', 'y', 'true', 'landed'];
const MISSED_KEYWORDS = ['no', 'n', 'false', 'missed'];

/** An earlier date has a mistyped year, or is a spreadsheet's date for 0: 1899-12-30. */
const MINIMUM_DATE = '1970-01-01';

/** Also removes quotation marks that follow a space, as in `1, "Indy"`, which Papa Parse keeps. */
export function trimCell(cell: string): string {
  const text = cell.trim();
  return text === cell ? text : cell.replace(/^\s+"([^"]*)"\s*$/, '$1').trim();
}

/** A spreadsheet may write 7 as "7.0" or "7,0". */
function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

export function createName(text: string): Name {
  return { text, key: createNameKey(text) };
}

export function parseTextCell(text: string, schema: Schema): CellResult<string> {
  const value = normalizeText(unescapeFormula(text));
  const message = findValidationError(schema, value);
  return message ? { reason: `${message}.` } : { value };
}

export function parseNameCell(text: string, schema: Schema): CellResult<Name> {
  const result = parseTextCell(text.replace(/\s*\n\s*/g, ' '), schema);
  return 'value' in result ? { value: createName(result.value) } : result;
}

export function parseScaleCell(text: string, scale: number[]): CellResult<number> {
  const value = parseNumber(text);
  if (scale.includes(value)) return { value };
  return { reason: `Use a whole number from ${scale[0]} to ${scale.at(-1)}.` };
}

export function parsePositiveIntegerCell(text: string): CellResult<number> {
  const value = parseNumber(text);
  if (Number.isInteger(value) && value > 0) return { value };
  return { reason: 'Use a whole number of 1 or more.' };
}

export function parseLandedCell(text: string): CellResult<boolean> {
  const keyword = text.toLowerCase();
  if (LANDED_KEYWORDS.includes(keyword) || parseNumber(text) === 1) return { value: true };
  if (MISSED_KEYWORDS.includes(keyword) || parseNumber(text) === 0) return { value: false };
  return { reason: 'Use yes or no.' };
}

export function parseFeatureTypeCell(text: string): CellResult<FeatureType> {
  const value = FEATURE_TYPES.find((type) => createKeyword(type) === createKeyword(text));
  if (value) return { value };
  return { reason: `Use one of ${Object.values(FEATURE_TYPE_LABELS).join(', ')}.` };
}

function explainInvalidDate(text: string, order: DateOrder): string {
  const isDayFirst = order === 'dayFirst';
  return parseCsvDate(text, isDayFirst ? 'monthFirst' : 'dayFirst')
    ? `Other dates in this file have the ${isDayFirst ? 'day' : 'month'} first.`
    : 'Use a real date, written like 2026-12-31.';
}

export function parseDateCell(
  text: string,
  order: DateOrder,
  maximumDate: IsoDate,
): CellResult<IsoDate> {
  const value = parseCsvDate(text, order);
  if (!value) return { reason: explainInvalidDate(text, order) };
  if (value > maximumDate) return { reason: `${formatDate(value)} is in the future.` };
  if (value < MINIMUM_DATE) return { reason: `The year ${value.slice(0, 4)} is too long ago.` };
  return { value };
}
