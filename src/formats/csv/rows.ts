import { forEachBatch, type ReportProgress } from '../../domain/batches';
import { memoize } from '../../domain/collections';
import { formatIsoDate, parseIsoDate } from '../../domain/dates';
import { DIFFICULTIES, type FeatureType, type IsoDate, MARKS } from '../../domain/model';
import {
  featureNameSchema,
  notesSchema,
  spotNameSchema,
  trickNameSchema,
} from '../../domain/schemas';
import {
  type CellResult,
  type Name,
  parseDateCell,
  parseFeatureTypeCell,
  parseLandedCell,
  parseNameCell,
  parsePositiveIntegerCell,
  parseScaleCell,
  parseTextCell,
} from './cells';
import { ATTEMPT_COLUMNS, type CsvColumn } from './columns';
import type { CsvTable, TextRow } from './table';

/** Null stands for an empty cell, here and in `CsvRow`. */
export type CsvAttempt = {
  feature: Name | null;
  featureType: FeatureType | null;
  trick: Name;
  difficulty: number | null;
  landed: boolean;
  quality: number | null;
};

export type CsvRow = {
  rowNumber: number;
  date: IsoDate;
  spot: Name | null;
  sessionNumber: number | null;
  sessionMark: number | null;
  notes: string | null;
  /** Null in the row of a session without attempts. */
  attempt: CsvAttempt | null;
};

/** Why a row is not imported. `column` is null for a fault of the whole row. */
export type RowIssue = {
  rowNumber: number;
  column: CsvColumn | null;
  reason: string;
  /** The content of a cell that is invalid in itself. */
  cellText?: string;
};

/** Returns a parser that appends the faults of a row to `issues`, and then returns null. */
function createRowParser(
  { columns, dateOrder }: CsvTable,
  maximumDate: IsoDate,
  issues: RowIssue[],
): (row: TextRow) => CsvRow | null {
  function createCellReader<Value>(
    column: CsvColumn,
    parseText: (text: string) => CellResult<Value>,
  ): (row: TextRow, options?: { isRequired: boolean }) => Value | null {
    const index = columns.indexOf(column);
    const parseCell = memoize(parseText);
    return ({ rowNumber, cells }, options) => {
      const text = cells[index];
      if (!text && !options?.isRequired) return null;
      const result = text ? parseCell(text) : { reason: 'Fill in this cell.' };
      if ('value' in result) return result.value;
      issues.push({ rowNumber, column, reason: result.reason, cellText: text });
      return null;
    };
  }

  const readDate = createCellReader('date', (text) => parseDateCell(text, dateOrder, maximumDate));
  const readSpot = createCellReader('spot', (text) => parseNameCell(text, spotNameSchema));
  const readSessionNumber = createCellReader('session_number', parsePositiveIntegerCell);
  const readSessionMark = createCellReader('session_mark', (text) => parseScaleCell(text, MARKS));
  const readNotes = createCellReader('notes', (text) => parseTextCell(text, notesSchema));
  const readFeature = createCellReader('feature', (text) => parseNameCell(text, featureNameSchema));
  const readFeatureType = createCellReader('feature_type', parseFeatureTypeCell);
  const readTrick = createCellReader('trick', (text) => parseNameCell(text, trickNameSchema));
  const readDifficulty = createCellReader('difficulty', (text) =>
    parseScaleCell(text, DIFFICULTIES),
  );
  const readLanded = createCellReader('landed', parseLandedCell);
  const readQuality = createCellReader('quality', (text) => parseScaleCell(text, MARKS));
  const attemptIndexes = ATTEMPT_COLUMNS.map((column) => columns.indexOf(column));

  function readAttempt(row: TextRow): CsvAttempt | null {
    if (!attemptIndexes.some((index) => row.cells[index])) return null;
    const feature = readFeature(row);
    const featureType = readFeatureType(row);
    const trick = readTrick(row, { isRequired: true });
    const difficulty = readDifficulty(row);
    const landed = readLanded(row, { isRequired: true });
    const quality = readQuality(row);
    if (trick === null || landed === null) return null;
    return { feature, featureType, trick, difficulty, landed, quality };
  }

  return (row) => {
    const { rowNumber, cells } = row;
    if (cells.slice(columns.length).some((cell) => cell !== '')) {
      const reason =
        'It has more cells than the header. Put quotation marks around text that contains the separator.';
      issues.push({ rowNumber, column: null, reason });
      return null;
    }
    const priorIssueCount = issues.length;
    const date = readDate(row, { isRequired: true });
    const spot = readSpot(row);
    const sessionNumber = readSessionNumber(row);
    const sessionMark = readSessionMark(row);
    const notes = readNotes(row);
    const attempt = readAttempt(row);
    if (date === null || issues.length > priorIssueCount) return null;
    return { rowNumber, date, spot, sessionNumber, sessionMark, notes, attempt };
  };
}

/** Accepts dates up to the day after `today`, which a change of time zone can produce. */
export async function parseCsvRows(
  table: CsvTable,
  today: IsoDate,
  reportProgress?: ReportProgress,
): Promise<{ rows: CsvRow[]; issues: RowIssue[] }> {
  const rows: CsvRow[] = [];
  const issues: RowIssue[] = [];
  const tomorrow = formatIsoDate(parseIsoDate(today).plus({ days: 1 }));
  const parseRow = createRowParser(table, tomorrow, issues);
  await forEachBatch(table.rows, reportProgress, (batch) => {
    rows.push(...batch.map(parseRow).filter((row) => row !== null));
  });
  return { rows, issues };
}
