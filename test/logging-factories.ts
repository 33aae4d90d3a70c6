import type { Database } from '../src/database/database';
import type { NewFeature } from '../src/database/features';
import { addQuickLogRow } from '../src/database/quick-log-rows';
import { saveSessionDraft } from '../src/database/session-drafts';
import { findOrCreateTrick } from '../src/database/tricks';
import { createId } from '../src/domain/id';
import type { SessionFormValues } from '../src/domain/session-form';
import { insertFeature } from './factories';

/** Adds the trick on a new feature, or on the stored feature with `featureId`. */
export async function insertQuickLogRow(
  database: Database,
  trickName: string,
  { featureId: storedFeatureId, ...overrides }: Partial<NewFeature> & { featureId?: string } = {},
) {
  const featureId = storedFeatureId ?? (await insertFeature(database, overrides));
  const trick = { id: null, name: trickName, difficulty: 1 };
  return database.write(async (transaction) => {
    await addQuickLogRow(transaction, { featureId, trick });
    return { featureId, trickId: await findOrCreateTrick(transaction, trick) };
  });
}

/** Returns the draft's form values. */
export async function insertSessionDraft(
  database: Database,
  overrides: Partial<SessionFormValues> & { spotId: string },
) {
  const values: SessionFormValues = {
    id: createId(),
    date: '2027-01-06',
    mark: 7,
    notes: '',
    attempts: [],
    ...overrides,
  };
  await database.write((transaction) => saveSessionDraft(transaction, values));
  return values;
}
