import { getOrInsert, memoize } from '../../domain/collections';
import type { ParentRecords } from '../../domain/logbook';
import { findValidationError, notesSchema } from '../../domain/schemas';
import { createNameKey } from '../../domain/text';
import { createFeatureMatcher } from './feature-matching';
import type { RowIssue } from './rows';
import { createSessionKey, listSessionKeys } from './session-numbers';
import { joinNotes, type SessionRow } from './session-rows';

/** Called once for each row, in file order. Returns null for a row without a conflict. */
type ConflictCheck = (row: SessionRow) => Omit<RowIssue, 'rowNumber'> | null;

type CheckInput = { rows: SessionRow[]; stored: ParentRecords };

type FirstValue = { value: number; rowNumber: number };

function createMarkCheck(): ConflictCheck {
  const firstMarks = new Map<string, FirstValue>();
  return ({ rowNumber, sessionKey, sessionMark: value }) => {
    if (value === null) return null;
    const first = getOrInsert(firstMarks, sessionKey, () => ({ value, rowNumber }));
    if (first.value === value) return null;
    return {
      column: 'session_mark',
      reason: `Row ${first.rowNumber} gives this session the mark ${first.value}. Use the same mark, or another session_number.`,
    };
  };
}

function createNotesCheck(): ConflictCheck {
  const notesBySession = new Map<string, string[]>();
  return ({ sessionKey, notes }) => {
    const earlierNotes = getOrInsert(notesBySession, sessionKey, (): string[] => []);
    if (notes === null || earlierNotes.includes(notes)) return null;
    const message = findValidationError(notesSchema, joinNotes([...earlierNotes, notes]));
    if (message) return { column: 'notes', reason: `${message} for all the notes of a session.` };
    earlierNotes.push(notes);
    return null;
  };
}

/** Exempts stored tricks, which keep their difficulty. */
function createDifficultyCheck({ stored }: CheckInput): ConflictCheck {
  const storedKeys = new Set(stored.tricks.map((trick) => createNameKey(trick.name)));
  const firstDifficulties = new Map<string, FirstValue>();
  return ({ rowNumber, attempt }) => {
    if (!attempt?.difficulty || storedKeys.has(attempt.trick.key)) return null;
    const { trick, difficulty: value } = attempt;
    const first = getOrInsert(firstDifficulties, trick.key, () => ({ value, rowNumber }));
    if (first.value === value) return null;
    return {
      column: 'difficulty',
      reason: `Row ${first.rowNumber} gives ${trick.text} difficulty ${first.value}. A trick has one difficulty.`,
    };
  };
}

function createFeatureTypeCheck({ rows, stored }: CheckInput): ConflictCheck {
  const matchFeature = createFeatureMatcher(rows, stored.features);
  return (row) => {
    if (!row.attempt || row.attempt.featureType) return null;
    const { name, types } = matchFeature(row);
    if (types.size <= 1) return null;
    return {
      column: 'feature_type',
      reason: `Features of ${types.size} types are named ${name}. Fill in the type.`,
    };
  };
}

/** Numbers are not stored, so after a gap a second import would not recognize the session. */
function createNumberingCheck({ rows, stored }: CheckInput): ConflictCheck {
  const sessionKeys = new Set([...listSessionKeys(stored), ...rows.map((row) => row.sessionKey)]);
  const findMissingNumber = memoize((dayKey: string) => {
    let number = 1;
    while (sessionKeys.has(createSessionKey(dayKey, number))) number += 1;
    return number;
  });
  return ({ dayKey, number }) => {
    const missingNumber = findMissingNumber(dayKey);
    if (number < missingNumber) return null;
    return {
      column: 'session_number',
      reason: `That day has no session ${missingNumber} at this spot. Number each day's sessions from 1.`,
    };
  };
}

const CHECK_FACTORIES: ((input: CheckInput) => ConflictCheck)[] = [
  createFeatureTypeCheck,
  createDifficultyCheck,
  createMarkCheck,
  createNotesCheck,
  // Last, because another check can remove every row of a session.
  createNumberingCheck,
];

/** Removes the rows that contradict an earlier row, or that can mean several things. */
export function removeConflictingRows(
  allRows: SessionRow[],
  stored: ParentRecords,
): { rows: SessionRow[]; issues: RowIssue[] } {
  const issues: RowIssue[] = [];
  let rows = allRows;
  for (const createCheck of CHECK_FACTORIES) {
    const findConflict = createCheck({ rows, stored });
    rows = rows.filter((row) => {
      const conflict = findConflict(row);
      if (conflict) issues.push({ rowNumber: row.rowNumber, ...conflict });
      return !conflict;
    });
  }
  return { rows, issues };
}
