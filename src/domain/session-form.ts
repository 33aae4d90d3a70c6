import { array, object, type Schema, string } from 'yup';

import { createId } from './id';
import type { Attempt, Feature, IsoDate, Session, Trick, TrickSelection } from './model';
import { dateSchema, markSchema, sessionSchema } from './schemas';
import { createNameKey } from './text';

/** `trick` and `featureId` are null until they are picked. */
export type AttemptRow = Pick<Attempt, 'id' | 'landed' | 'quality'> & {
  trick: TrickSelection | null;
  featureId: string | null;
};

/** The session and its rows have their ids before the first save, which makes saving idempotent. */
export type SessionFormValues = Omit<Session, 'createdAt'> & { attempts: AttemptRow[] };

export const sessionReviewSchema = sessionSchema.pick(['mark', 'notes']);

/** `storedDate` stays valid after `today`: a change of time zone can put a session in tomorrow. */
export function createSessionFormSchema(today: IsoDate, storedDate?: IsoDate): Schema {
  return sessionSchema.shape({
    date: dateSchema.test(
      'notAfterToday',
      'Pick today or an earlier day',
      (date) => date <= today || date === storedDate,
    ),
    attempts: array(
      object({
        trick: object().required('Pick a trick'),
        featureId: string().required('Pick a feature'),
        quality: markSchema.nullable(),
      }),
    ),
  });
}

/**
 * The new row repeats the last row's trick and feature. With `featureId` it is for that feature,
 * and prefers the last trick that the session has there.
 */
export function appendAttemptRow(values: SessionFormValues, featureId?: string): SessionFormValues {
  const lastRow =
    values.attempts.findLast((row) => row.featureId === featureId) ?? values.attempts.at(-1);
  const newRow: AttemptRow = {
    id: createId(),
    trick: lastRow?.trick ?? null,
    featureId: featureId ?? lastRow?.featureId ?? null,
    landed: true,
    quality: null,
  };
  return { ...values, attempts: [...values.attempts, newRow] };
}

export function updateAttemptRow(
  values: SessionFormValues,
  rowId: string,
  change: Partial<AttemptRow>,
): SessionFormValues {
  return {
    ...values,
    attempts: values.attempts.map((row) => (row.id === rowId ? { ...row, ...change } : row)),
  };
}

export function removeAttemptRow(values: SessionFormValues, rowId: string): SessionFormValues {
  return { ...values, attempts: values.attempts.filter((row) => row.id !== rowId) };
}

/** The trick with the selection's id, else with its name. */
export function findStoredTrick(selection: TrickSelection, tricks: Trick[]): Trick | undefined {
  const nameKey = createNameKey(selection.name);
  return (
    tricks.find((trick) => trick.id === selection.id) ??
    tricks.find((trick) => createNameKey(trick.name) === nameKey)
  );
}

function refreshTrickSelection(selection: TrickSelection, tricks: Trick[]): TrickSelection {
  const stored = findStoredTrick(selection, tricks);
  const { name, difficulty } = stored ?? selection;
  return { id: stored?.id ?? null, name, difficulty };
}

/**
 * Adjusts a draft's rows to the stored `features` and `tricks`. A missing feature has to be picked
 * again. A missing trick keeps its name and difficulty, and the save creates it.
 */
export function refreshAttemptRows(
  rows: AttemptRow[],
  features: Feature[],
  tricks: Trick[],
): AttemptRow[] {
  return rows.map((row) => ({
    ...row,
    featureId: features.some((feature) => feature.id === row.featureId) ? row.featureId : null,
    trick: row.trick && refreshTrickSelection(row.trick, tricks),
  }));
}

/** The distinct tricks of `rows` that are not stored yet. */
export function listUnsavedTricks(rows: AttemptRow[]): TrickSelection[] {
  const tricks = rows.flatMap(({ trick }) => (trick?.id === null ? [trick] : []));
  return [...new Map(tricks.map((trick) => [trick.name, trick])).values()];
}
