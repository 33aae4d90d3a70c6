import { parse, type ParseResult } from 'papaparse';

import { InvalidFileError } from '../../domain/errors';
import { createKeyword, CSV_COLUMNS, type CsvColumn, REQUIRED_COLUMNS } from './columns';

/** The column of each title; undefined for a title that the import does not read. */
export type HeaderColumns = (CsvColumn | undefined)[];

export type CsvHeader = {
  delimiter: string;
  rowIndex: number;
  titles: string[];
  columns: HeaderColumns;
};

const DELIMITERS = [',', ';', '\t', '|'];

/** The header has to end within this many characters of the start of the file. */
const SEARCH_LENGTH = 20_000;

const COLUMNS_BY_KEYWORD = new Map(CSV_COLUMNS.map((column) => [createKeyword(column), column]));

/** Papa Parse takes one kind of line end for a whole file, and an edited file can mix them. */
export function splitRows(text: string, delimiter: string): ParseResult<string[]> {
  return parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

export function parseTitles(titles: string[]): HeaderColumns {
  return titles.map((title) => COLUMNS_BY_KEYWORD.get(createKeyword(title)));
}

export function listMissingColumns(columns: HeaderColumns): CsvColumn[] {
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/**
 * The first row, with its delimiter, that names the most required columns. Papa Parse's own
 * detection compares field counts, which a title row or decimal commas mislead.
 */
export function findCsvHeader(text: string): CsvHeader | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(text.slice(0, SEARCH_LENGTH), delimiter).data.map((titles, rowIndex) => {
      const columns = parseTitles(titles);
      const missingCount = listMissingColumns(columns).length;
      return { delimiter, rowIndex, titles, columns, missingCount };
    }),
  );
  const [header] = candidates
    .filter(({ missingCount }) => missingCount < REQUIRED_COLUMNS.length)
    .sort(
      (first, second) =>
        first.missingCount - second.missingCount || first.rowIndex - second.rowIndex,
    );
  return header;
}

export function getValidCsvHeader(text: string): CsvHeader {
  const header = findCsvHeader(text);
  if (!header && findCsvHeader(text.slice(0, SEARCH_LENGTH).replaceAll('"', ''))) {
    throw new InvalidFileError(
      `A row above the header starts with a quotation mark (") but doesn't end with one. Fix it and try again.`,
    );
  }
  const missingColumns = listMissingColumns(header?.columns ?? []);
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
