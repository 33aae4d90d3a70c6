import { InvalidFileError } from '../../domain/errors';
import { checkNotEmpty, createWrongKindError, CSV_FILE } from '../file-kinds';
import { findJsonFileKind, parseJsonRecord } from '../json-file';
import { parseLandedCell, trimCell } from './cells';
import { CSV_COLUMNS, type CsvColumn } from './columns';
import { type AmbiguousDate, type DateOrder, detectDateOrder } from './dates';
import {
  type CsvHeader,
  getValidCsvHeader,
  type HeaderColumns,
  listMissingColumns,
  parseTitles,
  splitRows,
} from './header';

/** `rowNumber` is the row's number in a spreadsheet, where a quoted line break starts no row. */
export type TextRow = { rowNumber: number; cells: string[] };

export type CsvTable = {
  columns: HeaderColumns;
  /** The titles of the columns that the import does not read. */
  ignoredTitles: string[];
  /** The rows below the header, trimmed, without empty rows and repetitions of the header. */
  rows: TextRow[];
  dateOrder: DateOrder;
  /** When set, `dateOrder` is a placeholder that the rider's answer has to replace. */
  ambiguousDate: AmbiguousDate | null;
};

function parseTextRows(text: string, delimiter: string): TextRow[] {
  const { data, errors } = splitRows(text, delimiter);
  // The open cell absorbs the rows that follow it, so this is not an error of one row.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new InvalidFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a cell that starts with a quotation mark (") but doesn't end with one. Fix it and try again.`,
    );
  }
  return data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(trimCell) }));
}

function getCell({ cells }: TextRow, columns: HeaderColumns, column: CsvColumn): string {
  return cells[columns.indexOf(column)] ?? '';
}

/** Every date has a digit, whatever its format. */
function canHaveDate(row: TextRow, columns: HeaderColumns): boolean {
  return /\d/.test(getCell(row, columns, 'date'));
}

/** The rows above the header are skipped as titles, which would lose an attempt among them. */
function checkTitleRows(rows: TextRow[], columns: HeaderColumns): void {
  const attemptRow = rows.find((row) => {
    const landedText = getCell(row, columns, 'landed');
    return canHaveDate(row, columns) && landedText !== '' && 'value' in parseLandedCell(landedText);
  });
  if (attemptRow) {
    throw new InvalidFileError(
      `Row ${attemptRow.rowNumber} has an attempt above the header. Move the header to the top and try again.`,
    );
  }
}

function isHeaderRow(row: TextRow, columns: HeaderColumns): boolean {
  // parseTitles is too slow to run once an attempt.
  return !canHaveDate(row, columns) && listMissingColumns(parseTitles(row.cells)).length === 0;
}

/** The rows below a header with other columns would be read into the wrong ones. */
function checkRepeatedHeader({ rowNumber, cells }: TextRow, columns: HeaderColumns): void {
  const repeatedColumns = parseTitles(cells);
  if (CSV_COLUMNS.some((column) => repeatedColumns.indexOf(column) !== columns.indexOf(column))) {
    throw new InvalidFileError(
      `Row ${rowNumber} is a second header, with other columns. Save each table as its own file and try again.`,
    );
  }
}

function isIgnoredColumn(columns: HeaderColumns, index: number): boolean {
  return index < columns.length && !columns[index];
}

function listDataRows(rows: TextRow[], columns: HeaderColumns): TextRow[] {
  const dataRows: TextRow[] = [];
  for (const row of rows) {
    if (isHeaderRow(row, columns)) {
      checkRepeatedHeader(row, columns);
    } else if (row.cells.some((cell, index) => cell !== '' && !isIgnoredColumn(columns, index))) {
      dataRows.push(row);
    }
  }
  return dataRows;
}

function listIgnoredTitles({ titles, columns }: CsvHeader, rows: TextRow[]): string[] {
  return titles.map(trimCell).flatMap((title, index) => {
    if (!isIgnoredColumn(columns, index)) return [];
    if (title !== '') return [title];
    return rows.some(({ cells }) => cells[index]) ? [`column ${index + 1} (no title)`] : [];
  });
}

/** Throws `InvalidFileError` for a fault of the whole file. Cell values are not checked here. */
export function parseCsvTable(text: string): CsvTable {
  checkNotEmpty(text);
  const jsonKind = findJsonFileKind(parseJsonRecord(text));
  if (jsonKind) throw createWrongKindError(jsonKind, CSV_FILE);

  const header = getValidCsvHeader(text);
  const { delimiter, rowIndex, columns } = header;
  const allRows = parseTextRows(text, delimiter);
  checkTitleRows(allRows.slice(0, rowIndex), columns);
  const rows = listDataRows(allRows.slice(rowIndex + 1), columns);
  if (rows.length === 0) throw new InvalidFileError('This file has no rows below its header.');

  const dateTexts = new Set(rows.map((row) => getCell(row, columns, 'date')));
  const { order, ambiguousDate } = detectDateOrder(dateTexts);
  const ignoredTitles = listIgnoredTitles(header, rows);
  return { columns, ignoredTitles, rows, dateOrder: order, ambiguousDate };
}
