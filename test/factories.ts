import type { Database } from '../src/database/database';
import { createFeature, type NewFeature } from '../src/database/features';
import { saveSession } from '../src/database/save-session';
import { createSpot, findSpot } from '../src/database/spots';
import { createTrick } from '../src/database/tricks';
import { updatePreferences } from '../src/database/update-preferences';
import { createId } from '../src/domain/id';
import type { Preferences, TrickProperties } from '../src/domain/model';
import type { SessionFormValues } from '../src/domain/session-form';

// Every factory writes through the app's own functions, so milestones are maintained.

export function insertSpot(database: Database, name = 'North Park') {
  return database.write((transaction) => createSpot(transaction, { name }));
}

async function findOrInsertActiveSpot(database: Database) {
  const spot = await database.read((reader) => findSpot(reader));
  return spot?.id ?? insertSpot(database);
}

/** Defaults to a low-risk box at the active spot, which it creates if there is none. */
export async function insertFeature(database: Database, overrides: Partial<NewFeature> = {}) {
  const feature: NewFeature = {
    spotId: overrides.spotId ?? (await findOrInsertActiveSpot(database)),
    name: 'Flat box',
    type: 'box',
    risk: 'low',
    lengthM: 4,
    heightM: 0.3,
    ...overrides,
  };
  return database.write((transaction) => createFeature(transaction, feature));
}

export function insertTrick(database: Database, overrides: Partial<TrickProperties> = {}) {
  return database.write((transaction) =>
    createTrick(transaction, { name: 'Indy', difficulty: 1, ...overrides }),
  );
}

/** `trick` is a name. It is created with `difficulty` if no trick has that name. */
type AttemptOverrides = {
  featureId: string;
  trick?: string;
  difficulty?: number;
  landed?: boolean;
  quality?: number | null;
};

export function buildAttemptRow({
  featureId,
  trick = 'Indy',
  difficulty = 1,
  landed = true,
  quality = null,
}: AttemptOverrides) {
  return {
    id: createId(),
    trick: { id: null, name: trick, difficulty },
    featureId,
    landed,
    quality,
  };
}

/** Defaults to today at the active spot. Returns the saved form values. */
export async function insertSession(
  database: Database,
  {
    attempts = [],
    ...overrides
  }: Partial<Omit<SessionFormValues, 'attempts'>> & { attempts?: AttemptOverrides[] } = {},
) {
  const values: SessionFormValues = {
    id: createId(),
    spotId: overrides.spotId ?? (await findOrInsertActiveSpot(database)),
    date: await database.read(async (reader) => reader.today),
    mark: 7,
    notes: '',
    attempts: attempts.map(buildAttemptRow),
    ...overrides,
  };
  await database.write((transaction) => saveSession(transaction, values));
  return values;
}

export function setPreferences(database: Database, changes: Partial<Preferences>) {
  return database.write((transaction) => updatePreferences(transaction, changes));
}
