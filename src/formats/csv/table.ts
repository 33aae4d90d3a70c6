import { InvalidFileError } from '../../domain/errors';
import { checkNotEmpty, createWrongKindError, CSV_FILE } from '../file-kinds';
import { findJsonFileKind, parseJsonRecord } from '../json-file';
import { type AmbiguousDate, type DateOrder, detectDateOrder } from './dates';
import { type CsvHeader, getValidCsvHeader, splitRows } from './header';

/** `rowNumber` is the row's number in a spreadsheet, where a quoted line break starts no row. */
export type TextRow = { rowNumber: number; cells: string[] };

export type CsvTable = {
  columns: CsvHeader['columns'];
  /** The titles of the columns that the import does not read. */
  ignoredTitles: string[];
  /** The rows below the header, without empty rows and repetitions of the header. */
  rows: TextRow[];
  dateOrder: DateOrder;
  /** When set, `dateOrder` is a placeholder that the rider's answer has to replace. */
  ambiguousDate: AmbiguousDate | null;
};

/** Throws `InvalidFileError` for a fault of the whole file. Cell values are not checked here. */
export function parseCsvTable(text: string): CsvTable {
  checkNotEmpty(text);
  const jsonKind = findJsonFileKind(parseJsonRecord(text));
  if (jsonKind) throw createWrongKindError(jsonKind, CSV_FILE);

  const { delimiter, rowIndex, titles, columns } = getValidCsvHeader(text);
  const { data, errors } = splitRows(text, delimiter);
  // The open cell absorbs the rows that follow it, so this is not an error of one row.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new InvalidFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a cell that starts with a quotation mark (") but doesn't end with one. Fix it and try again.`,
    );
  }

  const isIgnored = (index: number): boolean => index < columns.length && !columns[index];
  const isDataCell = (cell: string, index: number): boolean =>
    cell.trim() !== '' && cell !== titles[index] && !isIgnored(index);
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some(isDataCell));
  if (rows.length === 0) throw new InvalidFileError('This file has no rows below its header.');

  const dateIndex = columns.indexOf('date');
  const dateTexts = new Set(rows.map(({ cells }) => cells[dateIndex]?.trim() ?? ''));
  const { order, ambiguousDate } = detectDateOrder(dateTexts);
  const ignoredTitles = titles
    .map((title) => title.trim())
    .filter((title, index) => title !== '' && isIgnored(index));
  return { columns, ignoredTitles, rows, dateOrder: order, ambiguousDate };
}
