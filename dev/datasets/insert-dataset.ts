import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { insertAttempts } from '../../src/database/attempts';
import { insertFeatures } from '../../src/database/features';
import { recalculateAllMilestones } from '../../src/database/milestones';
import { getPreferences } from '../../src/database/preferences';
import { insertSessions } from '../../src/database/sessions';
import { insertSpots } from '../../src/database/spots';
import type { Transaction } from '../../src/database/transaction';
import { insertTricks } from '../../src/database/tricks';
import { formatIsoDate, parseIsoDate } from '../../src/domain/dates';
import { DEFAULT_SIZES } from '../../src/domain/feature-defaults';
import { createId } from '../../src/domain/id';
import type {
  Attempt,
  Feature,
  FeatureType,
  IsoDate,
  IsoTimestamp,
  Session,
  Trick,
} from '../../src/domain/model';
import { getSeasonOfDate } from '../../src/domain/season';
import { SESSION_NOTES, SPOT_TEMPLATES, TRICK_TEMPLATES } from './dataset-content';

export type DatasetSize = {
  seasonCount: number;
  sessionsPerSeason: number;
  attemptsPerSession: number;
};

export const DATASET_SIZES = {
  sample: { seasonCount: 1, sessionsPerSeason: 8, attemptsPerSession: 30 },
  large: { seasonCount: 10, sessionsPerSeason: 50, attemptsPerSession: 100 },
} satisfies Record<string, DatasetSize>;

/** Returns a number in [0, 1). */
type Random = () => number;

type DatasetTrick = Trick & { types: FeatureType[] };

function pickItem<Item>(items: Item[], random: Random): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

/** Each season has the same dates: evenly spaced over at most 70 days that end before `today`. */
function generateSessionDates(
  size: DatasetSize,
  today: IsoDate,
  seasonStartMonth: number,
): IsoDate[] {
  const seasonStart = parseIsoDate(getSeasonOfDate(today, seasonStartMonth).startDate);
  const dayCount = Math.min(parseIsoDate(today).diff(seasonStart, 'days').days, 70);
  return Array.from({ length: size.seasonCount * size.sessionsPerSeason }, (_, index) => {
    const years = Math.floor(index / size.sessionsPerSeason);
    const days = Math.ceil(
      (((index % size.sessionsPerSeason) + 0.5) * dayCount) / size.sessionsPerSeason,
    );
    return formatIsoDate(parseIsoDate(today).minus({ years, days }));
  }).reverse();
}

async function insertSpotsWithFeatures(
  transaction: Transaction,
  createdAt: IsoTimestamp,
): Promise<Feature[]> {
  const allFeatures: Feature[] = [];
  for (const [index, template] of SPOT_TEMPLATES.entries()) {
    const spotId = createId();
    const features = template.features.map(([name, type, risk, x, y]) => ({
      id: createId(),
      spotId,
      name,
      type,
      risk,
      x,
      y,
      rotation: 0,
      ...DEFAULT_SIZES[type],
      addedAt: createdAt,
      retiredAt: null,
    }));
    await insertSpots(transaction, [
      { id: spotId, name: template.name, createdAt, isActive: index === 0 },
    ]);
    await insertFeatures(transaction, features);
    allFeatures.push(...features);
  }
  return allFeatures;
}

function generateAttempt(
  session: Session,
  features: Feature[],
  tricks: DatasetTrick[],
  random: Random,
): Attempt {
  const rideableFeatures = features.filter(
    (feature) =>
      feature.risk !== 'extreme' && tricks.some((trick) => trick.types.includes(feature.type)),
  );
  const feature = pickItem(rideableFeatures, random);
  const trick = pickItem(
    tricks.filter(({ types }) => types.includes(feature.type)),
    random,
  );
  const landed = random() < 1.02 - 0.15 * trick.difficulty;
  return {
    id: createId(),
    sessionId: session.id,
    trickId: trick.id,
    featureId: feature.id,
    landed,
    quality: landed && random() < 0.3 ? pickItem([4, 5, 6, 6, 7, 7, 8, 9], random) : null,
    createdAt: session.createdAt,
  };
}

/** Fills an empty database. Everything but the ids depends only on `size` and today's date. */
export async function insertDataset(transaction: Transaction, size: DatasetSize): Promise<void> {
  const generator = xoroshiro128plus(7);
  const random: Random = () => uniformFloat64(generator);
  const { seasonStartMonth } = await getPreferences(transaction);
  const dates = generateSessionDates(size, transaction.today, seasonStartMonth);
  const createdAt = `${dates[0]}T00:00:00.000Z`;

  const allFeatures = await insertSpotsWithFeatures(transaction, createdAt);
  const tricks = TRICK_TEMPLATES.map(([name, difficulty, types]) => ({
    id: createId(),
    name,
    difficulty,
    types,
    createdAt,
  }));
  // The rider starts with four tricks and adds one a session.
  const listKnownTricks = (sessionIndex: number): DatasetTrick[] =>
    tricks.slice(0, 4 + sessionIndex);
  await insertTricks(transaction, listKnownTricks(dates.length - 1));

  for (const [index, date] of dates.entries()) {
    // Picking by feature makes the larger spot the more frequent one.
    const { spotId } = pickItem(allFeatures, random);
    const features = allFeatures.filter((feature) => feature.spotId === spotId);
    const session = {
      id: createId(),
      spotId,
      date,
      mark: pickItem([4, 5, 6, 7, 7, 8, 8, 9], random),
      notes: pickItem(SESSION_NOTES, random),
      createdAt: `${date}T12:00:00.000Z`,
    };
    const attempts = Array.from({ length: size.attemptsPerSession }, () =>
      generateAttempt(session, features, listKnownTricks(index), random),
    );
    await insertSessions(transaction, [session]);
    await insertAttempts(transaction, attempts);
  }
  await recalculateAllMilestones(transaction);
}
