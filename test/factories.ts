import type { Database } from '../src/database/database';
import { createFeature, type NewFeature } from '../src/database/features';
import { addQuickLogRow } from '../src/database/quick-log-rows';
import { saveSession } from '../src/database/save-session';
import { saveSessionDraft } from '../src/database/session-drafts';
import { createSpot, findSpot } from '../src/database/spots';
import { createTrick, findOrCreateTrick } from '../src/database/tricks';
import { updatePreferences } from '../src/database/update-preferences';
import { createId } from '../src/domain/id';
import type { Preferences, TrickProperties } from '../src/domain/model';
import { createSeason } from '../src/domain/season';
import type { SeasonReport } from '../src/domain/season-report';
import type { SessionFormValues } from '../src/domain/session-form';
import { getDefaultDifficulty } from '../src/domain/trick-form';

// `build` factories return values. `insert` factories write through the app's own functions, so
// milestones are maintained.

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

/** Defaults to an empty 2026–27 season. */
export function buildSeasonReport(overrides: Partial<SeasonReport> = {}): SeasonReport {
  return {
    season: createSeason(2026, 10),
    sessions: [],
    scoreInputs: { landedTrickCount: 0, landedTypeCount: 0, difficultySum: 0, attemptCount: 0 },
    signatureTrickCount: 0,
    tricks: [],
    spots: [],
    milestoneDates: {},
    ...overrides,
  };
}
