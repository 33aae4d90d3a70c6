import { parse, type ParseResult } from 'papaparse';

import { InvalidFileError } from '../../domain/errors';
import { createKeyword, CSV_COLUMNS, type CsvColumn, REQUIRED_COLUMNS } from './columns';

export type CsvHeader = {
  delimiter: string;
  rowIndex: number;
  titles: string[];
  /** The column of each title; undefined for a title that the import does not read. */
  columns: (CsvColumn | undefined)[];
};

const DELIMITERS = [',', ';', '\t', '|'];

/** The header has to end within this many characters of the start of the file. */
const SEARCH_LENGTH = 20_000;

const COLUMNS_BY_KEYWORD = new Map(CSV_COLUMNS.map((column) => [createKeyword(column), column]));

/** Papa Parse takes one kind of line end for a whole file, and an edited file can mix them. */
export function splitRows(text: string, delimiter: string): ParseResult<string[]> {
  return parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

/**
 * The row, and the delimiter, that give the most distinct column names. Papa Parse's own detection
 * compares field counts, which a title row or decimal commas mislead.
 */
export function findCsvHeader(text: string): CsvHeader | null {
  let header: CsvHeader | null = null;
  let maxColumnCount = 0;
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(text.slice(0, SEARCH_LENGTH), delimiter).data;
    for (const [rowIndex, titles] of rows.entries()) {
      const columns = titles.map((title) => COLUMNS_BY_KEYWORD.get(createKeyword(title)));
      const columnCount = new Set(columns.filter(Boolean)).size;
      if (columnCount > maxColumnCount) {
        header = { delimiter, rowIndex, titles, columns };
        maxColumnCount = columnCount;
      }
    }
  }
  return header;
}

export function getValidCsvHeader(text: string): CsvHeader {
  const header = findCsvHeader(text);
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !header?.columns.includes(column));
  if (!header || missingColumns.length > 0) {
    throw new InvalidFileError(
      `This file has no column named "${missingColumns.join('" or "')}". Its header row needs date, trick and landed, separated by commas, semicolons or tabs.`,
    );
  }
  const { columns } = header;
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new InvalidFileError(
      `This file has two columns named "${repeatedColumn}". Rename or remove one of them.`,
    );
  }
  return header;
}
