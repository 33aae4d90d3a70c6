import type { Database } from '../src/database/database';
import { findOrCreateTrick } from '../src/database/tricks';
import { getDefaultDifficulty } from '../src/domain/trick-form';
import { insertSession } from './factories';

type TrickResults = {
  featureId: string;
  /** One character an attempt, in order: "L" for landed and "M" for missed. */
  results: string;
  trick?: string;
  /** Defaults to the catalogue's difficulty. */
  difficulty?: number;
  date?: string;
};

/** Inserts one session with attempts of one trick, at the active spot. Returns the trick's id. */
export async function insertTrickResults(
  database: Database,
  {
    featureId,
    results,
    trick = 'Indy',
    difficulty = getDefaultDifficulty(trick),
    date = '2027-01-07',
  }: TrickResults,
) {
  const trickId = await database.write((transaction) =>
    findOrCreateTrick(transaction, { id: null, name: trick, difficulty }),
  );
  const attempts = [...results].map((result) => ({ featureId, trick, landed: result === 'L' }));
  await insertSession(database, { date, attempts });
  return trickId;
}
