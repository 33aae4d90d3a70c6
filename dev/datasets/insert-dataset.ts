import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { insertAttempts } from '../../src/database/attempts';
import { recalculateAllMilestones } from '../../src/database/milestones';
import { getPreferences } from '../../src/database/preferences';
import { insertSessions } from '../../src/database/sessions';
import type { Transaction } from '../../src/database/transaction';
import { insertTricks } from '../../src/database/tricks';
import { formatIsoDate, parseIsoDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/id';
import type {
  Attempt,
  Feature,
  FeatureType,
  IsoDate,
  Session,
  Trick,
} from '../../src/domain/model';
import { getSeasonOfDate } from '../../src/domain/season';
import { SESSION_NOTES, TRICK_TEMPLATES } from './dataset-content';
import { insertParks } from './insert-parks';

export type DatasetSize = {
  seasonCount: number;
  sessionsPerSeason: number;
  attemptsPerSession: number;
  /** The number of copies of a spot's template that stand side by side on its map. */
  layoutCopyCount: number;
};

export const DATASET_SIZES = {
  sample: { seasonCount: 1, sessionsPerSeason: 8, attemptsPerSession: 30, layoutCopyCount: 1 },
  large: { seasonCount: 10, sessionsPerSeason: 50, attemptsPerSession: 100, layoutCopyCount: 3 },
} satisfies Record<string, DatasetSize>;

/** Returns a number in [0, 1). */
type Random = () => number;

type DatasetTrick = Trick & { featureTypes: FeatureType[] };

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

function generateAttempts(
  session: Session,
  attemptCount: number,
  features: Feature[],
  tricks: DatasetTrick[],
  random: Random,
): Attempt[] {
  const options = features
    .map((feature) => ({
      feature,
      suitableTricks: tricks.filter(({ featureTypes }) => featureTypes.includes(feature.type)),
    }))
    .filter(
      ({ feature, suitableTricks }) => feature.risk !== 'extreme' && suitableTricks.length > 0,
    );
  return Array.from({ length: attemptCount }, () => {
    const { feature, suitableTricks } = pickItem(options, random);
    const trick = pickItem(suitableTricks, random);
    // From 87% at difficulty 1 to 27% at difficulty 5.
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
  });
}

/** Fills an empty database. Everything but the ids depends only on `size` and today's date. */
export async function insertDataset(transaction: Transaction, size: DatasetSize): Promise<void> {
  const generator = xoroshiro128plus(7);
  const random: Random = () => uniformFloat64(generator);
  const { seasonStartMonth } = await getPreferences(transaction);
  const dates = generateSessionDates(size, transaction.today, seasonStartMonth);
  const createdAt = `${dates[0]}T00:00:00.000Z`;

  const buildTimes = dates
    .filter((_, index) => index % size.sessionsPerSeason === 0)
    .map((date) => `${date}T00:00:00.000Z`);
  const allFeatures = await insertParks(transaction, createdAt, buildTimes, size.layoutCopyCount);
  const tricks = TRICK_TEMPLATES.map((template) => ({ ...template, id: createId(), createdAt }));
  // The rider starts with four tricks and adds one a session.
  const listKnownTricks = (sessionIndex: number): DatasetTrick[] =>
    tricks.slice(0, 4 + sessionIndex);
  await insertTricks(transaction, listKnownTricks(dates.length - 1));

  for (const [index, date] of dates.entries()) {
    const buildTime = buildTimes[Math.floor(index / size.sessionsPerSeason)];
    const seasonFeatures = allFeatures.filter((feature) => feature.addedAt === buildTime);
    // Picking by feature makes the larger spot the more frequent one.
    const { spotId } = pickItem(seasonFeatures, random);
    const features = seasonFeatures.filter((feature) => feature.spotId === spotId);
    const session = {
      id: createId(),
      spotId,
      date,
      mark: pickItem([4, 5, 6, 7, 7, 8, 8, 9], random),
      notes: pickItem(SESSION_NOTES, random),
      createdAt: `${date}T12:00:00.000Z`,
    };
    const attempts = generateAttempts(
      session,
      size.attemptsPerSession,
      features,
      listKnownTricks(index),
      random,
    );
    await insertSessions(transaction, [session]);
    await insertAttempts(transaction, attempts);
  }
  await recalculateAllMilestones(transaction);
}
